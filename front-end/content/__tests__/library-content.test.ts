import { MAX_TASK_DURATION_MINUTES } from '@/constants/limits';
import { AREAS, MOODS } from '@/types/journal';

import * as dayLines from '../day-lines';
import * as reasons from '../reasons';
import * as recapMoodPatterns from '../recap-mood-patterns';
import * as recapSuggestions from '../recap-suggestions';
import * as recapTaskPatterns from '../recap-task-patterns';
import * as reflections from '../reflections';
import { TASKS_BY_AREA } from '../tasks';
import { TOPIC_TERMS } from '../topics';

function listStrings(value): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [];
}

function listMoodReasons(task) {
  return [...task.reasons, ...(task.lowMoodReasons ?? [])];
}

function listReasons(task) {
  return [task.mentionReason, ...listMoodReasons(task)];
}

const TASKS = Object.values(TASKS_BY_AREA).flat();

describe.each(AREAS)('the %s tasks', (area) => {
  const tasks = TASKS_BY_AREA[area];

  it('number 15', () => {
    expect(tasks).toHaveLength(15);
  });

  it('include 7 that suit a low mood at night', () => {
    const eligibleTasks = tasks.filter((task) => task.effort !== 'moderate' && !task.needsDaylight);

    expect(eligibleTasks.length).toBeGreaterThanOrEqual(7);
  });

  it('include 3 of minimal effort that need no daylight', () => {
    const eligibleTasks = tasks.filter((task) => task.effort === 'minimal' && !task.needsDaylight);

    expect(eligibleTasks.length).toBeGreaterThanOrEqual(3);
  });

  it('name the area in every reason', () => {
    const areaName = new RegExp(`\\b${area}\\b`, 'i');

    expect(tasks.flatMap(listReasons).filter((reason) => !areaName.test(reason))).toEqual([]);
  });
});

describe('the task library', () => {
  it('has 120 distinct texts', () => {
    expect(new Set(TASKS.map((task) => task.text)).size).toBe(120);
  });

  it('has no text over 55 characters', () => {
    expect(TASKS.filter((task) => task.text.length > 55)).toEqual([]);
  });

  it('has no task over the duration limit', () => {
    expect(TASKS.filter((task) => task.durationMinutes > MAX_TASK_DURATION_MINUTES)).toEqual([]);
  });

  it('names the mood in every reason', () => {
    const templates = [...TASKS.flatMap(listMoodReasons), ...listStrings(reasons)];

    expect(templates.filter((template) => !/\{(mood|aMood)\}/.test(template))).toEqual([]);
  });

  it('has low-mood reasons for every task that is offered at a low mood', () => {
    expect(TASKS.filter((task) => task.effort !== 'moderate' && !task.lowMoodReasons)).toEqual([]);
  });

  it('has a task for every topic', () => {
    expect(new Set(TASKS.flatMap((task) => task.topics))).toEqual(
      new Set(Object.keys(TOPIC_TERMS)),
    );
  });
});

describe('the day lines', () => {
  const lines = listStrings(dayLines);

  it('are distinct', () => {
    expect(new Set(lines).size).toBe(lines.length);
  });

  it('have at most 50 characters', () => {
    expect(lines.filter((line) => line.length > 50)).toEqual([]);
  });

  it.each(MOODS)('outnumber the 14 recent days at mood %i', (mood) => {
    expect(dayLines.DAY_LINES_BY_MOOD[mood].length).toBeGreaterThan(14);
  });
});

describe('the reflections', () => {
  const texts = listStrings(reflections);

  it('number at least 30', () => {
    expect(new Set(texts).size).toBeGreaterThanOrEqual(30);
  });

  it('are one sentence each', () => {
    expect(texts.filter((text) => !/^[^.?]+\.$/.test(text))).toEqual([]);
  });
});

describe('the voice', () => {
  const texts = listStrings([
    TASKS.map((task) => [task.text, task.pastTense, listReasons(task)]),
    dayLines,
    reasons,
    reflections,
    recapMoodPatterns,
    recapSuggestions,
    recapTaskPatterns,
  ]);

  it.each([
    ['exclamation marks', /!/],
    ['typographic apostrophes or straight double quotes', /[‘’"]/],
    ['mood word before the noun “mood”', /\{(mood|aMood)\} mood/],
    ['reported speech', /\bYou (mentioned|spoke of|wrote about)\b/],
    ['scores', /%|\b(percent|streaks?|scores?|in a row)\b/i],
    ['blame', /\b(missed|fail(ed|ure|s)?|lazy|you should|you must)\b/i],
    ['praise', /\b(well done|good job|great|amazing|awesome|proud|congratulations)\b/i],
    ['clinical words', /\b(depress\w*|anxiety|disorder|symptoms?|therapy|diagnos\w*|treatment)\b/i],
    ['American spelling', /\b(color|favorite|gray|neighbor|center|\w{3,}iz(e|ed|ing))\b/i],
  ])('has no %s', (_, pattern) => {
    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
  });

  it('claims no cause in a recap', () => {
    const recapTexts = listStrings([recapMoodPatterns, recapTaskPatterns]);

    expect(
      recapTexts.filter((text) => /because|thanks to|helped|led to|made you/i.test(text)),
    ).toEqual([]);
  });
});
