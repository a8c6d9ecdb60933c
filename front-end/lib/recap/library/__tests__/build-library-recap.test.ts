import * as fc from 'fast-check';

import { TextLimits } from '@/constants/limits';
import { addDays } from '@/lib/day/dates';
import { countCodePoints } from '@/lib/text/text-length';
import { buildClosedDay } from '@/test/setup/build-day';
import { AREAS, MOODS } from '@/types/journal';

import { buildLibraryRecap } from '../build-library-recap';
import { formatDay } from '../format-values';
import { buildDays, MONDAY, updateTasks } from './build-days';

const taskArbitrary = fc.record({
  area: fc.constantFrom(...AREAS),
  outcome: fc.constantFrom('done', 'not_happened'),
  durationMinutes: fc.constantFrom(null, 2, 15),
  swapped: fc.boolean(),
});

const dayArbitrary = fc.record({
  mood: fc.constantFrom(...MOODS),
  safetyFlag: fc.nat(19).map((value) => value === 0),
  carryLength: fc.constantFrom(0, 100, TextLimits.eveningCarry),
  tasks: fc.array(taskArbitrary, { minLength: 3, maxLength: 3 }),
});

/** Marks each text with its origin, and pads it to the given length. */
function buildMarkedDay({ mood, safetyFlag, carryLength, tasks }, date) {
  const marker = safetyFlag ? 'FLAGGED' : 'SAFE';
  const day = buildClosedDay({
    date,
    mood,
    safetyFlag,
    eveningCarry: marker.padEnd(carryLength, 'c'),
  });
  const markedTasks = day.tasks.map((task, index) => ({
    ...task,
    ...tasks[index],
    text: `${marker}_${tasks[index].outcome}_${index}`.padEnd(TextLimits.taskText, 't'),
  }));
  return { ...day, tasks: markedTasks };
}

function checkRecaps(kind, assertRecap) {
  const lengths =
    kind === 'week' ? { minLength: 2, maxLength: 7 } : { minLength: 4, maxLength: 28 };
  fc.assert(
    fc.property(fc.nat(300), fc.array(dayArbitrary, lengths), (weekOffset, values) => {
      const days = values.map((value, index) =>
        buildMarkedDay(value, addDays(MONDAY, weekOffset * 7 + index)),
      );
      assertRecap(buildLibraryRecap({ kind, days }), days);
    }),
    { seed: 1, numRuns: 200 },
  );
}

function buildWeeklyRecaps(options) {
  return Array.from({ length: 8 }, (_, index) =>
    buildLibraryRecap({
      kind: 'week',
      days: buildDays({ ...options, startDate: addDays(MONDAY, index * 7) }),
    }),
  );
}

describe.each(['week', 'month'])('every %s recap', (kind) => {
  it('fits the text limits with tasks of maximum length', () => {
    checkRecaps(kind, ({ worked, suggestion }) => {
      expect(countCodePoints(worked)).toBeLessThanOrEqual(TextLimits.recapWorked);
      expect(countCodePoints(suggestion)).toBeLessThanOrEqual(TextLimits.recapSuggestion);
    });
  });

  it('quotes nothing of a flagged day', () => {
    checkRecaps(kind, ({ worked, suggestion }) =>
      expect(worked + suggestion).not.toContain('FLAGGED'),
    );
  });

  it('names no task that did not happen', () => {
    checkRecaps(kind, ({ worked, suggestion }) =>
      expect(worked + suggestion).not.toContain('not_happened'),
    );
  });

  it('names a done task when an unflagged day has one', () => {
    checkRecaps(kind, ({ worked }, days) => {
      const hasDoneTask = days.some(
        (day) => !day.safetyFlag && day.tasks.some((task) => task.outcome === 'done'),
      );
      expect(worked.includes('SAFE_done')).toBe(hasDoneTask);
    });
  });

  it('stays within the sentence limit', () => {
    checkRecaps(kind, ({ worked }) =>
      expect(worked.split('. ').length).toBeLessThanOrEqual(kind === 'week' ? 3 : 5),
    );
  });

  it('names dates in ascending order', () => {
    checkRecaps(kind, ({ worked }, days) => {
      const offsets = days
        .map(({ date }) => worked.search(new RegExp(`${formatDay(date, kind)}\\b`)))
        .filter((offset) => offset >= 0);
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    });
  });

  it('starts with a sentence short enough for a preview', () => {
    checkRecaps(kind, ({ worked }) => expect(worked).toMatch(/^[A-Z][^.“]{10,90}\.( |$)/));
  });
});

describe('buildLibraryRecap', () => {
  const DAYS = buildDays({ done: ['-x-', '---'] });

  it('names the area of a done task', () => {
    expect(buildLibraryRecap({ kind: 'week', days: DAYS }).worked).toContain('your body');
  });

  it('retells a library task in the past tense', () => {
    const days = updateTasks(DAYS, () => ({ text: 'Go once round the block, at any pace' }));

    expect(buildLibraryRecap({ kind: 'week', days }).worked).toContain(
      'you went once round the block',
    );
  });

  it('quotes any other task without its full stop or nested double quotes', () => {
    const days = updateTasks(DAYS, () => ({ text: 'Say “hello”.' }));

    expect(buildLibraryRecap({ kind: 'week', days }).worked).toContain(
      "you ticked off “Say 'hello'”",
    );
  });

  it('keeps braces in a task as text', () => {
    const days = updateTasks(DAYS, () => ({ text: 'Fix {day} and $&' }));

    expect(buildLibraryRecap({ kind: 'week', days }).worked).toContain('“Fix {day} and $&”');
  });

  it('gives the full date in a monthly recap', () => {
    expect(buildLibraryRecap({ kind: 'month', days: DAYS }).worked).toContain('Monday 4 January');
  });

  it('counts the check-ins when nothing was done', () => {
    const days = buildDays({ moods: [3, 3, 3] });

    expect(buildLibraryRecap({ kind: 'week', days }).worked).toContain('three days');
  });

  it('does not describe the moods of a period with a flagged day', () => {
    const days = buildDays({ moods: [5, 5] }).map((day) => ({ ...day, safetyFlag: true }));

    expect(buildLibraryRecap({ kind: 'week', days }).worked).not.toContain('bright');
  });

  it('suggests leaning on someone after a mostly low week', () => {
    for (const { suggestion } of buildWeeklyRecaps({ moods: [1, 2, 2, 3] })) {
      expect(suggestion).toMatch(/someone|one person/);
    }
  });

  it('words consecutive weeks differently when their data is the same', () => {
    const texts = buildWeeklyRecaps({ moods: [3, 4, 3], done: ['xx-', 'x--', 'x-x'] }).map(
      ({ worked }) => worked,
    );

    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  });

  it('rejects an empty list of days', () => {
    expect(() => buildLibraryRecap({ kind: 'week', days: [] })).toThrow(
      'days must have at least 1',
    );
  });
});
