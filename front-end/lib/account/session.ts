import type { Schemas } from '@/api/api-error';
import { revokeSession } from '@/api/auth';
import { countDays } from '@/db/day-reads';
import { deleteEntries } from '@/db/erasure';
import { findProfile, writeProfile } from '@/db/profile-repository';
import { getSyncMetadata, saveSyncMetadata } from '@/db/sync-metadata-repository';
import { markLocalRecordsPending, resetSyncState } from '@/db/sync-writes';
import { eraseData, removeJournal } from '@/lib/sync/erase-journal';
import type { SyncServices } from '@/lib/sync/sync-context';
import { endSession, isSignedIn } from '@/lib/sync/sync-cycle';
import { enqueueSyncOperation, preemptSyncOperations } from '@/lib/sync/sync-queue';
import type { SqlConnection } from '@/types/database';

export type Session = Schemas['SessionResponse'];

/** What happens to the days on this phone. */
export type JournalChoice = 'keep' | 'remove';

/** Resolves to whether this phone has days that belong to an account other than `accountId`. */
export async function hasDaysOfOtherAccount(
  connection: SqlConnection,
  accountId: string,
): Promise<boolean> {
  const { accountId: storedId } = await getSyncMetadata(connection);
  return storedId !== null && storedId !== accountId && (await countDays(connection)) > 0;
}

async function linkJournal(connection: SqlConnection, accountId: string): Promise<void> {
  const { accountId: previousId } = await getSyncMetadata(connection);
  await saveSyncMetadata(connection, { accountId, sessionState: 'signed_in' });
  if (accountId === previousId) return markLocalRecordsPending(connection);

  await resetSyncState(connection);
  await saveSyncMetadata(connection, { since: 0, lastSyncedAt: null });
  // Consent to the model was given for the previous account.
  const profile = await findProfile(connection);
  if (profile && previousId) await writeProfile(connection, { ...profile, modelConsent: null });
}

/** Stores the session. The same account resumes its sync state; any other starts at `since = 0`. */
export function startSession(
  services: SyncServices,
  { session, journalChoice }: { session: Session; journalChoice: JournalChoice },
): Promise<void> {
  const { database, tokenStore } = services;
  return preemptSyncOperations(database, async () => {
    const { accountId: previousId } = await database.read(getSyncMetadata);
    // With an earlier `deviceId`, the server would overwrite that id's records without merging.
    if (session.accountId !== previousId) await tokenStore.deleteItem('deviceId');
    await tokenStore.setItem('sessionToken', session.token);

    if (journalChoice === 'keep') {
      return database.transact((connection) => linkJournal(connection, session.accountId));
    }
    return eraseData(services, async (connection) => {
      await deleteEntries(connection);
      await linkJournal(connection, session.accountId);
    });
  });
}

export function signOut(services: SyncServices, journalChoice: JournalChoice): Promise<void> {
  return preemptSyncOperations(services.database, async () => {
    // Signing out must work offline. A session that is not revoked expires on the server.
    await revokeSession(services).catch(() => undefined);
    await (journalChoice === 'keep' ? endSession(services, 'signed_out') : removeJournal(services));
  });
}

/** iOS keeps secure storage across a reinstall, so a token can outlive the database. */
export function deleteOrphanedToken(services: SyncServices): Promise<void> {
  return enqueueSyncOperation(services.database, async () => {
    if (!(await isSignedIn(services))) await services.tokenStore.deleteItem('sessionToken');
  });
}
