import { addDays } from '@/lib/day/dates';
import type { HealthSignal } from '@/types/health';
import type { Mood } from '@/types/journal';

import { describeComparison } from '../describe-comparison';
import { listHealthComparisons } from '../health-comparison';

type Sample = { value: number | null; mood: Mood };

const EMPTY_VALUES = {
  sleepMinutes: null,
  steps: null,
  mindfulMinutes: null,
  daylightMinutes: null,
};

function repeatSample(count: number, value: number | null, mood: Mood): Sample[] {
  return Array(count).fill({ value, mood });
}

/** Mornings are two days apart, so a value on the wrong date pairs with none of them. */
function compareSamples(signal: HealthSignal, samples: Sample[], valueOffsetDays = 0) {
  const days = samples.map(({ mood }, index) => ({ date: addDays('2027-01-01', index * 2), mood }));
  const snapshots = samples.map(({ value }, index) => ({
    ...EMPTY_VALUES,
    date: addDays(days[index].date, valueOffsetDays),
    [signal]: value,
  }));
  return listHealthComparisons(days, snapshots);
}

const SPLIT_SAMPLES = [...repeatSample(5, 460, 4), ...repeatSample(5, 0, 2)];

it('compares five days on each side, counting zero as a value', () => {
  expect(compareSamples('sleepMinutes', SPLIT_SAMPLES)).toEqual([
    {
      signal: 'sleepMinutes',
      threshold: 450,
      upper: { dayCount: 5, typicalMood: 4 },
      lower: { dayCount: 5, typicalMood: 2 },
      brighterGroup: 'upper',
    },
  ]);
});

it('gives no comparison with four days on one side', () => {
  expect(
    compareSamples('sleepMinutes', [...repeatSample(20, 460, 4), ...repeatSample(4, 300, 2)]),
  ).toEqual([]);
});

it('does not count a missing value as a low one', () => {
  expect(
    compareSamples('sleepMinutes', [...repeatSample(5, 460, 4), ...repeatSample(5, null, 2)]),
  ).toEqual([]);
});

it('does not pair a morning with the sleep of the night before last', () => {
  expect(compareSamples('sleepMinutes', SPLIT_SAMPLES, -1)).toEqual([]);
});

describe.each(['steps', 'mindfulMinutes', 'daylightMinutes'] as const)('%s', (signal) => {
  const samples = [...repeatSample(5, 600, 4), ...repeatSample(5, 0, 2)];

  it('pairs a morning with the value of the previous date', () => {
    expect(compareSamples(signal, samples, -1)).toMatchObject([{ signal }]);
  });

  it('does not pair a morning with the value of its own date', () => {
    expect(compareSamples(signal, samples)).toEqual([]);
  });
});

it('splits at the round value that balances the groups', () => {
  const samples = [1100, 1600, 2100, 2600].flatMap((steps) => repeatSample(5, steps, 3));

  expect(compareSamples('steps', samples, -1)).toMatchObject([
    { threshold: 2000, upper: { dayCount: 10 }, lower: { dayCount: 10 } },
  ]);
});

it('shows one mood for similar groups whose means round differently', () => {
  const upperSamples = [...repeatSample(3, 460, 4), ...repeatSample(2, 460, 3)];
  const lowerSamples = [...repeatSample(2, 300, 4), ...repeatSample(4, 300, 3)];

  expect(compareSamples('sleepMinutes', [...upperSamples, ...lowerSamples])).toMatchObject([
    { brighterGroup: null, upper: { typicalMood: 3 }, lower: { typicalMood: 3 } },
  ]);
});

it.each([
  [[4, 4, 4, 4, 4], 'brighter after longer sleep'],
  [[4, 4, 3, 3, 3], 'a little brighter after longer sleep'],
  [[4, 3, 3, 3, 3], 'much the same after longer and shorter sleep'],
  [[2, 2, 2, 2, 2], 'brighter after shorter sleep'],
])('describes moods %j after long nights, beside mood 3, as “%s”', (moods, expected) => {
  const upperSamples = moods.map((mood) => ({ value: 460, mood: mood as Mood }));

  const [comparison] = compareSamples('sleepMinutes', [
    ...upperSamples,
    ...repeatSample(5, 300, 3),
  ]);

  expect(describeComparison(comparison)).toBe(`Your mornings were ${expected}.`);
});
