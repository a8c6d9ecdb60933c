import { useCalendars } from 'expo-localization';

const MONDAY_INDEX = 1;

/** Returns the phone's first weekday as 0..6, where 0 is Sunday. */
export function useFirstWeekdayIndex(): number {
  const [{ firstWeekday }] = useCalendars();
  // expo-localization numbers the weekdays from 1.
  return firstWeekday ? firstWeekday - 1 : MONDAY_INDEX;
}
