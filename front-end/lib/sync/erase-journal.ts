import { saveDeviceSettings } from '@/db/device-settings-repository';
import { deleteAllRows, truncateWriteAheadLog } from '@/db/erasure';
import { findProfile } from '@/db/profile-repository';
import { getSyncMetadata, saveSyncMetadata } from '@/db/sync-metadata-repository';
import { deleteRecordsUntil } from '@/db/sync-writes';
import type { SqlOperation } from '@/types/database';

import type { SyncServices } from './sync-context';

const MICROSECONDS_PER_MILLISECOND = 1000;

/** Runs `deleteRows` in a transaction, and leaves no copy of their text in the app's storage. */
export async function eraseData(
  { database, fileStorage }: SyncServices,
  deleteRows: SqlOperation<void>,
): Promise<void> {
  await fileStorage.deleteTemporaryFiles();
  await database.transact(deleteRows);
  await database.read(truncateWriteAheadLog);
}

/** Returns the phone to a new install, signed out. */
export async function removeJournal(services: SyncServices): Promise<void> {
  await eraseData(services, deleteAllRows);
  await services.tokenStore.deleteItem('sessionToken');
  await services.tokenStore.deleteItem('deviceId');
}

/** Applies a Delete all data from another device. Changes made here after it are kept. */
export function applyRemoteDeletion(
  services: SyncServices,
  dataDeletedRevision: number,
): Promise<void> {
  return eraseData(services, async (connection) => {
    const { clockOffsetMs } = await getSyncMetadata(connection);
    const deletedAtMs = Math.floor(dataDeletedRevision / MICROSECONDS_PER_MILLISECOND);
    await deleteRecordsUntil(connection, new Date(deletedAtMs - clockOffsetMs).toISOString());
    await saveSyncMetadata(connection, { since: dataDeletedRevision });

    if (await findProfile(connection)) return;
    await saveDeviceSettings(connection, { isOnboarded: false, remindersEnabled: false });
  });
}
