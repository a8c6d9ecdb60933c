import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/database';

const DATABASE_NAME = 'morrow.db';

export function openSqliteConnection(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}
