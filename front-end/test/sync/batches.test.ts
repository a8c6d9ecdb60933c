import { execFileSync } from 'node:child_process';

import { buildDay } from '@/test/setup/build-day';

import { buildHistory, DATE, NEXT_DATE } from './support/journal';
import {
  createDevicePair,
  createEmail,
  createNetworkError,
  createSignedInDevice,
  createSyncDevice,
  listDates,
  syncInOrder,
  type SyncDevice,
} from './support/sync-device';

/** Does to the server what a restart of PostgreSQL does, and affects no other database. */
function terminateDatabaseConnections() {
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///');
  databaseUrl.pathname = '/morrow_sync_test';
  const command = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid != pg_backend_pid()`;
  execFileSync('psql', [databaseUrl.href, '--command', command]);
}

/** Each terminated connection in the server's pools can fail one request. */
async function retrySync(device: SyncDevice, remainingCount = 30): Promise<void> {
  await device.syncJournal().catch((error) => {
    if (remainingCount === 0) throw error;
    return retrySync(device, remainingCount - 1);
  });
}

async function countRestoreStatements(dayCount: number): Promise<number> {
  const email = createEmail();
  await createSignedInDevice(email, { days: buildHistory(dayCount) });
  const device = await createSyncDevice();
  await device.signIn(email);
  const connection = await device.services.database.read(async (connection) => connection);
  const methodNames = ['execAsync', 'runAsync', 'getAllAsync'] as const;
  const spies = methodNames.map((name) => jest.spyOn(connection, name));

  await device.syncJournal();

  return spies.flatMap((spy) => spy.mock.calls).length;
}

it('resumes a restore after the app is killed between pages', async () => {
  const email = createEmail();
  const source = await createSignedInDevice(email, { days: buildHistory(450) });
  const device = await createSyncDevice();
  await device.signIn(email);
  device.network.interceptor = (_route, sendRequest) =>
    device.network.routes.length === 2 ? Promise.reject(createNetworkError()) : sendRequest();
  await expect(device.syncJournal()).rejects.toThrow('unreachable');

  await device.syncJournal();

  expect(await device.listDays()).toEqual(await source.listDays());
  // Three pages, and the request that failed.
  expect(device.network.routes).toHaveLength(4);
});

it('runs as many statements to restore 150 days as to restore 1', async () => {
  expect(await countRestoreStatements(150)).toBe(await countRestoreStatements(1));
});

it('pushes the other days when the server rejects one', async () => {
  const { first, second } = await createDevicePair();
  await first.saveDays(buildDay({ date: DATE, areasToday: [] }), buildDay({ date: NEXT_DATE }));

  await syncInOrder(first, second);

  expect(await listDates(second)).toEqual([NEXT_DATE]);
});

it('keeps a rejected day and sends it once in a cycle', async () => {
  const { first } = await createDevicePair();
  await first.saveDays(buildDay({ date: DATE, areasToday: [] }));
  first.network.routes = [];

  await first.syncJournal();

  expect(first.network.routes).toEqual(['GET /sync', 'POST /sync']);
  expect(await listDates(first)).toEqual([DATE]);
});

it('splits a batch that exceeds the body limit', async () => {
  const { first, second } = await createDevicePair();
  const conflictAnswers = Array.from({ length: 200 }, (_, index) => ({
    field: 'eveningHappened' as const,
    text: `${index}${'🌱'.repeat(990)}`,
  }));
  await first.saveDays(...buildHistory(6).map((day) => ({ ...day, conflictAnswers })));

  await syncInOrder(first, second);

  expect(await second.listDays()).toHaveLength(6);
});

it('delivers every day when the database connections drop during a push', async () => {
  const { first, second } = await createDevicePair();
  await first.saveDays(...buildHistory(250));
  first.network.routes = [];
  first.network.interceptor = (_route, sendRequest) => {
    if (first.network.routes.length === 3) terminateDatabaseConnections();
    return sendRequest();
  };

  await retrySync(first);
  await retrySync(second);

  expect(await second.listDays()).toHaveLength(250);
});
