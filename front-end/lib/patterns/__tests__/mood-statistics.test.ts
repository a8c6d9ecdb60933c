import { addDays } from '@/lib/day/dates';
import type { Mood } from '@/types/journal';

import { describeMoods, roundMood } from '../mood-statistics';
import { buildWeeklyTrend } from '../weekly-trend';

function buildDaysFromMonday(moods: Mood[]) {
  return moods.map((mood, index) => ({ date: addDays('2027-01-04', index), mood }));
}

it.each([
  [1, 1],
  [3.49, 3],
  [3.5, 4],
  [5, 5],
])('rounds a mean mood of %d to %d', (meanMood, expected) => {
  expect(roundMood(meanMood)).toBe(expected);
});

it('describes a few days one by one', () => {
  expect(describeMoods(buildDaysFromMonday([2, 5]))).toBe(
    'Monday 4 January: Low, Tuesday 5 January: Bright',
  );
});

it('describes more than a week by the count of each mood', () => {
  expect(describeMoods(buildDaysFromMonday([3, 3, 3, 3, 3, 3, 3, 1]))).toBe(
    'Heavy on 1 day, Okay on 7 days',
  );
});

it('averages each Monday-to-Sunday week at its middle check-in', () => {
  expect(buildWeeklyTrend(buildDaysFromMonday([1, 2, 3, 3, 3, 4, 5, 5]))).toEqual([
    { date: '2027-01-07', mood: 3 },
    { date: '2027-01-11', mood: 5 },
  ]);
});
