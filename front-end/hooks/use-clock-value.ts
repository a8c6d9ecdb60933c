import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/types/services';

import { useServices } from './use-services';

const POLL_INTERVAL_MS = 500;

function subscribeToInterval(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns a value computed from the current time, and re-renders only when it changes. */
export function useClockValue<Value extends string | number>(computeValue: (now: Date) => Value) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToInterval, () => computeValue(clock.getNow()));
}
