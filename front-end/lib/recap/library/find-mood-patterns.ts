import type { MoodPatternKind } from '@/content/recap-mood-patterns';
import { addDays, formatWeekday } from '@/lib/day/dates';
import { getMoodLevel } from '@/lib/plan/library/mood-level';
import { getMoodValues, type TemplateValues } from '@/lib/plan/library/template';
import { findMaxItem, rotateItems } from '@/lib/plan/library/variation';
import { MOODS, type DateString, type Day } from '@/types/journal';

import { formatDay } from './format-values';
import type { Period } from './period';

export interface MoodPattern {
  kind: MoodPatternKind;
  /** The date that the statement names, if any. */
  date?: DateString;
  values?: TemplateValues;
}

const MIN_MEAN_DIFFERENCE = 0.75;
const MIN_GROUP_SIZE = 2;
const MIN_WEEKDAY_SAMPLE_COUNT = 3;
const WEEKEND_DAYS = ['Saturday', 'Sunday'];

function getMeanMood(days: Day[]): number {
  return days.reduce((sum, day) => sum + day.mood, 0) / days.length;
}

function hasHigherMood(days: Day[], otherDays: Day[]): boolean {
  return (
    Math.min(days.length, otherDays.length) >= MIN_GROUP_SIZE &&
    getMeanMood(days) - getMeanMood(otherDays) >= MIN_MEAN_DIFFERENCE
  );
}

function findDirection({ days }: Period): MoodPattern | null {
  const halfCount = Math.floor(days.length / 2);
  const earlyDays = days.slice(0, halfCount);
  const lateDays = days.slice(days.length - halfCount);
  // The means can rise in a period whose last mood is below its first.
  const netChange = getMeanMood(days.slice(-1)) - getMeanMood(days.slice(0, 1));
  if (netChange > 0 && hasHigherMood(lateDays, earlyDays)) return { kind: 'rising' };
  return netChange < 0 && hasHigherMood(earlyDays, lateDays) ? { kind: 'falling' } : null;
}

function findLowWeekday({ days }: Period): MoodPattern | null {
  const weekdayGroups = [...new Set(days.map((day) => formatWeekday(day.date)))].map((weekday) => ({
    weekday,
    days: days.filter((day) => formatWeekday(day.date) === weekday),
  }));
  const lowest = findMaxItem(weekdayGroups, (group) => -getMeanMood(group.days));
  const otherDays = days.filter((day) => !lowest.days.includes(day));
  if (lowest.days.length < MIN_WEEKDAY_SAMPLE_COUNT || !hasHigherMood(otherDays, lowest.days))
    return null;
  return { kind: 'lowWeekday', values: { weekday: lowest.weekday } };
}

function findWeekend({ days }: Period): MoodPattern | null {
  const weekendDays = days.filter((day) => WEEKEND_DAYS.includes(formatWeekday(day.date)));
  const otherDays = days.filter((day) => !weekendDays.includes(day));
  return hasHigherMood(weekendDays, otherDays) ? { kind: 'weekend' } : null;
}

function findRebound({ days, kind }: Period): MoodPattern | null {
  for (const day of days.filter(({ mood }) => getMoodLevel(mood) === 'low')) {
    const nextDay = days.find(({ date }) => date === addDays(day.date, 1));
    if (nextDay && nextDay.mood - day.mood >= 2) {
      const nextMood = getMoodValues(nextDay.mood).mood;
      return {
        kind: 'rebound',
        date: day.date,
        values: { ...getMoodValues(day.mood), nextMood, day: formatDay(day.date, kind) },
      };
    }
  }
  return null;
}

function findBestDay({ days, kind }: Period): MoodPattern | null {
  const { mood, date } = findMaxItem(days, (day) => day.mood);
  const isUnique = days.filter((day) => day.mood === mood).length === 1;
  if (!isUnique || getMoodLevel(mood) !== 'high') return null;
  return { kind: 'bestDay', date, values: { ...getMoodValues(mood), day: formatDay(date, kind) } };
}

export function summarizeMoods({ days }: Period): MoodPattern {
  const lowestMood = findMaxItem(days, (day) => -day.mood).mood;
  const highestMood = findMaxItem(days, (day) => day.mood).mood;
  if (lowestMood === highestMood) return { kind: 'constant', values: getMoodValues(lowestMood) };

  const usualMood = MOODS.find(
    (mood) => days.filter((day) => day.mood === mood).length > days.length / 2,
  );
  if (usualMood) return { kind: 'usual', values: getMoodValues(usualMood) };
  return {
    kind: 'range',
    values: { ...getMoodValues(lowestMood), highestMood: getMoodValues(highestMood).mood },
  };
}

/** Returns the mood patterns that hold, in an order that varies by period. */
export function findMoodPatterns(period: Period): MoodPattern[] {
  const finders = [findLowWeekday, findDirection, findRebound, findWeekend, findBestDay];
  return rotateItems(finders, period.index)
    .map((findPattern) => findPattern(period))
    .filter((pattern) => pattern !== null);
}
