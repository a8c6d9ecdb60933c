import { buildDatabaseKey } from '@/hooks/query-keys';
import { readMorningContext, readTodayOverview } from '@/lib/day/today-overview';
import { useJournalDate } from '@/stores/time-store';

import { useDatabaseQuery } from './use-database-query';

export function useTodayOverview() {
  const journalDate = useJournalDate();
  return useDatabaseQuery(buildDatabaseKey('today', journalDate), (connection) =>
    readTodayOverview(connection, journalDate),
  ).data;
}

export function useMorningContext() {
  const journalDate = useJournalDate();
  return useDatabaseQuery(buildDatabaseKey('morning-context', journalDate), (connection) =>
    readMorningContext(connection, journalDate),
  ).data;
}
