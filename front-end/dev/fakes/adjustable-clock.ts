import type { Clock } from '@/types/services';

import type { FakeSettingsStore } from './fake-settings';

// The offset moves the minute boundaries, so the clock polls instead of aligning to them.
const TICK_INTERVAL_MS = 1000;

/** A running clock that is shifted by `clockOffsetMs`. */
export function createAdjustableClock(
  settings: FakeSettingsStore,
  getDeviceTimeZone: () => string,
): Clock {
  return {
    getNow: () => new Date(Date.now() + settings.getState().clockOffsetMs),
    getTimeZone: () => settings.getState().timeZone ?? getDeviceTimeZone(),
    addTickListener(listener) {
      const intervalId = setInterval(listener, TICK_INTERVAL_MS);
      const unsubscribe = settings.subscribe(() => listener());
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
  };
}

export function setClock(settings: FakeSettingsStore, instant: Date): void {
  settings.setState({ clockOffsetMs: instant.getTime() - Date.now() });
}
