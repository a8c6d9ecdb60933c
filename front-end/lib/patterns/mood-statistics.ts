import { MOOD_LABELS } from '@/content/labels';
import { formatLongDate } from '@/lib/day/dates';
import { formatCount } from '@/lib/text/format-count';
import { MOODS, type Day, type Mood } from '@/types/journal';

export type DayMood = Pick<Day, 'date' | 'mood'>;

const MAX_LISTED_DAY_COUNT = 7;

/** `days` must not be empty. */
export function getMeanMood(days: DayMood[]): number {
  return days.reduce((sum, day) => sum + day.mood, 0) / days.length;
}

export function roundMood(meanMood: number): Mood {
  return MOODS.find((mood) => meanMood < mood + 0.5) ?? 5;
}

export function countMoodDays(days: DayMood[], mood: Mood): number {
  return days.filter((day) => day.mood === mood).length;
}

/** Returns the text alternative of a mood chart: each day of a week, or else a count by mood. */
export function describeMoods(days: DayMood[]): string {
  if (days.length === 0) return 'No check-ins';
  if (days.length <= MAX_LISTED_DAY_COUNT) {
    return days.map(({ date, mood }) => `${formatLongDate(date)}: ${MOOD_LABELS[mood]}`).join(', ');
  }
  return MOODS.map((mood) => ({ mood, dayCount: countMoodDays(days, mood) }))
    .filter(({ dayCount }) => dayCount > 0)
    .map(({ mood, dayCount }) => `${MOOD_LABELS[mood]} on ${formatCount(dayCount, 'day')}`)
    .join(', ');
}
