import { useEffect, useState } from 'react';

import { buildReminderSchedule } from '@/lib/reminders/reminder-schedule';
import { useJournalTime } from '@/stores/time-store';

import { useDay } from './queries/use-day';
import { useSettings } from './queries/use-settings';
import { useForegroundEffect } from './use-foreground-effect';
import { useServices } from './use-services';

/** Keeps the scheduled reminders equal to the date, the time zone, the times and the day state. */
export function useReminderScheduling(): void {
  const { clock, reminders } = useServices();
  const { profile, device } = useSettings();
  const { journalDate, timeZone } = useJournalTime();
  const today = useDay(journalDate);
  const todayState = today && today.state;
  const { morningTime, eveningTime } = profile ?? {};

  // Permission may have been granted in the system settings, and a failed call needs a retry.
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundEffect(() => setForegroundCount((count) => count + 1));

  useEffect(() => {
    async function applySchedule() {
      if (!device.remindersEnabled || !morningTime || !eveningTime) return reminders.cancelAll();
      if (todayState === undefined) return;
      const input = { now: clock.getNow(), timeZone, todayState, morningTime, eveningTime };
      const { morning, evening } = buildReminderSchedule(input);
      await reminders.schedule(morning, evening);
    }
    applySchedule().catch(() => undefined);
  }, [
    clock,
    reminders,
    device.remindersEnabled,
    morningTime,
    eveningTime,
    journalDate,
    timeZone,
    todayState,
    foregroundCount,
  ]);
}
