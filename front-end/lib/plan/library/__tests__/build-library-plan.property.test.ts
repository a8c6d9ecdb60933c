import * as fc from 'fast-check';

import { QUIET_DAY_LINES } from '@/content/day-lines';
import { MOOD_LABELS } from '@/content/labels';
import { TASKS_BY_AREA } from '@/content/tasks';
import { addDays } from '@/lib/day/dates';
import { buildDay } from '@/test/setup/build-day';
import { AREAS, MOODS } from '@/types/journal';

import { buildLibraryPlan } from '../build-library-plan';
import { MAX_REASON_LENGTH } from '../create-reason-builder';

const PHRASES = [
  'tired',
  'Lonely',
  'rested',
  'under the weather',
  'slept badly',
  'the presentation',
  'my sister',
  'rent',
  'laundry',
  'putting it off',
  '😴',
];

const answerArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 500 }),
  fc.subarray(PHRASES).map((phrases) => phrases.join(', ')),
);

const firstDayArbitrary = fc.record({
  date: fc.nat(4000).map((offset) => addDays('2020-01-01', offset)),
  hour: fc.nat(23),
  mood: fc.constantFrom(...MOODS),
  moodNote: answerArbitrary,
  planInput: answerArbitrary,
  areasToday: fc.shuffledSubarray([...AREAS], { minLength: 1, maxLength: 4 }),
  safetyFlag: fc.boolean(),
  recentDays: fc.constant([]),
});

const inputArbitrary = fc.tuple(firstDayArbitrary, fc.nat(3)).map(([input, recentDayCount]) => {
  const recentDays = [];
  while (recentDays.length < recentDayCount) {
    const { dayLine, tasks } = buildLibraryPlan({ ...input, recentDays });
    recentDays.unshift(buildDay({ dayLine, tasks }));
  }
  return { ...input, recentDays };
});

function checkPlans(assertPlan, overrides = {}) {
  fc.assert(
    fc.property(inputArbitrary, (generatedInput) => {
      const input = { ...generatedInput, ...overrides };
      const plan = buildLibraryPlan(input);
      assertPlan({ input, plan, allTasks: [...plan.tasks, ...plan.alternates.flat()] });
    }),
    { seed: 1, numRuns: 150 },
  );
}

function findLibraryTask({ area, text }) {
  return TASKS_BY_AREA[area].find((task) => task.text === text);
}

describe('every library plan', () => {
  it('has 3 tasks and 2 pairs of alternates', () => {
    checkPlans(({ plan }) =>
      expect([plan.tasks, ...plan.alternates].map((tasks) => tasks.length)).toEqual([3, 2, 2]),
    );
  });

  it('has 7 distinct tasks', () => {
    checkPlans(({ allTasks }) => expect(new Set(allTasks.map(({ text }) => text)).size).toBe(7));
  });

  it('is the same for the same input', () => {
    checkPlans(({ input, plan }) => expect(buildLibraryPlan(input)).toEqual(plan));
  });

  it('stays within areasToday', () => {
    checkPlans(({ input, allTasks }) =>
      expect(input.areasToday).toEqual(expect.arrayContaining(allTasks.map(({ area }) => area))),
    );
  });

  it('spreads its tasks over as many areas as possible', () => {
    checkPlans(({ input, plan }) =>
      expect(new Set(plan.tasks.map(({ area }) => area)).size).toBe(
        Math.min(3, input.areasToday.length),
      ),
    );
  });

  it('names the area and the mood in each reason', () => {
    checkPlans(({ input, allTasks }) => {
      for (const { reason, area } of allTasks) {
        expect(reason).toMatch(
          new RegExp(`(?=.*\\b${area}\\b)(?=.*\\b${MOOD_LABELS[input.mood]}\\b)`, 'i'),
        );
      }
    });
  });

  it('does not start all three reasons with the same word', () => {
    checkPlans(({ plan }) =>
      expect(new Set(plan.tasks.map(({ reason }) => reason.match(/\w+/)[0])).size).toBeGreaterThan(
        1,
      ),
    );
  });

  it('keeps each reason within two lines', () => {
    checkPlans(({ allTasks }) =>
      expect(allTasks.filter(({ reason }) => reason.length > MAX_REASON_LENGTH)).toEqual([]),
    );
  });

  it.each([{ mood: 1 }, { mood: 2 }, { safetyFlag: true }])(
    'has only gentle tasks for %j',
    (overrides) => {
      checkPlans(
        ({ allTasks }) =>
          expect(allTasks.map((task) => findLibraryTask(task).effort)).not.toContain('moderate'),
        overrides,
      );
    },
  );

  it.each([4, 17, 23])('has no daylight task at hour %i', (hour) => {
    checkPlans(
      ({ allTasks }) =>
        expect(allTasks.filter((task) => findLibraryTask(task).needsDaylight)).toEqual([]),
      { hour },
    );
  });
});

describe('every flagged library plan', () => {
  const FLAGGED = { safetyFlag: true };

  it('has a quiet day line', () => {
    checkPlans(({ plan }) => expect(QUIET_DAY_LINES).toContain(plan.dayLine), FLAGGED);
  });

  it('starts with three tasks of minimal effort', () => {
    checkPlans(
      ({ plan }) =>
        expect(plan.tasks.map((task) => findLibraryTask(task).effort)).toEqual(
          Array(3).fill('minimal'),
        ),
      FLAGGED,
    );
  });

  it('does not depend on the answer text', () => {
    checkPlans(
      ({ input, plan }) =>
        expect(buildLibraryPlan({ ...input, moodNote: '', planInput: '' })).toEqual(plan),
      FLAGGED,
    );
  });
});
