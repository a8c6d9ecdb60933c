import { parseDate } from '@/lib/day/dates';
import { getCyclicItem, getEpochDay, hashToFraction } from '@/lib/plan/library/variation';
import { MOODS, type DateString, type Mood } from '@/types/journal';

const MEAN_MOOD = 3.3;
/** Indexed from Sunday. */
const WEEKDAY_OFFSETS = [0.3, -0.6, -0.3, -0.1, 0, 0.3, 0.6];
const CYCLES = [
  { periodDays: 23, amplitude: 0.5 },
  { periodDays: 149, amplitude: 0.3 },
];
const NOISE_RANGE = 2.6;

/** Depends only on `date`, so that the demo history and the demo health data agree. */
export function getDemoMood(date: DateString): Mood {
  const epochDay = getEpochDay(date);
  const cycleOffset = CYCLES.reduce(
    (sum, { periodDays, amplitude }) =>
      sum + amplitude * Math.sin((2 * Math.PI * epochDay) / periodDays),
    0,
  );
  const weekdayOffset = getCyclicItem(WEEKDAY_OFFSETS, parseDate(date).day());
  const noise = (hashToFraction(`mood ${date}`) - 0.5) * NOISE_RANGE;
  const roundedMood = Math.round(MEAN_MOOD + cycleOffset + weekdayOffset + noise);
  return MOODS.find((mood) => mood >= roundedMood) ?? 5;
}
