import { findDay } from '@/db/day-reads';
import { addMonths, parseDate } from '@/lib/day/dates';
import type { SqlConnection } from '@/types/database';
import type { DateString } from '@/types/journal';

import { getDayPreview } from './journal-entries';

export interface Anniversary {
  date: DateString;
  title: string;
  text: string;
}

/** In order of preference. */
const INTERVALS = [
  { monthCount: 12, title: 'One year ago today' },
  { monthCount: 1, title: 'One month ago today' },
];
const MIN_QUOTED_MOOD = 3;

/** Returns the words of the same date a year or a month ago, if that day may be quoted. */
export async function findAnniversary(
  connection: SqlConnection,
  journalDate: DateString,
): Promise<Anniversary | null> {
  for (const { monthCount, title } of INTERVALS) {
    const date = addMonths(journalDate, -monthCount);
    const isClampedToMonthEnd = parseDate(date).date() !== parseDate(journalDate).date();
    if (isClampedToMonthEnd) continue;

    const day = await findDay(connection, date);
    const text = day && day.mood >= MIN_QUOTED_MOOD && getDayPreview(day);
    if (text) return { date, title, text };
  }
  return null;
}
