import { MOOD_LABELS } from '@/content/labels';
import type { DaySummary } from '@/db/day-summaries';
import { addDays, formatLongDate, formatShortDate, parseDate } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';

/** Appends the year of `date` to `label`, unless it is the year of `journalDate`. */
export function appendOtherYear(label: string, date: DateString, journalDate: DateString): string {
  const year = parseDate(date).year();
  return year === parseDate(journalDate).year() ? label : `${label} ${year}`;
}

/** Examples: `Tue 19 January`, `Tue 19 January 2021`. */
export function formatDayTitle(date: DateString, journalDate: DateString): string {
  return appendOtherYear(formatShortDate(date), date, journalDate);
}

/** Examples: `Today`, `Yesterday`, `Sun 17`. It is for use under a month heading. */
export function formatDayOfMonth(date: DateString, journalDate: DateString): string {
  if (date === journalDate) return 'Today';
  if (date === addDays(journalDate, -1)) return 'Yesterday';
  return parseDate(date).format('ddd D');
}

/** Examples: `Tuesday 19 January, Okay, Body, Work`, and `Monday 18 January` with no check-in. */
export function describeDay(date: DateString, summary: DaySummary | undefined): string {
  const details = summary ? [MOOD_LABELS[summary.mood], ...summary.areasToday] : [];
  return [formatLongDate(date), ...details].join(', ');
}
