import type { SqlConnection } from '@/types/database';
import type { DateString, Recap, Timestamp } from '@/types/journal';

import { saveRecapRecords } from './recap-repository';
import { getRecordKey, KEY_EXPRESSIONS, type RecordSet } from './sync-tables';

interface DayChanges {
  days: RecordSet['days'];
  /** The dates that hold another device's changes, which a pending recap cannot reflect. */
  remoteDates: DateString[];
  updatedAt: Timestamp;
}

/**
 * Replaces each recap that predates a change to one of its days with a tombstone, and returns
 * their count. Days are pushed before recaps, so a current recap has the later revision.
 */
export async function deleteStaleRecaps(
  connection: SqlConnection,
  { days, remoteDates, updatedAt }: DayChanges,
): Promise<number> {
  if (days.length === 0) return 0;
  const keys = await connection.getAllAsync<Pick<Recap, 'kind' | 'periodStart'>>(
    `SELECT DISTINCT kind, period_start AS periodStart FROM json_each(?) CROSS JOIN recaps
     WHERE kind IN ('week', 'month')
       AND period_start BETWEEN date(key, '-30 days') AND key AND period_end >= key
       AND iif(sync_state = 'synced',
         base_revision < value, key IN (SELECT value FROM json_each(?)))`,
    [
      JSON.stringify(Object.fromEntries(days.map((day) => [day.date, day.revision]))),
      JSON.stringify(remoteDates),
    ],
  );
  await saveRecapRecords(
    connection,
    keys.map((key) => ({ ...key, updatedAt })),
  );
  return keys.length;
}

/**
 * A pulled recap was generated without this device's pending days, however new it is.
 * Taking its revision as `baseRevision` makes the pending version replace it without a conflict.
 */
export async function rebasePendingRecaps(
  connection: SqlConnection,
  pulledRecaps: RecordSet['recaps'],
): Promise<void> {
  const rows = pulledRecaps.flatMap((recap) =>
    recap.deleted ? [] : [[getRecordKey(recap), recap.periodEnd, recap.revision]],
  );
  if (rows.length === 0) return;
  await connection.runAsync(
    `UPDATE recaps SET base_revision = value ->> 2 FROM json_each(?)
     WHERE sync_state = 'pending' AND ${KEY_EXPRESSIONS.recaps} = value ->> 0 AND EXISTS (
       SELECT 1 FROM days
       WHERE days.sync_state = 'pending' AND date BETWEEN period_start AND value ->> 1
     )`,
    [JSON.stringify(rows)],
  );
}
