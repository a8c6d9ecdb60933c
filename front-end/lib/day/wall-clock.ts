import type { DateString, TimeString } from '@/types/journal';

import { parseDate } from './dates';

export interface WallClock {
  date: DateString;
  hour: number;
  minute: number;
}

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Takes the zone explicitly, because Hermes keeps a stale zone in `Date` after travel. */
export function getWallClock(instant: Date, timeZone: string): WallClock {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const values = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return {
    date: `${values.year}-${values.month}-${values.day}`,
    hour: Number(values.hour),
    minute: Number(values.minute),
  };
}

function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const { date, hour, minute } = getWallClock(new Date(epochMs), timeZone);
  return parseDate(date).valueOf() + (hour * 60 + minute) * MILLISECONDS_PER_MINUTE - epochMs;
}

/**
 * Returns the instant at which the clocks of `timeZone` show `time` on `date`.
 * A repeated time resolves to its first occurrence; a skipped time moves forward by the gap.
 */
export function getInstant(date: DateString, time: TimeString, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMs(wallClockMs - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockMs + MILLISECONDS_PER_DAY, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return new Date(wallClockMs - (validOffset ?? offsetBefore));
}

/** Examples: `21:00`, `9:00 PM`. */
export function formatTime(time: TimeString, uses24HourClock: boolean): string {
  return uses24HourClock ? time : parseDate(`2000-01-01T${time}`).format('h:mm A');
}
