import { listDates } from '@/lib/day/dates';
import { getPeriodRange, MIN_DAY_COUNTS } from '@/lib/recap/periods';
import type { Recap } from '@/types/journal';

import type { DaySelection } from './select-new-days';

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
    const range = getPeriodRange(recap.kind, recap.periodStart);
    if (recap.periodStart !== range.startDate || recap.periodEnd !== range.endDate) return false;

    const dates = listDates(range);
    // A day that this device already has can differ from the file's version of it.
    if (dates.some((date) => existingDates.has(date))) return false;

    const days = dates.flatMap((date) => newDaysByDate.get(date) ?? []);
    const doneTasks = days.flatMap((day) => day.tasks).filter((task) => task.outcome === 'done');
    return (
      days.length >= MIN_DAY_COUNTS[recap.kind] &&
      days.length === recap.daysCheckedIn &&
      doneTasks.length === recap.tasksDone
    );
  });
}
