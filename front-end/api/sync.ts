import type { Services } from '@/types/services';

import type { Schemas } from './api-error';
import { sendRequest, type ApiClient } from './send-request';

export const MAX_BATCH_RECORD_COUNT = 100;

/** The close codes for `unauthorized` and `account_deleted`. */
const SESSION_END_CLOSE_CODES = [4401, 4410];

export function requestPage(client: ApiClient, since: number, signal: AbortSignal) {
  return sendRequest<Schemas['PullResponse']>(client, {
    method: 'GET',
    url: '/sync',
    params: { since },
    signal,
  });
}

export function sendBatch(client: ApiClient, data: Schemas['PushRequest'], signal: AbortSignal) {
  return sendRequest<Schemas['PushResponse']>(client, {
    method: 'POST',
    url: '/sync',
    data,
    signal,
  });
}

interface LiveSocketHandlers {
  onRevision(revision: number): void;
  onClose(hasSessionEnded: boolean): void;
}

export function openLiveSocket(
  { openWebSocket }: Pick<Services, 'openWebSocket'>,
  authMessage: Schemas['LiveAuthMessage'],
  { onRevision, onClose }: LiveSocketHandlers,
): WebSocket {
  const socket = openWebSocket('/sync/live');
  socket.addEventListener('open', () => socket.send(JSON.stringify(authMessage)));
  socket.addEventListener('message', ({ data }) => {
    const message: Schemas['LiveRevisionMessage'] = JSON.parse(data);
    onRevision(message.revision);
  });
  socket.addEventListener('close', ({ code }) => onClose(SESSION_END_CLOSE_CODES.includes(code)));
  return socket;
}
