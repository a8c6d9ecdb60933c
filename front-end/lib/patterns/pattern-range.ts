import {
  addDays,
  addMonths,
  formatDateRange,
  getMonthRange,
  listDates,
  parseDate,
} from '@/lib/day/dates';
import type { DateRange, DateString } from '@/types/journal';

export type RangeKind = 'weeks' | 'months' | 'year';

const FOUR_WEEKS_DAY_COUNT = 28;
const WEEKLY_LABEL_OFFSETS = [0, 7, 14, 21, 27];

/** Returns the range that ends on `endDate`. A year starts on the first day of a month. */
export function getPatternRange(kind: RangeKind, endDate: DateString): DateRange {
  const startDates: Record<RangeKind, DateString> = {
    weeks: addDays(endDate, 1 - FOUR_WEEKS_DAY_COUNT),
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

export function listAxisLabels(kind: Exclude<RangeKind, 'year'>, range: DateRange) {
  const dates =
    kind === 'weeks'
      ? WEEKLY_LABEL_OFFSETS.map((offset) => addDays(range.startDate, offset))
      : listMonthStarts(range);
  const format = kind === 'weeks' ? 'D' : 'MMM';
  return dates.map((date) => ({ date, text: parseDate(date).format(format) }));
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
