import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getJournalTime, type JournalTime } from '@/lib/day/journal-date';
import type { DateString } from '@/types/journal';
import type { Clock, Unsubscribe } from '@/types/services';

const useTimeStore = create<{ time: JournalTime | null }>(() => ({ time: null }));

/** Keeps the store equal to `clock`, so that all screens cross a boundary in one update. */
export function followClock(clock: Clock): Unsubscribe {
  function refreshTime() {
    const time = getJournalTime(clock);
    if (!shallow(time, useTimeStore.getState().time)) useTimeStore.setState({ time });
  }
  refreshTime();
  return clock.addTickListener(refreshTime);
}

function requireTime({ time }: { time: JournalTime | null }): JournalTime {
  if (!time) throw new Error('followClock must be called before the time is read');
  return time;
}

/** Re-renders on each hour and on a change of time zone. */
export function useJournalTime(): JournalTime {
  return useTimeStore(requireTime);
}

export function useJournalDate(): DateString {
  return useTimeStore((state) => requireTime(state).journalDate);
}
