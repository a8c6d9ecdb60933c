import { requestAccountDeletion, requestDataDeletion } from '@/api/account';
import { hasErrorCode } from '@/api/api-error';
import { deleteAllRows } from '@/db/erasure';
import { getSyncMetadata, saveSyncMetadata } from '@/db/sync-metadata-repository';
import { eraseData, removeJournal } from '@/lib/sync/erase-journal';
import type { SyncContext, SyncServices } from '@/lib/sync/sync-context';
import { applyAccountError, isSignedIn, runCycle } from '@/lib/sync/sync-cycle';
import { preemptSyncOperations } from '@/lib/sync/sync-queue';

async function deleteSyncedData({ services }: SyncContext): Promise<void> {
  const metadata = await services.database.read(getSyncMetadata);
  const { dataDeletedRevision } = await requestDataDeletion(services, metadata.since);
  await eraseData(services, async (connection) => {
    await deleteAllRows(connection);
    await saveSyncMetadata(connection, { ...metadata, since: dataDeletedRevision });
  });
  await services.tokenStore.deleteItem('deviceId');
}

/** Signed in, it deletes the account's records first, and the phone stays signed in. */
export function deleteAllData(services: SyncServices): Promise<void> {
  return preemptSyncOperations(services.database, async (signal) => {
    if (!(await isSignedIn(services))) return removeJournal(services);
    try {
      await runCycle({ services, signal, onChange: () => undefined }, deleteSyncedData);
    } catch (error) {
      if (!hasErrorCode(error, 'account_deleted')) throw error;
    }
  });
}

export function deleteAccount(services: SyncServices): Promise<void> {
  return preemptSyncOperations(services.database, async () => {
    try {
      await requestAccountDeletion(services);
      await removeJournal(services);
    } catch (error) {
      await applyAccountError(services, error);
      if (!hasErrorCode(error, 'account_deleted')) throw error;
    }
  });
}
