import { findDay } from '@/db/day-reads';
import { buildDatabaseKey } from '@/hooks/query-keys';
import { applyLapse } from '@/lib/day/lapse';
import { useJournalDate } from '@/stores/time-store';
import type { DateString, Day } from '@/types/journal';

import { useDatabaseQuery } from './use-database-query';

/** Returns the day with lapse applied, null if it has no check-in, or undefined while loading. */
export function useDay(date: DateString): Day | null | undefined {
  const journalDate = useJournalDate();
  const { data: day } = useDatabaseQuery(
    buildDatabaseKey('day', date),
    (connection) => findDay(connection, date),
    // A cached day could show text that has since been deleted.
    { gcTime: 0 },
  );
  return day && applyLapse(day, journalDate);
}
