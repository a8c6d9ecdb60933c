import type { SqlConnection } from '@/types/database';
import type { Timestamp } from '@/types/journal';

import { writeDayRecords } from './day-writes';
import { writeProfile } from './profile-repository';
import { writeRecapRecords } from './recap-repository';
import {
  getRecordKey,
  KEY_EXPRESSIONS,
  SYNC_TABLES,
  type ReceivedRecord,
  type RecordSet,
  type SyncTable,
} from './sync-tables';

async function markSynced(
  connection: SqlConnection,
  table: SyncTable,
  records: ReceivedRecord[],
): Promise<void> {
  const key = KEY_EXPRESSIONS[table];
  const revisionEntries = records.map((record) => [getRecordKey(record), record.revision]);
  await connection.runAsync(
    `UPDATE ${table} SET sync_state = 'synced', base_revision = ?1 ->> ('$."' || ${key} || '"')
     WHERE ${key} IN (SELECT key FROM json_each(?1))`,
    [JSON.stringify(Object.fromEntries(revisionEntries))],
  );
}

/** Stores the server's version of each record, and its revision as `baseRevision`. */
export async function storeReceivedRecords(
  connection: SqlConnection,
  { profile, days, recaps }: RecordSet,
): Promise<void> {
  if (profile) {
    await writeProfile(connection, profile);
    await markSynced(connection, 'profile', [profile]);
  }
  if (days.length > 0) {
    await writeDayRecords(connection, days);
    await markSynced(connection, 'days', days);
  }
  if (recaps.length > 0) {
    await writeRecapRecords(connection, recaps);
    await markSynced(connection, 'recaps', recaps);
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

/** Deletes each record, unless it is pending and its `updatedAt` is later than `cutoff`. */
export async function deleteRecordsUntil(
  connection: SqlConnection,
  cutoff: Timestamp,
): Promise<void> {
  for (const table of SYNC_TABLES) {
    await connection.runAsync(
      `DELETE FROM ${table} WHERE sync_state != 'pending' OR updated_at <= ?`,
      [cutoff],
    );
  }
}
