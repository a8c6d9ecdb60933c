import type { TaskPatternKind } from '@/content/recap-task-patterns';
import { getMoodLevel } from '@/lib/plan/library/mood-level';
import type { TemplateValues } from '@/lib/plan/library/template';
import { rotateItems } from '@/lib/plan/library/variation';

import { formatAreas, formatDayCount, formatNumber } from './format-values';
import { groupByArea, isDone, type DatedTask, type Period } from './period';

export interface TaskPattern {
  kind: TaskPatternKind;
  /** Done tasks that show the pattern and may be quoted. */
  examples: DatedTask[];
  values?: TemplateValues;
}

type PatternFinder = (period: Period) => TaskPattern | null;

const MIN_SAMPLE_COUNT = 3;
const MAX_SHORT_DURATION_MINUTES = 5;
const MIN_DONE_RATE_DIFFERENCE = 0.2;
const MIN_REPEAT_COUNT = { week: 2, month: 3 };

function findLeadingArea({ doneTasks }: Period): TaskPattern | null {
  const [first, second] = groupByArea(doneTasks);
  if (!first || !second || first.tasks.length < second.tasks.length + 2) return null;
  return {
    kind: 'leadingArea',
    examples: first.tasks,
    values: { count: formatNumber(first.tasks.length) },
  };
}

function findCompleteArea({ tasks }: Period): TaskPattern | null {
  const group = groupByArea(tasks).find(
    (candidate) => candidate.tasks.length >= MIN_SAMPLE_COUNT && candidate.tasks.every(isDone),
  );
  if (!group) return null;
  return {
    kind: 'completeArea',
    examples: group.tasks,
    values: { count: formatNumber(group.tasks.length) },
  };
}

function findDurationPattern({ tasks }: Period): TaskPattern | null {
  const durations = tasks.flatMap((task) =>
    task.durationMinutes === null
      ? []
      : [{ task, isShort: task.durationMinutes <= MAX_SHORT_DURATION_MINUTES }],
  );
  const shortTasks = durations.filter(({ isShort }) => isShort).map(({ task }) => task);
  const longTasks = durations.filter(({ isShort }) => !isShort).map(({ task }) => task);
  if (Math.min(shortTasks.length, longTasks.length) < MIN_SAMPLE_COUNT) return null;

  const rateDifference = getDoneRate(shortTasks) - getDoneRate(longTasks);
  const examples = (rateDifference > 0 ? shortTasks : longTasks).filter(isDone);
  if (Math.abs(rateDifference) < MIN_DONE_RATE_DIFFERENCE || examples.length < MIN_SAMPLE_COUNT)
    return null;
  return {
    kind: rateDifference > 0 ? 'shortTasks' : 'longTasks',
    examples,
    values: { count: formatNumber(examples.length) },
  };
}

function getDoneRate(tasks: DatedTask[]): number {
  return tasks.filter(isDone).length / tasks.length;
}

function findLowMoodTasks({ doneTasks, quotableDays }: Period): TaskPattern {
  const examples = doneTasks.filter(
    ({ day }) => getMoodLevel(day.mood) === 'low' && quotableDays.includes(day),
  );
  const dayCount = new Set(examples.map(({ day }) => day)).size;
  return { kind: dayCount > 1 ? 'lowMoodDays' : 'lowMood', examples };
}

function findSwappedTasks({ doneTasks, kind }: Period): TaskPattern | null {
  // The text describes a single swap, which is not representative of a month.
  if (kind === 'month') return null;
  return { kind: 'swappedTasks', examples: doneTasks.filter((task) => task.swapped) };
}

function findFullDays({ days, doneTasks }: Period): TaskPattern | null {
  const fullDays = days.filter((day) => day.tasks.every(isDone));
  if (fullDays.length < 2) return null;
  const examples = doneTasks.filter(({ day }) => fullDays.includes(day));
  return { kind: 'fullDay', examples, values: { dayCount: formatDayCount(fullDays.length) } };
}

function findRepeatedTask({ doneTasks, kind }: Period): TaskPattern | null {
  const [examples] = doneTasks
    .map(({ text, area }) => doneTasks.filter((task) => task.text === text && task.area === area))
    .sort((first, second) => second.length - first.length);
  if (!examples || examples.length < MIN_REPEAT_COUNT[kind]) return null;
  return {
    kind: 'repeatedTask',
    examples,
    values: { dayCount: formatDayCount(examples.length) },
  };
}

function findFirstTasks({ days, doneTasks }: Period): TaskPattern | null {
  const examples = doneTasks.filter((task) => task.slot === 1);
  const isEveryDay = days.length >= MIN_SAMPLE_COUNT && examples.length === days.length;
  return isEveryDay ? { kind: 'firstTask', examples } : null;
}

function findDailyTasks({ days, doneTasks }: Period): TaskPattern | null {
  const isEveryDay = days.every((day) => day.tasks.some(isDone));
  return isEveryDay ? { kind: 'everyDay', examples: doneTasks } : null;
}

function findManyAreas({ doneTasks, kind }: Period): TaskPattern | null {
  const areas = groupByArea(doneTasks).map(({ area }) => area);
  // A monthly recap lists its areas in a sentence of its own.
  if (kind === 'month' || areas.length < 2 || areas.length > 3) return null;
  return { kind: 'manyAreas', examples: doneTasks, values: { areas: formatAreas(areas) } };
}

const PATTERN_FINDERS: PatternFinder[] = [
  findLeadingArea,
  findLowMoodTasks,
  findManyAreas,
  findDurationPattern,
  findDailyTasks,
  findCompleteArea,
  findSwappedTasks,
  findRepeatedTask,
  findFullDays,
  findFirstTasks,
];

// Coprime with the number of finders, so that each one comes first in turn.
const ROTATION_STEP = 3;

/** Returns the patterns that hold and have an example to quote, in an order that varies by period. */
export function findTaskPatterns(period: Period): TaskPattern[] {
  function keepQuotable(patterns: (TaskPattern | null)[]): TaskPattern[] {
    return patterns
      .filter((pattern) => pattern !== null)
      .map((pattern) => ({
        ...pattern,
        examples: pattern.examples.filter(({ day }) => period.quotableDays.includes(day)),
      }))
      .filter(({ examples }) => examples.length > 0);
  }

  const finders = rotateItems(PATTERN_FINDERS, period.index * ROTATION_STEP);
  const patterns = keepQuotable(finders.map((findPattern) => findPattern(period)));
  return patterns.length > 0
    ? patterns
    : keepQuotable([{ kind: 'anyTask', examples: period.doneTasks }]);
}
