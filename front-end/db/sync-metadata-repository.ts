import type { SqlConnection } from '@/types/database';
import type { SyncMetadata } from '@/types/device';

export async function getSyncMetadata(connection: SqlConnection): Promise<SyncMetadata> {
  const [metadata] = await connection.getAllAsync<SyncMetadata>(
    `SELECT account_id AS accountId, session_state AS sessionState, since,
       clock_offset_ms AS clockOffsetMs, last_synced_at AS lastSyncedAt
     FROM sync_metadata`,
    [],
  );
  if (!metadata) throw new Error('sync_metadata must have 1 row, got 0');
  return metadata;
}

export async function saveSyncMetadata(
  connection: SqlConnection,
  changes: Partial<SyncMetadata>,
): Promise<void> {
  const metadata = { ...(await getSyncMetadata(connection)), ...changes };
  await connection.runAsync(
    `UPDATE sync_metadata
     SET account_id = ?, session_state = ?, since = ?, clock_offset_ms = ?, last_synced_at = ?`,
    [
      metadata.accountId,
      metadata.sessionState,
      metadata.since,
      metadata.clockOffsetMs,
      metadata.lastSyncedAt,
    ],
  );
}
