import type { SqlConnection } from '@/types/database';
import type { DateString } from '@/types/journal';

import { selectJson } from './sql';

/** Returns the date of each day that is not deleted. */
export async function listDayDates(connection: SqlConnection): Promise<DateString[]> {
  const source = 'SELECT json_group_array(date) AS json FROM days WHERE NOT deleted';
  const [dates = []] = await selectJson<DateString[]>(connection, source);
  return dates;
}
