import type { Schemas } from './api-error';
import { sendRequest, type ApiClient } from './send-request';

export function requestDataDeletion(client: ApiClient, since: number) {
  return sendRequest<Schemas['DeleteDataResponse']>(client, {
    method: 'DELETE',
    url: '/data',
    params: { since },
  });
}

export function requestAccountDeletion(client: ApiClient) {
  return sendRequest<void>(client, { method: 'DELETE', url: '/account' });
}
