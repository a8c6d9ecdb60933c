import { addMonths, getMonthRange, parseDate } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';

/** The months that the calendar can show, each identified by its first date. */
export interface MonthBounds {
  firstMonth: DateString;
  lastMonth: DateString;
}

interface CalendarYear {
  year: number;
  monthStarts: DateString[];
}

const MONTHS_PER_YEAR = 12;

/** Spans the month of the first check-in, if there is one, to the current month. */
export function getMonthBounds(firstDate: DateString | null, journalDate: DateString): MonthBounds {
  const earliestDate = firstDate && firstDate < journalDate ? firstDate : journalDate;
  return {
    firstMonth: getMonthRange(earliestDate).startDate,
    lastMonth: getMonthRange(journalDate).startDate,
  };
}

export function isMonthInBounds(monthStart: DateString, bounds: MonthBounds): boolean {
  return monthStart >= bounds.firstMonth && monthStart <= bounds.lastMonth;
}

/** A deletion can leave `monthStart` outside the bounds; a shift toward them is allowed. */
export function canShiftMonth(
  monthStart: DateString,
  monthOffset: number,
  bounds: MonthBounds,
): boolean {
  return monthOffset < 0 ? monthStart > bounds.firstMonth : monthStart < bounds.lastMonth;
}

/** Returns each year that the bounds overlap, newest first, with all 12 of its months. */
export function listCalendarYears({ firstMonth, lastMonth }: MonthBounds): CalendarYear[] {
  const lastYear = parseDate(lastMonth).year();
  const yearCount = lastYear - parseDate(firstMonth).year() + 1;
  return Array.from({ length: yearCount }, (_year, yearIndex) => {
    const year = lastYear - yearIndex;
    const monthStarts = Array.from({ length: MONTHS_PER_YEAR }, (_month, monthIndex) =>
      addMonths(`${year}-01-01`, monthIndex),
    );
    return { year, monthStarts };
  });
}
