import {
  addDays,
  addMonths,
  formatDateRange,
  getDayDifference,
  getMonthRange,
  listDates,
  parseDate,
} from '@/lib/day/dates';
import type { DateRange, DateString } from '@/types/journal';

export type RangeKind = 'weeks' | 'months' | 'year';

const WEEK_DAY_COUNT = 7;
const LONG_RANGE_DAY_COUNT = 8 * WEEK_DAY_COUNT;

/** Returns the range that ends on `endDate`. A year starts on the first day of a month. */
function getPatternRange(kind: RangeKind, endDate: DateString): DateRange {
  const startDates: Record<RangeKind, DateString> = {
    weeks: addDays(endDate, 1 - 4 * WEEK_DAY_COUNT),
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
  const firstWeekEnd = addDays(firstDate, WEEK_DAY_COUNT - 1);
  const endDate = firstWeekEnd > range.endDate ? firstWeekEnd : range.endDate;
  return { startDate: firstDate, endDate };
}

export function isLongRange(range: DateRange): boolean {
  return getDayDifference(range.endDate, range.startDate) >= LONG_RANGE_DAY_COUNT;
}

/** Labels each month of a long range, each date of a week, and otherwise each seventh date. */
export function listAxisLabels(range: DateRange): { date: DateString; text: string }[] {
  if (isLongRange(range)) {
    return listMonthStarts(range).map((date) => ({ date, text: parseDate(date).format('MMM') }));
  }
  const dates = listDates(range);
  const interval = dates.length <= WEEK_DAY_COUNT ? 1 : WEEK_DAY_COUNT;
  return dates
    .filter((date) => getDayDifference(range.endDate, date) % interval === 0)
    .map((date) => ({ date, text: parseDate(date).format('D') }));
}

/** Examples: `23 December – 19 January`, `25 Nov – 22 Dec 2026`, `Feb 2026 – Jan 2027`. */
export function formatRangeTitle(
  kind: RangeKind,
  range: DateRange,
  journalDate: DateString,
): string {
  const start = parseDate(range.startDate);
  const end = parseDate(range.endDate);
  if (kind === 'year') return `${start.format('MMM YYYY')} – ${end.format('MMM YYYY')}`;
  if (end.isSame(parseDate(journalDate), 'year')) return formatDateRange(range);
  return `${start.format('D MMM')} – ${end.format('D MMM YYYY')}`;
}
