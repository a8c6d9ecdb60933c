import type { AuthenticationResult } from '@/types/services';

/** It is tracked at all times, and has an effect only while `appLockEnabled` is set. */
export interface LockState {
  isLocked: boolean;
  /** `due` opens the system prompt as soon as the app is active. */
  prompt: 'due' | 'open' | 'closed';
}

export type LockEvent =
  | { type: 'backgrounded' }
  | { type: 'prompt_opened' }
  | { type: 'prompt_closed'; result: AuthenticationResult };

export const INITIAL_LOCK_STATE: LockState = { isLocked: true, prompt: 'due' };

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'backgrounded':
      // Android's passcode prompt itself backgrounds the app, which must not queue another prompt.
      return { isLocked: true, prompt: state.prompt === 'open' ? 'open' : 'due' };
    case 'prompt_opened':
      return { ...state, prompt: 'open' };
    case 'prompt_closed':
      // `unavailable` unlocks too: without a passcode, the owner could never authenticate.
      return { isLocked: state.isLocked && event.result === 'cancelled', prompt: 'closed' };
  }
}
