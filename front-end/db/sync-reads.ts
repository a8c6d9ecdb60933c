import type { SqlConnection } from '@/types/database';

import { DAY_JSON } from './day-reads';
import { PROFILE_JSON } from './profile-repository';
import { RECAP_JSON } from './recap-repository';
import { selectJson } from './sql';
import {
  getRecordKey,
  KEY_EXPRESSIONS,
  listRecords,
  SYNC_TABLES,
  type PushedRecords,
  type RecordSet,
  type SyncTable,
} from './sync-tables';

export interface PendingRecord<Table extends SyncTable = SyncTable> {
  key: string;
  localVersion: number;
  record: PushedRecords[Table];
}

function buildDeletableJson(liveJson: string, keyFields: string): string {
  return `iif(deleted,
    json_object(${keyFields}, 'updatedAt', updated_at, 'deleted', json('true')),
    json_set(${liveJson}, '$.deleted', json('false')))`;
}

const RECORD_JSON: Record<SyncTable, string> = {
  profile: PROFILE_JSON,
  days: buildDeletableJson(DAY_JSON, `'date', date`),
  recaps: buildDeletableJson(RECAP_JSON, `'kind', kind, 'periodStart', period_start`),
};

const SELECT_PENDING_KEYS = SYNC_TABLES.map(
  (table) => `SELECT ${KEY_EXPRESSIONS[table]} AS recordKey, local_version AS localVersion
    FROM ${table} WHERE sync_state = 'pending'`,
).join(' UNION ALL ');

/** Returns up to `limit` pending records whose key follows `afterKey`, in key order. */
export function listPendingRecords<Table extends SyncTable>(
  connection: SqlConnection,
  table: Table,
  { afterKey, limit }: { afterKey: string; limit: number },
): Promise<PendingRecord<Table>[]> {
  const key = KEY_EXPRESSIONS[table];
  const source = `
    SELECT json_object(
      'key', ${key}, 'localVersion', local_version,
      'record', json_set(${RECORD_JSON[table]}, '$.baseRevision', base_revision)
    ) AS json
    FROM ${table} WHERE sync_state = 'pending' AND ${key} > ? ORDER BY ${key} LIMIT ?`;
  return selectJson(connection, source, [afterKey, limit]);
}

/** Returns the `localVersion`, by key, of each of `records` that is pending on this device. */
export async function getPendingVersions(
  connection: SqlConnection,
  records: RecordSet,
): Promise<Map<string, number>> {
  const rows = await connection.getAllAsync<{ recordKey: string; localVersion: number }>(
    `SELECT * FROM (${SELECT_PENDING_KEYS}) WHERE recordKey IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(listRecords(records).map(getRecordKey))],
  );
  return new Map(rows.map((row) => [row.recordKey, row.localVersion]));
}

export async function hasPendingRecords(connection: SqlConnection): Promise<boolean> {
  const rows = await connection.getAllAsync(`${SELECT_PENDING_KEYS} LIMIT 1`, []);
  return rows.length > 0;
}

async function countDayRows(connection: SqlConnection, clause: string): Promise<number> {
  const source = `SELECT count(*) AS rowCount FROM days ${clause}`;
  const [row] = await connection.getAllAsync<{ rowCount: number }>(source, []);
  return row?.rowCount ?? 0;
}

/** Counts the days whose latest text exists only on this device. */
export function countUnsyncedDays(connection: SqlConnection, isSignedIn: boolean): Promise<number> {
  // No row is `local` while signed in, and only `pending` has an index.
  const condition = isSignedIn ? `sync_state = 'pending'` : `sync_state != 'synced'`;
  return countDayRows(connection, `WHERE ${condition} AND NOT deleted`);
}

/** Includes tombstones, so that it reads only the primary key's index. */
export function countDayRecords(connection: SqlConnection): Promise<number> {
  return countDayRows(connection, '');
}
