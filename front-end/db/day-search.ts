import type { SqlConnection } from '@/types/database';
import type { DateString, StoredDay } from '@/types/journal';

import { selectDays } from './day-reads';

export interface DaySearch {
  /** Normalized by `normalizeSearchText`. A day must contain each; no terms match every day. */
  terms: string[];
  beforeDate: DateString;
  limit: number;
}

// Unlike LIKE, `instr` gives no character a special meaning.
function buildTermConditions(terms: string[]): string {
  return ' AND instr(search_text, ?)'.repeat(terms.length);
}

/** Returns up to `limit` matching days before `beforeDate`, newest first. */
export function listMatchingDays(
  connection: SqlConnection,
  { terms, beforeDate, limit }: DaySearch,
): Promise<StoredDay[]> {
  const clause = `date < ?${buildTermConditions(terms)} ORDER BY date DESC LIMIT ?`;
  return selectDays(connection, clause, [beforeDate, ...terms, limit]);
}

export async function countMatchingDays(
  connection: SqlConnection,
  terms: string[],
): Promise<number> {
  const [row] = await connection.getAllAsync<{ dayCount: number }>(
    `SELECT count(*) AS dayCount FROM days WHERE NOT deleted${buildTermConditions(terms)}`,
    terms,
  );
  return row?.dayCount ?? 0;
}
