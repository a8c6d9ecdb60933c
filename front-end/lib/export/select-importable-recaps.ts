import { addDays, getMonthRange, getWeekStart, listDates } from '@/lib/day/dates';
import type { DateRange, Recap } from '@/types/journal';

import type { DaySelection } from './select-new-days';

function getExpectedRange({ kind, periodStart }: Recap): DateRange {
  if (kind === 'month') return getMonthRange(periodStart);
  const startDate = getWeekStart(periodStart);
  return { startDate, endDate: addDays(startDate, 6) };
}

/**
 * Keeps a recap only if its period will hold exactly the days that it was written from.
 * The app generates a dropped recap again when it is viewed.
 */
export function selectImportableRecaps(
  recaps: Recap[],
  { newDays, existingDates }: DaySelection,
): Recap[] {
  const newDaysByDate = new Map(newDays.map((day) => [day.date, day]));

  return recaps.filter((recap) => {
    const range = getExpectedRange(recap);
    if (recap.periodStart !== range.startDate || recap.periodEnd !== range.endDate) return false;

    const dates = listDates(range);
    // A day that this device already has can differ from the file's version of it.
    if (dates.some((date) => existingDates.has(date))) return false;

    const days = dates.flatMap((date) => newDaysByDate.get(date) ?? []);
    const doneTasks = days.flatMap((day) => day.tasks).filter((task) => task.outcome === 'done');
    return (
      days.length > 0 && days.length === recap.daysCheckedIn && doneTasks.length === recap.tasksDone
    );
  });
}
