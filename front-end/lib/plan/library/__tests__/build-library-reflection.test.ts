import * as fc from 'fast-check';

import {
  CARRY_REFLECTIONS,
  HIGHER_MOOD_REFLECTIONS,
  QUIET_REFLECTIONS,
} from '@/content/reflections';
import { addDays } from '@/lib/day/dates';
import { buildClosedDay } from '@/test/setup/build-day';
import { MOODS } from '@/types/journal';

import { buildLibraryReflection } from '../build-library-reflection';

/** Returns the reflections of one day on 100 dates, which covers all of its candidates. */
function listReflections(overrides, { mood, ageDays } = { mood: 3, ageDays: 1 }) {
  const dates = Array.from({ length: 100 }, (_, index) => addDays('2027-01-01', index));
  return dates.map((date) =>
    buildLibraryReflection(buildClosedDay({ ...overrides, date }), [
      buildClosedDay({ mood, date: addDays(date, -ageDays) }),
    ]),
  );
}

function checkReflections(assertReflection) {
  const dayArbitrary = fc.record({
    date: fc.nat(1000).map((offset) => addDays('2027-01-01', offset)),
    mood: fc.constantFrom(...MOODS),
    outcomes: fc.array(fc.constantFrom('done', 'not_happened'), { minLength: 3, maxLength: 3 }),
  });
  fc.assert(
    fc.property(dayArbitrary, (values) =>
      assertReflection(buildLibraryReflection(buildClosedDay(values), []), values),
    ),
    { seed: 1, numRuns: 500 },
  );
}

describe('buildLibraryReflection', () => {
  it('states no count other than that of the done tasks', () => {
    const countPatterns = [/\bone (small )?thing/i, /\btwo\b/i, /\bthree\b/i];

    checkReflections((reflection, { outcomes }) => {
      const doneCount = outcomes.filter((outcome) => outcome === 'done').length;
      const statedCount = countPatterns.findIndex((pattern) => pattern.test(reflection)) + 1;
      expect([0, doneCount]).toContain(statedCount);
    });
  });

  it("names no mood other than the day's", () => {
    const moodPatterns = [/heavy/i, /\blow\b/i, /okay/i, /good/i, /bright/i];

    checkReflections((reflection, { mood }) => {
      expect([0, mood]).toContain(
        moodPatterns.findIndex((pattern) => pattern.test(reflection)) + 1,
      );
    });
  });

  it('is quiet on a flagged day with the highest mood and all tasks done', () => {
    const reflections = listReflections({
      safetyFlag: true,
      mood: 5,
      outcomes: ['done', 'done', 'done'],
    });

    expect(new Set(reflections)).toEqual(new Set(QUIET_REFLECTIONS));
  });

  it('is quiet when the evening mentions a bereavement', () => {
    const day = buildClosedDay({ eveningHappened: 'Grandad passed away.' });

    expect(QUIET_REFLECTIONS).toContain(buildLibraryReflection(day, []));
  });

  it('mentions no carry line when there is none', () => {
    expect(
      listReflections({ eveningCarry: '' }).filter((text) => CARRY_REFLECTIONS.includes(text)),
    ).toEqual([]);
  });

  it('can compare with a lower mood on the previous date', () => {
    expect(listReflections({ mood: 4 }, { mood: 2, ageDays: 1 })).toEqual(
      expect.arrayContaining(HIGHER_MOOD_REFLECTIONS),
    );
  });

  it('does not call an older day yesterday', () => {
    expect(listReflections({ mood: 4 }, { mood: 2, ageDays: 2 }).join()).not.toContain('yesterday');
  });

  it('avoids a recent reflection', () => {
    const day = buildClosedDay();
    const reflection = buildLibraryReflection(day, []);

    expect(
      buildLibraryReflection(day, [buildClosedDay({ date: '2027-01-18', reflection })]),
    ).not.toBe(reflection);
  });
});
