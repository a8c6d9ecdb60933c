import { AREA_NOUNS } from '@/content/area-nouns';
import { formatLongDate, formatWeekday } from '@/lib/day/dates';
import { fillTemplate, type TemplateValues } from '@/lib/plan/library/template';
import { getCyclicItem } from '@/lib/plan/library/variation';
import type { Area, DateString, RecapKind } from '@/types/journal';

import type { Period } from './period';

const NUMBER_WORDS = 'no one two three four five six seven eight nine ten'.split(' ');

/** Fills one of `templates`. Consecutive periods get different ones. */
export function fillVariant(
  templates: string[],
  { kind, index }: Period,
  values: TemplateValues = {},
): string {
  return fillTemplate(getCyclicItem(templates, index), { period: kind, ...values });
}

export function formatNumber(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

/** Examples: `one day`, `12 days`. */
export function formatDayCount(count: number): string {
  return `${formatNumber(count)} ${count === 1 ? 'day' : 'days'}`;
}

/** A weekday identifies a date only within a week. */
export function formatDay(date: DateString, kind: RecapKind): string {
  return kind === 'week' ? formatWeekday(date) : formatLongDate(date);
}

/** Requires at least two areas. Example: `work, your body and rest`. */
export function formatAreas(areas: Area[]): string {
  const nouns = areas.map((area) => AREA_NOUNS[area]);
  return `${nouns.slice(0, -1).join(', ')} and ${nouns.at(-1)}`;
}

function quoteText(text: string): string {
  return `“${text.replace(/["“”]/g, "'")}”`;
}

/** Quotes `text` for use inside a sentence. */
export function quotePhrase(text: string): string {
  return quoteText(text.replace(/[.!\s]+$/, ''));
}

/** Quotes `text` for use at the end of a sentence. */
export function quoteSentence(text: string): string {
  return /[.?!…]$/.test(text) ? quoteText(text) : `${quoteText(text)}.`;
}
