import type { DateString } from './journal';

export const HEALTH_SIGNALS = [
  'sleepMinutes',
  'steps',
  'mindfulMinutes',
  'daylightMinutes',
] as const;
export type HealthSignal = (typeof HEALTH_SIGNALS)[number];

/** A value is null when it is missing or access is denied. Zero is a recorded value. */
export interface HealthSnapshot extends Record<HealthSignal, number | null> {
  date: DateString;
}
