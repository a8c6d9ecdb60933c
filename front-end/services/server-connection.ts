import { create as createAxiosInstance } from 'axios';

import type { Services } from '@/types/services';

const REQUEST_TIMEOUT_MS = 20_000;

/** `baseUrl` may have a path prefix and a trailing slash. */
export function createServerConnection(
  baseUrl: string,
): Pick<Services, 'httpClient' | 'openWebSocket'> {
  const httpClient = createAxiosInstance({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    httpClient,
    openWebSocket: (path) => new WebSocket(httpClient.getUri({ url: path }).replace(/^http/, 'ws')),
  };
}
