import { hasErrorCode } from '@/api/api-error';
import { getSyncMetadata, saveSyncMetadata } from '@/db/sync-metadata-repository';

import { applyRemoteDeletion, removeJournal } from './erase-journal';
import { pullRecords } from './pull';
import { pushRecords } from './push';
import type { SyncContext, SyncServices } from './sync-context';
import { enqueueSyncOperation } from './sync-queue';

/** Bounds a cycle while another device writes continuously. */
const MAX_ATTEMPT_COUNT = 5;

export async function isSignedIn({ database }: Pick<SyncServices, 'database'>): Promise<boolean> {
  return (await database.read(getSyncMetadata)).sessionState === 'signed_in';
}

/** Signs the phone out and keeps its journal with its sync state. */
export async function endSession(
  { database, tokenStore }: SyncServices,
  sessionState: 'signed_out' | 'expired',
): Promise<void> {
  await database.transact((connection) => saveSyncMetadata(connection, { sessionState }));
  await tokenStore.deleteItem('sessionToken');
}

/** Applies what `error` says about the account. Resolves to whether the device changed. */
export async function applyAccountError(services: SyncServices, error: unknown): Promise<boolean> {
  if (hasErrorCode(error, 'unauthorized')) {
    await endSession(services, 'expired');
  } else if (hasErrorCode(error, 'account_deleted')) {
    await removeJournal(services);
  } else if (hasErrorCode(error, 'data_deleted') && error.dataDeletedRevision !== null) {
    await applyRemoteDeletion(services, error.dataDeletedRevision);
  } else {
    return false;
  }
  return true;
}

/** Pulls and then calls `write`, and starts again when the server refuses the cursor. */
export async function runCycle(
  context: SyncContext,
  write: (context: SyncContext) => Promise<void>,
): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      await pullRecords(context);
      return await write(context);
    } catch (error) {
      if (await applyAccountError(context.services, error)) context.onChange('erasure');
      const isCursorRefused =
        hasErrorCode(error, 'stale_cursor') || hasErrorCode(error, 'data_deleted');
      if (!isCursorRefused || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Runs one sync cycle if the phone is signed in. On a failure, records stay pending. */
export function syncJournal(
  services: SyncServices,
  onChange: SyncContext['onChange'],
): Promise<void> {
  return enqueueSyncOperation(services.database, async (signal) => {
    if (!(await isSignedIn(services))) return;
    await runCycle({ services, signal, onChange }, pushRecords);
    const lastSyncedAt = services.clock.getNow().toISOString();
    await services.database.transact((connection) =>
      saveSyncMetadata(connection, { lastSyncedAt }),
    );
  });
}
