import { isAxiosError, type AxiosRequestConfig } from 'axios';

import type { Services } from '@/types/services';

import { ApiError, type Schemas } from './api-error';
import type { paths } from './schema';

export type ApiClient = Pick<Services, 'httpClient' | 'tokenStore'>;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'data' | 'params' | 'signal' | 'timeout'
> {
  url: keyof paths;
}

/** Sends the request with the session token, if there is one. It rejects with an `ApiError`. */
export async function sendRequest<Response>(
  { httpClient, tokenStore }: ApiClient,
  request: ApiRequest,
): Promise<Response> {
  const token = await tokenStore.getItem('sessionToken');
  const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
  try {
    return (await httpClient.request<Response>({ ...request, headers })).data;
  } catch (error) {
    throw toApiError(error);
  }
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)
    ? error.response
    : undefined;
  const retryAfterSeconds = Number(response?.headers['retry-after']) || null;
  return new ApiError(
    response?.data?.code ?? 'unreachable',
    retryAfterSeconds,
    response?.data?.dataDeletedRevision,
  );
}
