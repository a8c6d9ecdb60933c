import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { Clock, Unsubscribe } from '@/types/services';

const MILLISECONDS_PER_MINUTE = 60_000;

function addTickListener(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    timer = setTimeout(emitTick, delayMs);
  }

  function emitTick(): void {
    clearTimeout(timer);
    // Scheduling first lets `listener` unsubscribe or throw without leaving a wrong timer.
    scheduleTick();
    listener();
  }

  scheduleTick();
  // Timers are suspended in the background, and the user may have changed the time or the zone.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') emitTick();
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  // Hermes caches the zone that `Intl` reports, so that value is stale after travel.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  addTickListener,
};
