import type { ZodMiniType } from 'zod/mini';

import { hasErrorCode } from '@/api/api-error';

/** Ends half a second early, so that the fallback is on screen within 20 s. */
export const MODEL_DEADLINE_MS = 19_500;

const MAX_ATTEMPT_COUNT = 2;

export interface ModelCall<Output> {
  sendRequest(signal: AbortSignal): Promise<unknown>;
  outputSchema: ZodMiniType<Output>;
  /** Ends the call before the deadline. */
  signal?: AbortSignal;
}

/**
 * Resolves to valid output, or to null on any failure.
 * Only invalid output is retried, once, and one deadline covers both attempts.
 */
export async function callModel<Output>({
  sendRequest,
  outputSchema,
  signal,
}: ModelCall<Output>): Promise<Output | null> {
  if (signal?.aborted) return null;
  const controller = new AbortController();
  const abortCall = () => controller.abort();
  const deadlineTimer = setTimeout(abortCall, MODEL_DEADLINE_MS);
  signal?.addEventListener('abort', abortCall);

  try {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      try {
        const result = outputSchema.safeParse(await sendRequest(controller.signal));
        if (result.success) return result.data;
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_model_output')) return null;
      }
    }
    return null;
  } finally {
    clearTimeout(deadlineTimer);
  }
}
