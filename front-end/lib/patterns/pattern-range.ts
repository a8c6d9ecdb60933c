import { DAYS_PER_WEEK } from '@/lib/calendar/month-grid';
import { addDays, addMonths, getDayDifference, getMonthRange, listDates } from '@/lib/day/dates';
import type { DateRange, DateString } from '@/types/journal';

export type RangeKind = 'weeks' | 'months' | 'year';

const LONG_RANGE_DAY_COUNT = 8 * DAYS_PER_WEEK;

/** Returns the range that ends on `endDate`. A year starts on the first day of a month. */
function getPatternRange(kind: RangeKind, endDate: DateString): DateRange {
  const startDates: Record<RangeKind, DateString> = {
    weeks: addDays(endDate, 1 - 4 * DAYS_PER_WEEK),
    months: addDays(addMonths(endDate, -3), 1),
    year: getMonthRange(addMonths(endDate, -11)).startDate,
  };
  return { startDate: startDates[kind], endDate };
}

/** Page 0 ends on `journalDate`. Each further page ends on the day before the last one starts. */
export function getRangePage(
  kind: RangeKind,
  journalDate: DateString,
  pageIndex: number,
): DateRange {
  let range = getPatternRange(kind, journalDate);
  for (let index = 0; index < pageIndex; index += 1) {
    range = getPatternRange(kind, addDays(range.startDate, -1));
  }
  return range;
}

export function listMonthStarts(range: DateRange): DateString[] {
  return listDates(range).filter((date) => date.endsWith('-01'));
}

/** Omits the dates before the journal's first check-in, and keeps at least a week. */
export function getChartRange(range: DateRange, firstDate: DateString | null): DateRange {
  if (firstDate === null || firstDate <= range.startDate || firstDate > range.endDate) return range;
  const firstWeekEnd = addDays(firstDate, DAYS_PER_WEEK - 1);
  const endDate = firstWeekEnd > range.endDate ? firstWeekEnd : range.endDate;
  return { startDate: firstDate, endDate };
}

export function isLongRange(range: DateRange): boolean {
  return getDayDifference(range.endDate, range.startDate) >= LONG_RANGE_DAY_COUNT;
}
