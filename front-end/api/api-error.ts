import type { components } from './schema';

export type Schemas = components['schemas'];

/** `unreachable` means that the server gave no answer of its own: offline, aborted or a proxy. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unreachable';

/** A failed request. Unlike an axios error, it holds no request body and no token. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds: number | null = null,
    readonly dataDeletedRevision: number | null = null,
  ) {
    super(`request failed with code ${code}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
