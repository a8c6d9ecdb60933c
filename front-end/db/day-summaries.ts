import type { SqlConnection } from '@/types/database';
import type { DateRange, StoredDay } from '@/types/journal';

import { selectJson } from './sql';

export type DaySummary = Pick<StoredDay, 'date' | 'mood' | 'areasToday'>;

/** Returns the days of the range without their text or tasks, oldest first. */
export function listDaySummaries(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<DaySummary[]> {
  return selectJson(
    connection,
    `SELECT json_object('date', date, 'mood', mood, 'areasToday', json(areas_today)) AS json
     FROM days WHERE NOT deleted AND date BETWEEN ? AND ? ORDER BY date`,
    [startDate, endDate],
  );
}
