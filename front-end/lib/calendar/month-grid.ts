import { getMonthRange, listDates, parseDate } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';

export const DAYS_PER_WEEK = 7;
const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/**
 * Returns the weeks of a month as rows of 7 cells. A cell outside the month is null.
 * `firstWeekdayIndex` is 0..6, where 0 is Sunday.
 */
export function buildMonthGrid(
  monthStart: DateString,
  firstWeekdayIndex: number,
): (DateString | null)[][] {
  const dates = listDates(getMonthRange(monthStart));
  const leadingCellCount =
    (parseDate(monthStart).day() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const rowCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);

  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) =>
        dates[rowIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}

/** Returns the initial of each column of `buildMonthGrid`. */
export function listWeekdayInitials(firstWeekdayIndex: number): string[] {
  return [
    ...WEEKDAY_INITIALS.slice(firstWeekdayIndex),
    ...WEEKDAY_INITIALS.slice(0, firstWeekdayIndex),
  ];
}
