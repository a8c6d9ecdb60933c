import { getWeekStart } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';

import { getMeanMood, type DayMood } from './mood-statistics';

/** Returns the mean mood of each Monday-to-Sunday week, dated at the week's middle check-in. */
export function buildWeeklyTrend(days: DayMood[]): { date: DateString; mood: number }[] {
  const daysByWeek = new Map<DateString, DayMood[]>();
  for (const day of days) {
    const weekStart = getWeekStart(day.date);
    daysByWeek.set(weekStart, [...(daysByWeek.get(weekStart) ?? []), day]);
  }
  return [...daysByWeek].map(([weekStart, weekDays]) => ({
    date: weekDays[Math.floor(weekDays.length / 2)]?.date ?? weekStart,
    mood: getMeanMood(weekDays),
  }));
}
