import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { countDoneTasksByArea } from '@/db/task-counts';
import { buildDatabaseKey } from '@/hooks/query-keys';
import { getLatestPeriod, getPeriodKey, type RecapPeriod } from '@/lib/recap/periods';
import {
  findPeriodContent,
  findPeriodSummary,
  isRestoringJournal,
  readRecapPage,
} from '@/lib/recap/read-recaps';
import { useRecapStore } from '@/stores/recap-store';
import { useJournalTime } from '@/stores/time-store';
import type { DateRange, RecapKind } from '@/types/journal';

import { useDatabaseQuery } from './use-database-query';

const PAGE_SIZE = 16;

/** Why a period with enough check-ins has no recap to show yet. */
export type PendingStatus = 'restoring' | 'generating' | 'failed';

export function useRecapPage(kind: RecapKind) {
  const { calendarDate } = useJournalTime();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: page, isPlaceholderData } = useDatabaseQuery(
    buildDatabaseKey('recap-page', kind, calendarDate, limit),
    (connection) => readRecapPage(connection, { kind, calendarDate, limit }),
    // A cached page could briefly show the words of a day that has since been deleted.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  function loadNextPage() {
    if (page?.hasMore && !isPlaceholderData) setLimit(limit + PAGE_SIZE);
  }
  return { page, loadNextPage };
}

/** Returns null if the period has too few check-ins, or undefined while loading. */
export function usePeriodContent(period: RecapPeriod) {
  return useDatabaseQuery(
    buildDatabaseKey('recap-content', getPeriodKey(period)),
    (connection) => findPeriodContent(connection, period),
    { gcTime: 0 },
  ).data;
}

export function useAreaCounts(range: DateRange) {
  return useDatabaseQuery(
    buildDatabaseKey('area-counts', range.startDate, range.endDate),
    (connection) => countDoneTasksByArea(connection, range),
  ).data;
}

export function useLatestWeekRecap() {
  const period = getLatestPeriod('week', useJournalTime().calendarDate);
  const { data: summary } = useDatabaseQuery(
    buildDatabaseKey('recap-summary', getPeriodKey(period)),
    (connection) => findPeriodSummary(connection, period),
  );
  return summary?.recap ?? null;
}

export function usePendingStatus(period: RecapPeriod): PendingStatus {
  const hasFailed = useRecapStore(({ results }) => results[getPeriodKey(period)] === 'failed');
  const { data: isRestoring } = useDatabaseQuery(
    buildDatabaseKey('journal-restoring'),
    isRestoringJournal,
  );
  if (isRestoring) return 'restoring';
  return hasFailed ? 'failed' : 'generating';
}
