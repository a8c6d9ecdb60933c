import { buildDatabaseKey } from '@/hooks/query-keys';
import { readBackupStatus, type BackupStatus } from '@/lib/account/backup-status';

import { useDatabaseQuery } from './use-database-query';

export const BACKUP_STATUS_KEY = buildDatabaseKey('backup-status');

/** Returns undefined while loading. */
export function useBackupStatus(): BackupStatus | undefined {
  return useDatabaseQuery(BACKUP_STATUS_KEY, readBackupStatus).data;
}
