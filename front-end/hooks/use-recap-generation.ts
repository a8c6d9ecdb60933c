import { useEffect } from 'react';

import { generateRecap } from '@/lib/recap/generate-recap';
import { getLatestPeriod, getPeriodKey, type RecapPeriod } from '@/lib/recap/periods';
import { findDuePeriod } from '@/lib/recap/read-recaps';
import {
  clearGenerationResults,
  recordGenerationResult,
  useRecapStore,
} from '@/stores/recap-store';
import { useJournalTime } from '@/stores/time-store';

import { useDatabaseMutation } from './mutations/use-database-mutation';
import { useDatabaseQuery } from './queries/use-database-query';
import { buildDatabaseKey } from './query-keys';
import { useEntitlement } from './use-entitlement';
import { useForegroundEffect } from './use-foreground-effect';

/**
 * Returns the visible periods, then the latest week and month, without those that failed.
 * A latest period is generated once per open, so that editing its days makes no model calls.
 */
function useCandidatePeriods(): RecapPeriod[] {
  const { calendarDate } = useJournalTime();
  const { visiblePeriods, results } = useRecapStore();
  const getResult = (period: RecapPeriod) => results[getPeriodKey(period)];
  const latestPeriods = [
    getLatestPeriod('week', calendarDate),
    getLatestPeriod('month', calendarDate),
  ].filter((period) => getResult(period) !== 'ready');
  return [...visiblePeriods, ...latestPeriods].filter((period) => getResult(period) !== 'failed');
}

/** Generates the recaps that are due, one at a time. A failed one waits for the next open. */
export function useRecapGeneration(): void {
  const isPremium = useEntitlement().premium;
  const { calendarDate } = useJournalTime();
  useEffect(clearGenerationResults, [calendarDate, isPremium]);
  useForegroundEffect(clearGenerationResults);

  const periods = useCandidatePeriods();
  const { data: duePeriod } = useDatabaseQuery(
    buildDatabaseKey('due-recap', ...periods.map(getPeriodKey)),
    (connection) => findDuePeriod(connection, periods),
    { enabled: isPremium, gcTime: 0, throwOnError: false },
  );
  const { mutate, isPending, submittedAt } = useDatabaseMutation(generateRecap, {
    onSuccess: (result, period) => recordGenerationResult(period, result),
    onError: (_error, period) => recordGenerationResult(period, 'failed'),
  });

  // `submittedAt` restarts an `outdated` attempt that settled before it rendered as pending.
  useEffect(() => {
    if (isPremium && duePeriod && !isPending) mutate(duePeriod);
  }, [isPremium, duePeriod, isPending, submittedAt, mutate]);
}
