import type { SqlConnection, SqlValue } from '@/types/database';
import type { DateString, Recap, Timestamp } from '@/types/journal';

import { saveRecapRecords } from './recap-repository';
import type { RecordSet } from './sync-tables';

interface DayChanges {
  days: RecordSet['days'];
  /** The dates that hold another device's changes, which a pending recap cannot reflect. */
  remoteDates: DateString[];
  updatedAt: Timestamp;
}

/** An SQL condition on a `recaps` row. It is false for a tombstone, which has no `period_end`. */
const COVERS_PENDING_DAY = `EXISTS (
  SELECT 1 FROM days WHERE days.sync_state = 'pending' AND date BETWEEN period_start AND period_end
)`;

/**
 * Replaces each recap that matches `condition` with a tombstone, and returns their count.
 * The first parameter is JSON, whose entries `condition` reads as `key` and `value`.
 */
async function deleteMatchingRecaps(
  connection: SqlConnection,
  condition: string,
  parameters: SqlValue[],
  updatedAt: Timestamp,
): Promise<number> {
  const keys = await connection.getAllAsync<Pick<Recap, 'kind' | 'periodStart'>>(
    `SELECT DISTINCT kind, period_start AS periodStart FROM json_each(?) CROSS JOIN recaps
     WHERE ${condition}`,
    parameters,
  );
  await saveRecapRecords(
    connection,
    keys.map((key) => ({ ...key, updatedAt })),
  );
  return keys.length;
}

/**
 * Deletes each recap that predates a change to one of `days`, and returns their count.
 * Days are pushed before recaps, so a current recap has the later revision.
 */
export async function deleteStaleRecaps(
  connection: SqlConnection,
  { days, remoteDates, updatedAt }: DayChanges,
): Promise<number> {
  if (days.length === 0) return 0;
  const revisionsByDate = Object.fromEntries(days.map((day) => [day.date, day.revision]));
  return deleteMatchingRecaps(
    connection,
    `kind IN ('week', 'month')
     AND period_start BETWEEN date(key, '-30 days') AND key AND period_end >= key
     AND iif(sync_state = 'synced', base_revision < value, key IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(revisionsByDate), JSON.stringify(remoteDates)],
    updatedAt,
  );
}

/** A pulled recap was generated without this device's pending changes, however new it is. */
export async function supersedePulledRecaps(
  connection: SqlConnection,
  pulledRecaps: RecordSet['recaps'],
  updatedAt: Timestamp,
): Promise<void> {
  const rows = pulledRecaps.flatMap((recap) =>
    recap.deleted ? [] : [[recap.kind, recap.periodStart, recap.revision]],
  );
  if (rows.length === 0) return;
  const parameters = [JSON.stringify(rows)];
  const isPulled = 'kind = value ->> 0 AND period_start = value ->> 1';

  const condition = `${isPulled} AND sync_state = 'synced' AND ${COVERS_PENDING_DAY}`;
  await deleteMatchingRecaps(connection, condition, parameters, updatedAt);
  // With the pulled revision as `baseRevision`, the server stores the pending version as it is.
  await connection.runAsync(
    `UPDATE recaps SET base_revision = value ->> 2 FROM json_each(?)
     WHERE ${isPulled} AND sync_state = 'pending' AND (deleted OR ${COVERS_PENDING_DAY})`,
    parameters,
  );
}
