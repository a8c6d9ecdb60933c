import { buildMonthGrid } from '@/lib/calendar/month-grid';
import { getMeanMood, roundMood } from '@/lib/patterns/mood-statistics';
import { isQuietDay } from '@/lib/plan/library/is-quiet-day';
import { countCodePoints } from '@/lib/text/text-length';
import type { DateRange, DateString, Mood, StoredDay } from '@/types/journal';

import { isDone } from './library/period';

export interface WeekSummary {
  range: DateRange;
  usualMood: Mood;
  daysCheckedIn: number;
  tasksDone: number;
}

const MONDAY_INDEX = 1;
const MAX_CARRY_LINE_COUNT = 3;
const CARRY_LINE_LENGTH = { min: 12, max: 200 };

/** Returns rows that start on Monday in every locale, as recap weeks do. */
export function buildRecapGrid(monthStart: DateString): (DateString | null)[][] {
  return buildMonthGrid(monthStart, MONDAY_INDEX);
}

/** Summarizes the part of each week that is inside the month. A week with no day is omitted. */
export function summarizeWeeks(monthStart: DateString, days: StoredDay[]): WeekSummary[] {
  return buildRecapGrid(monthStart).flatMap((cells) => {
    const dates = cells.filter((date) => date !== null);
    const weekDays = days.filter(({ date }) => dates.includes(date));
    const startDate = dates[0];
    const endDate = dates.at(-1);
    if (!startDate || !endDate || weekDays.length === 0) return [];
    return {
      range: { startDate, endDate },
      usualMood: roundMood(getMeanMood(weekDays)),
      daysCheckedIn: weekDays.length,
      tasksDone: weekDays.flatMap(({ tasks }) => tasks).filter(isDone).length,
    };
  });
}

function hasQuotableCarryLine(day: StoredDay): boolean {
  const length = countCodePoints(day.eveningCarry);
  return length >= CARRY_LINE_LENGTH.min && length <= CARRY_LINE_LENGTH.max && !isQuietDay(day);
}

/** Returns up to 3 days with distinct carry lines, preferring higher moods, oldest first. */
export function selectCarryDays(days: StoredDay[]): StoredDay[] {
  const daysByLine = new Map(
    days.filter(hasQuotableCarryLine).map((day) => [day.eveningCarry.toLowerCase(), day]),
  );
  const selectedDays = [...daysByLine.values()]
    .sort((first, second) => second.mood - first.mood)
    .slice(0, MAX_CARRY_LINE_COUNT);
  return days.filter((day) => selectedDays.includes(day));
}
