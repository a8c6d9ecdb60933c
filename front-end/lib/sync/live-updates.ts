import { openLiveSocket } from '@/api/sync';
import { getSyncMetadata } from '@/db/sync-metadata-repository';
import type { Services, Unsubscribe } from '@/types/services';

import { getRetryDelayMs } from './retry-delay';
import { enqueueSyncOperation } from './sync-queue';

export type LiveServices = Pick<Services, 'database' | 'tokenStore' | 'openWebSocket'>;

/** Keeps the live socket open, and calls `requestSync` when the server has something new. */
export function subscribeToLiveUpdates(
  services: LiveServices,
  requestSync: () => void,
): Unsubscribe {
  const { database, tokenStore } = services;
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;

  function handleRevision(revision: number) {
    failureCount = 0;
    // The revision of this device's own push can arrive before the response to that push.
    enqueueSyncOperation(database, () => database.read(getSyncMetadata)).then(({ since }) => {
      if (revision > since) requestSync();
    }, requestSync);
  }

  function scheduleReconnection() {
    if (!isSubscribed) return;
    failureCount += 1;
    reconnectTimer = setTimeout(connectSocket, getRetryDelayMs(failureCount));
  }

  function handleClose(hasSessionEnded: boolean) {
    // The cycle gets the same refusal over HTTP, and applies it.
    if (hasSessionEnded) requestSync();
    scheduleReconnection();
  }

  function connectSocket() {
    tokenStore
      .getItem('sessionToken')
      .then((token) => {
        if (!isSubscribed || token === null) return;
        const handlers = { onRevision: handleRevision, onClose: handleClose };
        socket = openLiveSocket(services, { token }, handlers);
      })
      .catch(scheduleReconnection);
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
