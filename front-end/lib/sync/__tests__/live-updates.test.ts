import { saveSyncMetadata } from '@/db/sync-metadata-repository';
import { createTestDevice } from '@/test/setup/create-test-device';

import { subscribeToLiveUpdates } from '../live-updates';

const SINCE = 100;
const MAX_FIRST_RETRY_DELAY_MS = 2000;

async function subscribeDevice() {
  const { services } = await createTestDevice({ isSignedIn: true });
  await services.database.transact((connection) => saveSyncMetadata(connection, { since: SINCE }));
  const requestSync = jest.fn();
  const unsubscribe = subscribeToLiveUpdates(services, requestSync);
  await jest.advanceTimersByTimeAsync(0);
  const socket = services.openWebSocket.mock.results[0].value;

  async function emitEvent(type: string, fields = {}) {
    socket.dispatchEvent(Object.assign(new Event(type), fields));
    await jest.advanceTimersByTimeAsync(0);
  }
  return { openWebSocket: services.openWebSocket, socket, requestSync, unsubscribe, emitEvent };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token as the first message and not in the URL', async () => {
  const { openWebSocket, socket, emitEvent } = await subscribeDevice();

  await emitEvent('open');

  expect(openWebSocket).toHaveBeenCalledWith('/sync/live');
  expect(socket.send).toHaveBeenCalledWith('{"token":"test-token"}');
});

it.each([
  [1, SINCE + 1],
  [0, SINCE],
])('requests %i cycles for revision %i', async (expectedCount, revision) => {
  const { requestSync, emitEvent } = await subscribeDevice();

  await emitEvent('message', { data: JSON.stringify({ revision }) });

  expect(requestSync).toHaveBeenCalledTimes(expectedCount);
});

it('requests a cycle when the socket closes for a deleted account', async () => {
  const { requestSync, emitEvent } = await subscribeDevice();

  await emitEvent('close', { code: 4410 });

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('reconnects after the connection drops', async () => {
  const { openWebSocket, emitEvent } = await subscribeDevice();

  await emitEvent('close', { code: 1006 });
  await jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS);

  expect(openWebSocket).toHaveBeenCalledTimes(2);
});

it('does not reconnect after unsubscribing', async () => {
  const { openWebSocket, unsubscribe, emitEvent } = await subscribeDevice();

  unsubscribe();
  await emitEvent('close', { code: 1000 });
  await jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS);

  expect(openWebSocket).toHaveBeenCalledTimes(1);
});
