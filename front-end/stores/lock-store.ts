import { create } from 'zustand';

import { INITIAL_LOCK_STATE, reduceLockState, type LockEvent } from '@/lib/lock/lock-state';
import type { AuthenticationResult, DeviceAuthenticator } from '@/types/services';

export const useLockStore = create(() => INITIAL_LOCK_STATE);

export function dispatchLockEvent(event: LockEvent): void {
  useLockStore.setState((state) => reduceLockState(state, event));
}

export function resetLockState(): void {
  useLockStore.setState(INITIAL_LOCK_STATE);
}

/** Opens the system prompt. An error, or a call while a prompt is open, gives `cancelled`. */
export async function authenticateOwner(
  authenticator: DeviceAuthenticator,
  promptMessage: string,
): Promise<AuthenticationResult> {
  if (useLockStore.getState().prompt === 'open') return 'cancelled';
  dispatchLockEvent({ type: 'prompt_opened' });
  const result = await authenticator.authenticate(promptMessage).catch(() => 'cancelled' as const);
  dispatchLockEvent({ type: 'prompt_closed', result });
  return result;
}
