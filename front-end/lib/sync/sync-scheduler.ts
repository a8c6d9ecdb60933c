import { getRetryDelayMs } from './retry-delay';

export const WRITE_DEBOUNCE_MS = 300;

interface SchedulerOptions {
  runSync(): Promise<void>;
  hasPendingRecords(): Promise<boolean>;
}

/** Decides when cycles run: it merges overlapping requests and retries failures with backoff. */
export function createSyncScheduler({ runSync, hasPendingRecords }: SchedulerOptions) {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;

  async function runRequestedCycles() {
    isRunning = true;
    while (isRequested && !isStopped) {
      isRequested = false;
      failureCount = await runSync().then(
        () => 0,
        () => failureCount + 1,
      );
    }
    isRunning = false;
    if (failureCount > 0 && !isStopped) {
      retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    }
  }

  function requestSync() {
    clearTimeout(retryTimer);
    isRequested = true;
    if (!isRunning) void runRequestedCycles();
  }

  // Drafts and device settings are writes too, and they need no request.
  function requestSyncIfPending() {
    hasPendingRecords().then((isPending) => isPending && requestSync(), requestSync);
  }

  return {
    requestSync,
    handleLocalWrite() {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(requestSyncIfPending, WRITE_DEBOUNCE_MS);
    },
    /** Starts no further cycle. A running cycle finishes. */
    stopScheduling() {
      isStopped = true;
      clearTimeout(retryTimer);
      clearTimeout(debounceTimer);
    },
  };
}
