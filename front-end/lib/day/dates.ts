import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { DateRange, DateString } from '@/types/journal';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Parses in UTC, so that date arithmetic is the same in every time zone. */
export function parseDate(date: DateString): Dayjs {
  return dayjs.utc(date);
}

export function addDays(date: DateString, dayCount: number): DateString {
  return parseDate(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: DateString, monthCount: number): DateString {
  return parseDate(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function getDayDifference(laterDate: DateString, earlierDate: DateString): number {
  return parseDate(laterDate).diff(parseDate(earlierDate), 'day');
}

export function listDates({ startDate, endDate }: DateRange): DateString[] {
  const dateCount = getDayDifference(endDate, startDate) + 1;
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: DateString): DateString {
  const daysSinceMonday = (parseDate(date).day() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

export function getMonthRange(date: DateString): DateRange {
  const parsedDate = parseDate(date);
  return {
    startDate: parsedDate.startOf('month').format(DATE_FORMAT),
    endDate: parsedDate.endOf('month').format(DATE_FORMAT),
  };
}

/** Example: `Tuesday`. */
export function formatWeekday(date: DateString): string {
  return parseDate(date).format('dddd');
}

/** Example: `Tue 19 January`. */
export function formatShortDate(date: DateString): string {
  return parseDate(date).format('ddd D MMMM');
}

/** Example: `Tuesday 19 January`. */
export function formatLongDate(date: DateString): string {
  return parseDate(date).format('dddd D MMMM');
}

/** Example: `January 2027`. */
export function formatMonth(date: DateString): string {
  return parseDate(date).format('MMMM YYYY');
}

/** Examples: `11 – 17 January`, `28 December – 3 January`. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  return `${start.format(start.isSame(end, 'month') ? 'D' : 'D MMMM')} – ${end.format('D MMMM')}`;
}
