import { DAYS_PER_WEEK } from '@/lib/calendar/month-grid';
import {
  addDays,
  formatDateRange,
  formatMonth,
  getDayDifference,
  getMonthRange,
  getWeekStart,
  parseDate,
} from '@/lib/day/dates';
import type { DateRange, DateString, Recap, RecapKind } from '@/types/journal';

export type RecapPeriod = Pick<Recap, 'kind' | 'periodStart'>;

/** The number of check-ins that a period needs for a recap. */
export const MIN_DAY_COUNTS: Record<RecapKind, number> = { week: 2, month: 4 };

/** Returns the week (Monday to Sunday) or the month that contains `date`. */
export function getPeriodRange(kind: RecapKind, date: DateString): DateRange {
  if (kind === 'month') return getMonthRange(date);
  const startDate = getWeekStart(date);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the latest period that has ended. It ends at midnight, not at 04:00. */
export function getLatestPeriod(kind: RecapKind, calendarDate: DateString): RecapPeriod {
  const endDate = addDays(getPeriodRange(kind, calendarDate).startDate, -1);
  return { kind, periodStart: getPeriodRange(kind, endDate).startDate };
}

export function getPeriodKey({ kind, periodStart }: RecapPeriod): string {
  return `${kind}:${periodStart}`;
}

/** Formats one period or a run of periods. Weeks have a year only where it is ambiguous. */
export function formatPeriodRange(
  kind: RecapKind,
  range: DateRange,
  calendarDate: DateString,
): string {
  const { startDate, endDate } = range;
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  if (kind === 'month') {
    return [...new Set([formatMonth(startDate), formatMonth(endDate)])].join(' – ');
  }
  if (start.year() !== end.year() && getDayDifference(endDate, startDate) >= DAYS_PER_WEEK) {
    return `${start.format('D MMMM YYYY')} – ${end.format('D MMMM YYYY')}`;
  }
  const isCurrentYear = end.isSame(parseDate(calendarDate), 'year');
  return isCurrentYear ? formatDateRange(range) : `${formatDateRange(range)} ${end.year()}`;
}
