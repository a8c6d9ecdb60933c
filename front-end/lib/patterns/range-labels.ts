import { DAYS_PER_WEEK } from '@/lib/calendar/month-grid';
import { formatDateRange, getDayDifference, listDates, parseDate } from '@/lib/day/dates';
import type { DateRange, DateString } from '@/types/journal';

import { isLongRange, listMonthStarts, type RangeKind } from './pattern-range';

/** Labels each month of a long range, each date of a week, and otherwise each seventh date. */
export function listAxisLabels(range: DateRange): { date: DateString; text: string }[] {
  if (isLongRange(range)) {
    return listMonthStarts(range).map((date) => ({ date, text: parseDate(date).format('MMM') }));
  }
  const dates = listDates(range);
  const interval = dates.length <= DAYS_PER_WEEK ? 1 : DAYS_PER_WEEK;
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
