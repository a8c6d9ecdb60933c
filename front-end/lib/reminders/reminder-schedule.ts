import { addDays } from '@/lib/day/dates';
import { DAY_START_TIME, getJournalDate } from '@/lib/day/journal-date';
import { getInstant } from '@/lib/day/wall-clock';
import type { Day, Profile } from '@/types/journal';

/** iOS keeps at most 64 pending notifications. */
const SCHEDULED_MORNING_COUNT = 30;

export interface ReminderScheduleInput extends Pick<Profile, 'morningTime' | 'eveningTime'> {
  now: Date;
  timeZone: string;
  /** The state of the current journal date, or null if it has no check-in. */
  todayState: Day['state'] | null;
}

/** Returns the future instants at which a step that is still open should be prompted. */
export function buildReminderSchedule({
  now,
  timeZone,
  todayState,
  morningTime,
  eveningTime,
}: ReminderScheduleInput): { morning: Date[]; evening: Date[] } {
  const today = getJournalDate(now, timeZone);

  // The morning is unavailable before 04:00, so an earlier reminder waits until then.
  const effectiveMorningTime = morningTime < DAY_START_TIME ? DAY_START_TIME : morningTime;
  const firstMorningOffset = todayState === null ? 0 : 1;
  const morning = Array.from({ length: SCHEDULED_MORNING_COUNT + 1 }, (_, index) =>
    getInstant(addDays(today, firstMorningOffset + index), effectiveMorningTime, timeZone),
  )
    .filter((instant) => instant > now)
    .slice(0, SCHEDULED_MORNING_COUNT);

  // An evening time before 04:00 falls on the next calendar date of the same journal date.
  const eveningDate = eveningTime < DAY_START_TIME ? addDays(today, 1) : today;
  const eveningInstant = getInstant(eveningDate, eveningTime, timeZone);
  const evening = todayState === 'morning_done' && eveningInstant > now ? [eveningInstant] : [];

  return { morning, evening };
}
