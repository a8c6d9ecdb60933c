import { buildDatabaseKey } from '@/hooks/query-keys';
import { readRestoreProgress } from '@/lib/account/backup-status';
import { useJournalDate } from '@/stores/time-store';

import { useDatabaseQuery } from './use-database-query';

/** Updates with each page that a cycle applies. */
export function useRestoreProgress() {
  const journalDate = useJournalDate();
  const { data: progress } = useDatabaseQuery(
    buildDatabaseKey('restore-progress', journalDate),
    (connection) => readRestoreProgress(connection, journalDate),
  );
  return progress ?? { dayCount: 0, fraction: 0 };
}
