import { countDays, findFirstDate } from '@/db/day-reads';
import { buildDatabaseKey } from '@/hooks/query-keys';

import { useDatabaseQuery } from './use-database-query';

/** Returns the number of days and the first date, or undefined while loading. */
export function useJournalSize() {
  return useDatabaseQuery(buildDatabaseKey('journal-size'), async (connection) => ({
    dayCount: await countDays(connection),
    firstDate: await findFirstDate(connection),
  })).data;
}
