import { createSyncScheduler, WRITE_DEBOUNCE_MS } from '../sync-scheduler';

const MINUTE_MS = 60_000;

function createScheduler({ isPending = true } = {}) {
  const runSync = jest.fn(async () => undefined);
  const scheduler = createSyncScheduler({ runSync, hasPendingRecords: async () => isPending });
  return { runSync, ...scheduler };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs one cycle for a burst of writes', async () => {
  const { runSync, handleLocalWrite } = createScheduler();

  for (let index = 0; index < 5; index += 1) handleLocalWrite();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('runs no cycle for a write that leaves no record pending', async () => {
  const { runSync, handleLocalWrite } = createScheduler({ isPending: false });

  handleLocalWrite();
  await jest.advanceTimersByTimeAsync(WRITE_DEBOUNCE_MS);

  expect(runSync).not.toHaveBeenCalled();
});

it('merges the requests made during a cycle into one more cycle', async () => {
  const { runSync, requestSync } = createScheduler();

  for (let index = 0; index < 5; index += 1) requestSync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('retries a failed cycle until one succeeds', async () => {
  const { runSync, requestSync } = createScheduler();
  runSync.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());

  requestSync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runSync).toHaveBeenCalledTimes(3);
});

it('backs off while cycles keep failing', async () => {
  const { runSync, requestSync } = createScheduler();
  runSync.mockRejectedValue(new Error());

  requestSync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runSync.mock.calls.length).toBeLessThanOrEqual(6);
});

it('does not retry a cycle that fails after scheduling has stopped', async () => {
  const { runSync, requestSync, stopScheduling } = createScheduler();
  runSync.mockRejectedValue(new Error());

  requestSync();
  stopScheduling();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runSync).toHaveBeenCalledTimes(1);
});
