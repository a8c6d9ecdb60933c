import type { SqlConnection, SqlValue } from '@/types/database';
import type { DateString, Recap, RecapKind, Timestamp } from '@/types/journal';

import { LOCAL_WRITE_ASSIGNMENTS, selectJson } from './sql';

export type RecapTombstone = Pick<Recap, 'kind' | 'periodStart' | 'updatedAt'>;

/** An SQL expression that builds a `Recap` from a `recaps` row. */
export const RECAP_JSON = `json_object(
  'id', id, 'kind', kind, 'periodStart', period_start, 'periodEnd', period_end,
  'worked', worked, 'suggestion', suggestion, 'daysCheckedIn', days_checked_in,
  'tasksDone', tasks_done, 'moodAvg', mood_avg, 'generatedAt', generated_at,
  'updatedAt', updated_at
)`;

// A tombstone has no content fields, so they are written as NULL.
const UPSERT_RECAPS = `
  INSERT INTO recaps (kind, period_start, updated_at, deleted, id, period_end, worked, suggestion,
    days_checked_in, tasks_done, mood_avg, generated_at)
  SELECT value ->> 'kind', value ->> 'periodStart', value ->> 'updatedAt', value ->> 'id' IS NULL,
    value ->> 'id', value ->> 'periodEnd', value ->> 'worked', value ->> 'suggestion',
    value ->> 'daysCheckedIn', value ->> 'tasksDone', value ->> 'moodAvg', value ->> 'generatedAt'
  FROM json_each(?) WHERE true
  ON CONFLICT (kind, period_start) DO UPDATE SET
    updated_at = excluded.updated_at, deleted = excluded.deleted, id = excluded.id,
    period_end = excluded.period_end, worked = excluded.worked, suggestion = excluded.suggestion,
    days_checked_in = excluded.days_checked_in, tasks_done = excluded.tasks_done,
    mood_avg = excluded.mood_avg, generated_at = excluded.generated_at`;

/** Selects recaps that are not deleted. `clause` is a condition, then any ordering and limit. */
export function selectRecaps(
  connection: SqlConnection,
  clause: string,
  parameters: SqlValue[],
): Promise<Recap[]> {
  const source = `SELECT ${RECAP_JSON} AS json FROM recaps WHERE NOT deleted AND ${clause}`;
  return selectJson(connection, source, parameters);
}

export async function findRecap(
  connection: SqlConnection,
  kind: RecapKind,
  periodStart: DateString,
): Promise<Recap | null> {
  const clause = 'kind = ? AND period_start = ?';
  const [recap] = await selectRecaps(connection, clause, [kind, periodStart]);
  return recap ?? null;
}

/** Replaces the content of each recap or tombstone, and leaves the sync columns unchanged. */
export async function writeRecapRecords(
  connection: SqlConnection,
  records: (Recap | RecapTombstone)[],
): Promise<void> {
  await connection.runAsync(UPSERT_RECAPS, [JSON.stringify(records)]);
}

/** Writes each recap or tombstone as a change made on this device. */
export async function saveRecapRecords(
  connection: SqlConnection,
  records: (Recap | RecapTombstone)[],
): Promise<void> {
  if (records.length === 0) return;
  await writeRecapRecords(connection, records);
  await connection.runAsync(
    `UPDATE recaps SET ${LOCAL_WRITE_ASSIGNMENTS}
     WHERE (kind, period_start) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(records.map(({ kind, periodStart }) => [kind, periodStart]))],
  );
}

/** Replaces each recap whose period contains one of `dates` with a tombstone. */
export async function deleteRecapsCovering(
  connection: SqlConnection,
  dates: DateString[],
  updatedAt: Timestamp,
): Promise<void> {
  const keys = await connection.getAllAsync<Pick<Recap, 'kind' | 'periodStart'>>(
    `SELECT DISTINCT kind, period_start AS periodStart FROM json_each(?) CROSS JOIN recaps
     WHERE kind IN ('week', 'month') AND period_start BETWEEN date(value, '-30 days') AND value
       AND period_end >= value`,
    [JSON.stringify(dates)],
  );
  await saveRecapRecords(
    connection,
    keys.map((key) => ({ ...key, updatedAt })),
  );
}
