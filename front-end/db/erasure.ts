import type { SqlConnection } from '@/types/database';

/** Deletes everything that the user wrote: days with their tasks, recaps and drafts. */
export function deleteEntries(connection: SqlConnection): Promise<void> {
  return connection.execAsync(
    'DELETE FROM days; DELETE FROM recaps; DELETE FROM morning_draft; DELETE FROM evening_drafts;',
  );
}

/** Resets each table. The cached entitlement stays, because it belongs to the store account. */
export async function deleteAllRows(connection: SqlConnection): Promise<void> {
  await deleteEntries(connection);
  await connection.execAsync(`
    DELETE FROM profile;
    DELETE FROM device_settings WHERE name != 'cachedEntitlement';
    REPLACE INTO sync_metadata (singleton) VALUES (1);`);
}

/** Deleted text stays in the write-ahead log until this runs. It fails inside a transaction. */
export function truncateWriteAheadLog(connection: SqlConnection): Promise<void> {
  return connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}
