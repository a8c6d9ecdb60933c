import fc from 'fast-check';

import { ANSWER_FIELDS } from '@/types/journal';

import { DATE, DAY_MS, NEXT_DATE } from './journal';

export const DEVICE_COUNT = 3;
export const MAX_ACTION_COUNT = 40;

/** Skew under a minute is not corrected, and larger skew is. */
const CLOCK_SKEWS_MS = [0, 20_000, -20_000, 3_600_000, -3_600_000, 365 * DAY_MS, -365 * DAY_MS];

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const write = fc.record({
  type: fc.constantFrom('edit', 'edit', 'edit', 'close', 'complete', 'delete', 'recap'),
  deviceIndex,
  date: fc.constantFrom(DATE, DATE, NEXT_DATE),
  field: fc.constantFrom(...ANSWER_FIELDS),
});

const sync = fc.record({
  type: fc.constant('sync' as const),
  deviceIndex,
  fault: fc.constantFrom('none', 'none', 'none', 'lostRequest', 'lostResponse', 'concurrentPush'),
  /** The index, within the cycle, of the request that has the fault. */
  requestIndex: fc.constantFrom(0, 1, 1, 1, 2),
  /** Happens while that request is in flight. */
  concurrentWrite: fc.option(write, { freq: 2 }),
});

const connectivity = fc.record({
  type: fc.constantFrom('disconnect', 'reconnect', 'reconnect'),
  deviceIndex,
});

export const scheduleArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(...CLOCK_SKEWS_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  actions: fc.array(
    fc.oneof(
      { arbitrary: write, weight: 5 },
      { arbitrary: sync, weight: 5 },
      { arbitrary: connectivity, weight: 1 },
    ),
    { maxLength: MAX_ACTION_COUNT, size: 'max' },
  ),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type WriteAction = Generated<typeof write>;
export type SyncAction = Generated<typeof sync>;
export type Schedule = Generated<typeof scheduleArbitrary>;
