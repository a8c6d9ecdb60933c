import type { Database } from '@/types/database';

interface SyncQueue {
  tail: Promise<unknown>;
  controller: AbortController;
}

const queuesByDatabase = new WeakMap<Database, SyncQueue>();

function getQueue(database: Database): SyncQueue {
  const queue = queuesByDatabase.get(database) ?? {
    tail: Promise.resolve(),
    controller: new AbortController(),
  };
  queuesByDatabase.set(database, queue);
  return queue;
}

/** Runs cycles and session changes one at a time, so that no response reaches another session. */
export function enqueueSyncOperation<Result>(
  database: Database,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const queue = getQueue(database);
  const { signal } = queue.controller;
  const result = queue.tail.then(() => operation(signal));
  queue.tail = result.catch(() => undefined);
  return result;
}

/** Aborts the requests of running and queued cycles, then runs `operation`. */
export function preemptSyncOperations<Result>(
  database: Database,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const queue = getQueue(database);
  queue.controller.abort();
  queue.controller = new AbortController();
  return enqueueSyncOperation(database, operation);
}
