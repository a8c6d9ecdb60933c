import { z } from 'zod';

import { addDays, listDates } from '@/lib/day/dates';

import { buildDemoHealth } from '../build-demo-health';
import { buildDemoHistory } from '../build-demo-history';
import { getDemoMood } from '../get-demo-mood';

const END_DATE = '2027-01-18';

describe('a six-week demo history', () => {
  const days = buildDemoHistory({ endDate: END_DATE, dayCount: 42 });

  it('skips four dates', () => {
    expect(days).toHaveLength(38);
  });

  it('ends with a closed day on endDate', () => {
    expect(days.at(-1)).toMatchObject({ date: END_DATE, state: 'closed' });
  });

  it('has unclosed days', () => {
    expect(days.map((day) => day.state)).toContain('morning_done');
  });

  it('has no open task on a closed day', () => {
    const tasks = days.filter((day) => day.state === 'closed').flatMap((day) => day.tasks);

    expect(tasks.map((task) => task.outcome)).not.toContain('open');
  });

  it('has swapped tasks', () => {
    expect(days.flatMap((day) => day.tasks).map((task) => task.swapped)).toContain(true);
  });

  it('is the same for the same options', () => {
    expect(buildDemoHistory({ endDate: END_DATE, dayCount: 42 })).toEqual(days);
  });

  it('differs for another seed', () => {
    expect(buildDemoHistory({ endDate: END_DATE, dayCount: 42, seed: 2 })).not.toEqual(days);
  });
});

describe('a ten-year demo history without skipped dates', () => {
  const days = buildDemoHistory({ endDate: END_DATE, dayCount: 3650, hasSkippedDates: false });
  const tasks = days.flatMap((day) => day.tasks);
  const ids = [...days, ...tasks, ...tasks.flatMap((task) => task.swapOptions)].map(({ id }) => id);

  it('has 3,650 days', () => {
    expect(days).toHaveLength(3650);
  });

  it('has a distinct id for every record', () => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('has valid UUIDs', () => {
    expect(z.array(z.uuidv4()).safeParse(ids).success).toBe(true);
  });

  it('uses all eight areas', () => {
    expect(new Set(tasks.map((task) => task.area)).size).toBe(8);
  });
});

describe('buildDemoHealth', () => {
  const dates = listDates({ startDate: '2026-01-01', endDate: '2026-12-31' });

  /** Returns the mean of `signal` at `dayOffset` days from each date that has `mood`. */
  function getMeanValue(signal, mood, dayOffset) {
    const values = dates
      .filter((date) => getDemoMood(date) === mood)
      .flatMap((date) => buildDemoHealth(addDays(date, dayOffset))[signal] ?? []);
    return values.reduce((sum, value) => sum + value) / values.length;
  }

  it('has more sleep on the date of a higher mood', () => {
    expect(getMeanValue('sleepMinutes', 4, 0)).toBeGreaterThan(getMeanValue('sleepMinutes', 2, 0));
  });

  it.each([
    ['steps', 1600],
    ['mindfulMinutes', 3],
    ['daylightMinutes', 16],
  ])('has more %s on the date before a higher mood', (signal, minDifference) => {
    expect(getMeanValue(signal, 4, -1) - getMeanValue(signal, 2, -1)).toBeGreaterThan(
      minDifference,
    );
  });

  it('has both missing and zero values', () => {
    expect(dates.map((date) => buildDemoHealth(date).mindfulMinutes)).toEqual(
      expect.arrayContaining([null, 0]),
    );
  });
});
