import type { SqlConnection } from '@/types/database';
import type { DateString } from '@/types/journal';

export interface AdjacentDates {
  previousDate: DateString | null;
  nextDate: DateString | null;
}

/** Returns the nearest dates before and after `date` that have a check-in. */
export async function findAdjacentDates(
  connection: SqlConnection,
  date: DateString,
): Promise<AdjacentDates> {
  const [row] = await connection.getAllAsync<AdjacentDates>(
    `SELECT (SELECT max(date) FROM days WHERE NOT deleted AND date < ?) AS previousDate,
       (SELECT min(date) FROM days WHERE NOT deleted AND date > ?) AS nextDate`,
    [date, date],
  );
  return row ?? { previousDate: null, nextDate: null };
}
