import { listDayDates } from '@/db/day-dates';
import type { SqlConnection } from '@/types/database';
import type { DateString, Day } from '@/types/journal';

export interface DaySelection {
  /** The days whose date has no day on this device. A deleted date has none. */
  newDays: Day[];
  existingDates: Set<DateString>;
}

export async function selectNewDays(connection: SqlConnection, days: Day[]): Promise<DaySelection> {
  const existingDates = new Set(await listDayDates(connection));
  return { newDays: days.filter((day) => !existingDates.has(day.date)), existingDates };
}
