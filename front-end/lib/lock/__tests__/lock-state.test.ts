import type { AuthenticationResult } from '@/types/services';

import { reduceLockState, type LockEvent, type LockState } from '../lock-state';

const UNLOCKED: LockState = { isLocked: false, prompt: 'closed' };
const BACKGROUNDED: LockEvent = { type: 'backgrounded' };
const PROMPT_OPENED: LockEvent = { type: 'prompt_opened' };

function buildPromptClosed(result: AuthenticationResult): LockEvent {
  return { type: 'prompt_closed', result };
}

function applyEvents(...events: LockEvent[]): LockState {
  return events.reduce(reduceLockState, UNLOCKED);
}

it('locks and queues a prompt in the background', () => {
  expect(applyEvents(BACKGROUNDED)).toEqual({ isLocked: true, prompt: 'due' });
});

it.each(['success', 'unavailable'] as const)('unlocks when the result is %s', (result) => {
  expect(applyEvents(BACKGROUNDED, PROMPT_OPENED, buildPromptClosed(result))).toEqual(UNLOCKED);
});

it('stays unlocked when a prompt from Settings is cancelled', () => {
  expect(applyEvents(PROMPT_OPENED, buildPromptClosed('cancelled'))).toEqual(UNLOCKED);
});

it('locks without queuing a prompt when the app is left during one', () => {
  const state = applyEvents(PROMPT_OPENED, BACKGROUNDED, buildPromptClosed('cancelled'));

  expect(state).toEqual({ isLocked: true, prompt: 'closed' });
});
