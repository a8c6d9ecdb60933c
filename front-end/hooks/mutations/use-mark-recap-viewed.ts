import { useEffect } from 'react';

import { useSettings } from '@/hooks/queries/use-settings';
import { updateSettings } from '@/lib/profile/update-settings';
import { getLatestPeriod } from '@/lib/recap/periods';
import { useJournalTime } from '@/stores/time-store';
import type { Recap } from '@/types/journal';

import { useDatabaseMutation } from './use-database-mutation';

/** Removes the card from Today if `recap` is the latest weekly recap. */
export function useMarkRecapViewed(recap: Recap | null): void {
  const { viewedRecapStart } = useSettings().device;
  const latestStart = getLatestPeriod('week', useJournalTime().calendarDate).periodStart;
  const isLatestWeek = recap?.kind === 'week' && recap.periodStart === latestStart;
  const isUnviewed = isLatestWeek && viewedRecapStart !== latestStart;
  // A failure only leaves the card on Today.
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings, {
    onError: () => undefined,
  });

  useEffect(() => {
    if (isUnviewed) saveSettings({ device: { viewedRecapStart: latestStart } });
  }, [isUnviewed, latestStart, saveSettings]);
}
