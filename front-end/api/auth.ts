import type { Schemas } from './api-error';
import { sendRequest, type ApiClient } from './send-request';

/** Signing out waits for the revocation, so it gets far less time than other requests. */
const REVOCATION_TIMEOUT_MS = 3000;

export function requestCode(client: ApiClient, data: Schemas['CodeRequest']) {
  return sendRequest<void>(client, { method: 'POST', url: '/auth/request', data });
}

export function verifyCode(client: ApiClient, data: Schemas['VerifyRequest']) {
  return sendRequest<Schemas['SessionResponse']>(client, {
    method: 'POST',
    url: '/auth/verify',
    data,
  });
}

export function revokeSession(client: ApiClient) {
  return sendRequest<void>(client, {
    method: 'POST',
    url: '/auth/sign-out',
    timeout: REVOCATION_TIMEOUT_MS,
  });
}
