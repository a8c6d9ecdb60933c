import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/types/database';

/** Opens real SQLite in memory, behind the interface that expo-sqlite has on a phone. */
export function openTestConnection(): SqlConnection {
  const database = new Database(':memory:');
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),
    getAllAsync: async (source, parameters) => database.all(source, parameters) as never,
  };
}
