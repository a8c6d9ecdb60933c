import { useCalendars } from 'expo-localization';

import { formatTime } from '@/lib/day/wall-clock';
import type { TimeString } from '@/types/journal';

/** Formats times by the phone's 12/24-hour setting. */
export function useTimeFormat() {
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
  return { uses24HourClock, formatTime: (time: TimeString) => formatTime(time, uses24HourClock) };
}
