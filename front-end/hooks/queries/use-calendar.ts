import { findAdjacentDates } from '@/db/adjacent-dates';
import { findFirstDate } from '@/db/day-reads';
import { listDaySummaries } from '@/db/day-summaries';
import { buildDatabaseKey } from '@/hooks/query-keys';
import { getMonthBounds } from '@/lib/calendar/month-bounds';
import { getMonthRange } from '@/lib/day/dates';
import { useJournalDate } from '@/stores/time-store';
import type { DateString } from '@/types/journal';

import { useDatabaseQuery } from './use-database-query';

/** Returns undefined while loading. */
export function useMonthSummaries(monthStart: DateString) {
  return useDatabaseQuery(buildDatabaseKey('calendar-month', monthStart), (connection) =>
    listDaySummaries(connection, getMonthRange(monthStart)),
  ).data;
}

/** Returns null if the journal is empty, or undefined while loading. */
export function useFirstDate() {
  return useDatabaseQuery(buildDatabaseKey('first-date'), findFirstDate).data;
}

export function useMonthBounds() {
  return getMonthBounds(useFirstDate() ?? null, useJournalDate());
}

/** Returns undefined while loading. */
export function useAdjacentDates(date: DateString) {
  return useDatabaseQuery(buildDatabaseKey('adjacent-dates', date), (connection) =>
    findAdjacentDates(connection, date),
  ).data;
}
