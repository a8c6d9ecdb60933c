import { addDays } from '@/lib/day/dates';
import { HEALTH_SIGNALS, type HealthSignal, type HealthSnapshot } from '@/types/health';
import type { DateRange, Mood } from '@/types/journal';

import { getMeanMood, roundMood, type DayMood } from './mood-statistics';

export const MIN_GROUP_DAY_COUNT = 5;
/** A smaller difference between the mean moods of the two groups is reported as none. */
const MIN_MOOD_DIFFERENCE = 0.3;

const THRESHOLD_INCREMENTS: Record<HealthSignal, number> = {
  sleepMinutes: 30,
  steps: 500,
  mindfulMinutes: 5,
  daylightMinutes: 10,
};

export interface ComparisonGroup {
  dayCount: number;
  typicalMood: Mood;
}

export interface HealthComparison {
  signal: HealthSignal;
  threshold: number;
  /** The mornings that followed a value of at least `threshold`. */
  upper: ComparisonGroup;
  lower: ComparisonGroup;
  brighterGroup: 'upper' | 'lower' | null;
}

interface Observation extends DayMood {
  value: number;
}

/** Returns the dates whose health values can precede a morning of `range`. */
export function getHealthRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addDays(startDate, -1), endDate };
}

/**
 * Pairs each morning with the value that precedes it. Sleep is dated by its end, so it has the
 * morning's date. The other signals accumulate after the morning, so they have the previous date.
 */
function listObservations(
  signal: HealthSignal,
  days: DayMood[],
  snapshots: HealthSnapshot[],
): Observation[] {
  const valuesByDate = new Map(snapshots.map((snapshot) => [snapshot.date, snapshot[signal]]));
  return days.flatMap(({ date, mood }) => {
    const value = valuesByDate.get(signal === 'sleepMinutes' ? date : addDays(date, -1)) ?? null;
    return value === null ? [] : [{ date, mood, value }];
  });
}

/** Splits at the round value nearest the user's own median: a fixed one would read as a target. */
function findBalancedSplit(observations: Observation[], increment: number) {
  const thresholds = new Set(observations.map(({ value }) => value - (value % increment)));
  const splits = [...thresholds].map((threshold) => {
    const upperDays = observations.filter(({ value }) => value >= threshold);
    const lowerDays = observations.filter(({ value }) => value < threshold);
    const minDayCount = Math.min(upperDays.length, lowerDays.length);
    return { threshold, upperDays, lowerDays, minDayCount };
  });
  return splits.sort((first, second) => second.minDayCount - first.minDayCount)[0];
}

function compareSignal(signal: HealthSignal, observations: Observation[]): HealthComparison | null {
  const split = findBalancedSplit(observations, THRESHOLD_INCREMENTS[signal]);
  if (!split || split.minDayCount < MIN_GROUP_DAY_COUNT) return null;

  const difference = getMeanMood(split.upperDays) - getMeanMood(split.lowerDays);
  const isSimilar = Math.abs(difference) < MIN_MOOD_DIFFERENCE;

  function buildGroup(groupDays: DayMood[]): ComparisonGroup {
    // Similar groups share a mean, or 3.4 and 3.5 would round to two different moods.
    const meanMood = getMeanMood(isSimilar ? observations : groupDays);
    return { dayCount: groupDays.length, typicalMood: roundMood(meanMood) };
  }

  const brighterGroup = difference > 0 ? 'upper' : 'lower';
  return {
    signal,
    threshold: split.threshold,
    upper: buildGroup(split.upperDays),
    lower: buildGroup(split.lowerDays),
    brighterGroup: isSimilar ? null : brighterGroup,
  };
}

/** Returns a comparison for each signal that has `MIN_GROUP_DAY_COUNT` days in both groups. */
export function listHealthComparisons(
  days: DayMood[],
  snapshots: HealthSnapshot[],
): HealthComparison[] {
  return HEALTH_SIGNALS.flatMap(
    (signal) => compareSignal(signal, listObservations(signal, days, snapshots)) ?? [],
  );
}
