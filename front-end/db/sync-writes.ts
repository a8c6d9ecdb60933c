import type { SqlConnection } from '@/types/database';
import type { Timestamp } from '@/types/journal';

import { writeDayRecords } from './day-writes';
import { writeProfile } from './profile-repository';
import { writeRecapRecords } from './recap-repository';
import { getRecordKey, KEY_EXPRESSIONS, SYNC_TABLES, type RecordSet } from './sync-tables';

/** Replaces the content of each record with the server's. */
export async function writeRecords(
  connection: SqlConnection,
  { profile, days, recaps }: RecordSet,
): Promise<void> {
  if (profile) await writeProfile(connection, profile);
  if (days.length > 0) await writeDayRecords(connection, days);
  if (recaps.length > 0) await writeRecapRecords(connection, recaps);
}

/** Stores the server's `updatedAt` of each record, and its revision as `baseRevision`. */
export async function markRecordsSynced(
  connection: SqlConnection,
  records: RecordSet,
): Promise<void> {
  for (const table of SYNC_TABLES) {
    const entries = [records[table] ?? []]
      .flat()
      .map((record) => [getRecordKey(record), [record.revision, record.updatedAt]]);
    if (entries.length === 0) continue;
    await connection.runAsync(
      `UPDATE ${table}
       SET sync_state = 'synced', base_revision = value ->> 0, updated_at = value ->> 1
       FROM json_each(?) WHERE ${KEY_EXPRESSIONS[table]} = key`,
      [JSON.stringify(Object.fromEntries(entries))],
    );
  }
}

export async function markLocalRecordsPending(connection: SqlConnection): Promise<void> {
  for (const table of SYNC_TABLES) {
    await connection.execAsync(
      `UPDATE ${table} SET sync_state = 'pending' WHERE sync_state = 'local'`,
    );
  }
}

/** Makes each record one that no account has stored, and drops the tombstones. */
export async function resetSyncState(connection: SqlConnection): Promise<void> {
  await connection.execAsync('DELETE FROM days WHERE deleted; DELETE FROM recaps WHERE deleted;');
  for (const table of SYNC_TABLES) {
    await connection.execAsync(`UPDATE ${table} SET sync_state = 'pending', base_revision = NULL`);
  }
}

/**
 * Deletes each record, except a pending profile or day whose `updatedAt` is later than `cutoff`.
 * No recap is kept, because a later one can still quote the deleted days.
 */
export async function deleteRecordsUntil(
  connection: SqlConnection,
  cutoff: Timestamp,
): Promise<void> {
  await connection.execAsync('DELETE FROM recaps');
  for (const table of ['profile', 'days']) {
    await connection.runAsync(
      `DELETE FROM ${table} WHERE sync_state != 'pending' OR updated_at <= ?`,
      [cutoff],
    );
  }
}
