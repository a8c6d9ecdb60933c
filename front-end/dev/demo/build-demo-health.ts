import { addDays } from '@/lib/day/dates';
import { hashToFraction } from '@/lib/plan/library/variation';
import type { HealthSignal, HealthSnapshot } from '@/types/health';
import type { DateString } from '@/types/journal';

import { getDemoMood } from './get-demo-mood';

interface SignalModel {
  meanAtMood3: number;
  changePerMood: number;
  noiseRange: number;
  missingRate: number;
}

const SIGNAL_MODELS: Record<HealthSignal, SignalModel> = {
  sleepMinutes: { meanAtMood3: 412, changePerMood: 26, noiseRange: 120, missingRate: 0.04 },
  steps: { meanAtMood3: 6800, changePerMood: 1100, noiseRange: 6500, missingRate: 0 },
  mindfulMinutes: { meanAtMood3: 7, changePerMood: 3, noiseRange: 18, missingRate: 0.35 },
  daylightMinutes: { meanAtMood3: 48, changePerMood: 11, noiseRange: 60, missingRate: 0.08 },
};

function buildSignalValue(signal: HealthSignal, date: DateString): number | null {
  const { meanAtMood3, changePerMood, noiseRange, missingRate } = SIGNAL_MODELS[signal];
  if (hashToFraction(`missing ${signal} ${date}`) < missingRate) return null;
  const noise = (hashToFraction(`${signal} ${date}`) - 0.5) * noiseRange;
  // Patterns pairs sleep with the mood of the same date, and other signals with the next date's.
  const moodDate = signal === 'sleepMinutes' ? date : addDays(date, 1);
  return Math.max(0, Math.round(meanAtMood3 + (getDemoMood(moodDate) - 3) * changePerMood + noise));
}

export function buildDemoHealth(date: DateString): HealthSnapshot {
  return {
    date,
    sleepMinutes: buildSignalValue('sleepMinutes', date),
    steps: buildSignalValue('steps', date),
    mindfulMinutes: buildSignalValue('mindfulMinutes', date),
    daylightMinutes: buildSignalValue('daylightMinutes', date),
  };
}
