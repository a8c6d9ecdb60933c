import type { DateString } from '@/types/journal';
import type { Clock } from '@/types/services';

import { addDays } from './dates';
import { getWallClock } from './wall-clock';

export const DAY_START_HOUR = 4;
export const DAY_START_TIME = '04:00';
const EVENING_START_HOUR = 15;
export const EVENING_START_TIME = '15:00';

export interface JournalTime {
  journalDate: DateString;
  calendarDate: DateString;
  hour: number;
  timeZone: string;
}

/** Returns the local calendar date, minus one day before 04:00 by the wall clock. */
export function getJournalDate(instant: Date, timeZone: string): string {
  const { date, hour } = getWallClock(instant, timeZone);
  return hour < DAY_START_HOUR ? addDays(date, -1) : date;
}

export function getJournalTime(clock: Clock): JournalTime {
  const instant = clock.getNow();
  const timeZone = clock.getTimeZone();
  const { date, hour } = getWallClock(instant, timeZone);
  return { journalDate: getJournalDate(instant, timeZone), calendarDate: date, hour, timeZone };
}

/** The morning conversation is available from 04:00 to 23:59. */
export function isMorningHour(hour: number): boolean {
  return hour >= DAY_START_HOUR;
}

/** The evening runs from 15:00 to 03:59. */
export function isEveningHour(hour: number): boolean {
  return hour >= EVENING_START_HOUR || hour < DAY_START_HOUR;
}
