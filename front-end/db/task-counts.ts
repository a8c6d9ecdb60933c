import type { SqlConnection } from '@/types/database';
import type { Area, DateRange } from '@/types/journal';

export interface AreaCount {
  area: Area;
  doneCount: number;
}

/** Returns the areas that have a done task in the range, in alphabetical order. */
export function countDoneTasksByArea(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<AreaCount[]> {
  return connection.getAllAsync<AreaCount>(
    `SELECT area, count(*) AS doneCount FROM tasks
     WHERE day_date BETWEEN ? AND ? AND outcome = 'done' GROUP BY area ORDER BY area`,
    [startDate, endDate],
  );
}
