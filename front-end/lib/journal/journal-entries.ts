import { listMatchingDays } from '@/db/day-search';
import type { DaySummary } from '@/db/day-summaries';
import { listSearchableTexts } from '@/db/search-text';
import { isQuietDay } from '@/lib/plan/library/is-quiet-day';
import type { SqlConnection } from '@/types/database';
import type { DateString, Day } from '@/types/journal';

import { extractSnippet } from './mark-matches';
import { containsTerm } from './search-terms';

export interface JournalEntry extends DaySummary {
  dayLine: string;
  preview: string | null;
  /** The text around each term that the day line does not contain. */
  snippets: string[];
  /** The terms that this entry was found by. */
  terms: string[];
}

const JOURNAL_PAGE_SIZE = 20;
/** Later than any date, so that a day ahead of the clock is listed too. */
export const FIRST_PAGE_CURSOR: DateString = '9999-12-31';

const MAX_SNIPPET_COUNT = 3;

/** Returns the answer that best describes `day` on one line, or null if none may be quoted. */
export function getDayPreview(day: Day): string | null {
  const answer = day.eveningHappened || day.planInput || day.moodNote || day.eveningCarry;
  return answer && !isQuietDay(day) ? answer.replace(/\s+/g, ' ') : null;
}

function listSnippets(day: Day, terms: string[]): string[] {
  const snippets: string[] = [];
  for (const term of terms) {
    if (snippets.length === MAX_SNIPPET_COUNT) break;
    if ([day.dayLine, ...snippets].some((text) => containsTerm(text, term))) continue;
    const matchingText = listSearchableTexts(day).find((text) => containsTerm(text, term));
    if (matchingText) snippets.push(extractSnippet(matchingText, term));
  }
  return snippets;
}

/** Returns one page of the days that contain every term, newest first. */
export async function listJournalEntries(
  connection: SqlConnection,
  terms: string[],
  beforeDate: DateString,
): Promise<JournalEntry[]> {
  const days = await listMatchingDays(connection, { terms, beforeDate, limit: JOURNAL_PAGE_SIZE });
  return days.map((day) => {
    const { date, mood, areasToday, dayLine } = day;
    const snippets = listSnippets(day, terms);
    return { date, mood, areasToday, dayLine, preview: getDayPreview(day), snippets, terms };
  });
}

/** Returns the `beforeDate` of the page after `page`, or undefined at the end. */
export function getNextPageCursor(page: JournalEntry[]): DateString | undefined {
  return page[JOURNAL_PAGE_SIZE - 1]?.date;
}
