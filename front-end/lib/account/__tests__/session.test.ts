import { readSettings } from '@/lib/profile/read-settings';
import { syncJournal } from '@/lib/sync/sync-cycle';
import { createTestDevice } from '@/test/setup/create-test-device';

import { signOut, startSession } from '../session';

it('cancels a cycle that is waiting for the server on sign-out', async () => {
  const { services, server } = await createTestDevice({ isSignedIn: true });
  const requestArrival = new Promise<void>((resolve) =>
    server.setHandler('GET /sync', () => new Promise(() => resolve())),
  );
  const cycle = syncJournal(services, jest.fn()).catch((error) => error.code);
  await requestArrival;

  await signOut(services, 'keep');

  expect(await cycle).toBe('unreachable');
});

it('signs out while offline', async () => {
  const { services } = await createTestDevice({ isSignedIn: true, fakes: { isOffline: true } });

  await signOut(services, 'keep');

  expect(await services.tokenStore.getItem('sessionToken')).toBeNull();
});

it('does not carry consent to the model over to a different account', async () => {
  const { services } = await createTestDevice({
    isSignedIn: true,
    profile: { modelConsent: true },
  });
  await signOut(services, 'keep');

  const session = { accountId: 'other-account', token: 'other-token' };
  await startSession(services, { session, journalChoice: 'keep' });

  expect((await services.database.read(readSettings)).profile?.modelConsent).toBeNull();
});
