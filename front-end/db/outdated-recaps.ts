import type { SqlConnection } from '@/types/database';
import type { Recap } from '@/types/journal';

/** Returns the keys of the recaps that still count a day that has since been deleted. */
export function listRecapsOfDeletedDays(
  connection: SqlConnection,
): Promise<Pick<Recap, 'kind' | 'periodStart'>[]> {
  return connection.getAllAsync(
    `SELECT kind, period_start AS periodStart FROM recaps
     WHERE NOT deleted AND (
       SELECT sum(days.deleted) > 0 AND sum(NOT days.deleted) < days_checked_in
       FROM days WHERE date BETWEEN period_start AND period_end
     )`,
    [],
  );
}
