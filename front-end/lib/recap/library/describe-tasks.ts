import { AREA_NOUNS } from '@/content/area-nouns';
import { AREA_IDEAS, AREA_SUMMARIES, PARTIAL_AREA_SUMMARIES } from '@/content/recap-suggestions';
import {
  AREA_INTROS,
  CHECK_IN_TEXT,
  SECOND_EXAMPLES,
  TASK_PATTERN_TEXTS,
  type TaskPatternKind,
} from '@/content/recap-task-patterns';
import { TASKS_BY_AREA } from '@/content/tasks';
import { getMoodValues, type TemplateValues } from '@/lib/plan/library/template';
import { getCyclicItem, pickItem } from '@/lib/plan/library/variation';
import type { DateString } from '@/types/journal';

import { findTaskPatterns, type TaskPattern } from './find-task-patterns';
import { fillVariant, formatAreas, formatDay, formatDayCount, quotePhrase } from './format-values';
import { groupByArea, type DatedTask, type Period } from './period';

export interface TaskDescription {
  /** In reading order. Any prefix is a complete text. */
  sentences: string[];
  suggestion: string;
  /** The date that `sentences` name. They name at most one. */
  namedDate: DateString | null;
}

const MAX_LISTED_AREA_COUNT = 3;
/** The patterns whose headline needs no example and does not repeat the area summary. */
const SECOND_HEADLINE_KINDS: TaskPatternKind[] = [
  'lowMoodDays',
  'shortTasks',
  'longTasks',
  'completeArea',
  'fullDay',
  'firstTask',
  'everyDay',
];

function findPastTense({ text, area }: DatedTask): string | undefined {
  return TASKS_BY_AREA[area].find((task) => task.text === text)?.pastTense;
}

function formatAction(task: DatedTask): string {
  return findPastTense(task) ?? `ticked off ${quotePhrase(task.text)}`;
}

/** Joins `example` with another library task of its area from `tasks`, if there is one. */
function formatActions(example: DatedTask, tasks: DatedTask[]): string {
  const action = formatAction(example);
  const otherTask = tasks.find(
    (task) => task.area === example.area && task.text !== example.text && findPastTense(task),
  );
  if (!otherTask) return action;
  const actions = [action, formatAction(otherTask)];
  // A second "and" makes the sentence hard to read.
  return actions.some((text) => text.includes(' and ')) ? action : actions.join(' and ');
}

function getTaskValues(example: DatedTask, tasks: DatedTask[], period: Period): TemplateValues {
  const { text, area, day } = example;
  return {
    ...getMoodValues(day.mood),
    task: quotePhrase(text),
    action: formatAction(example),
    actions: formatActions(example, tasks),
    area: AREA_NOUNS[area],
    areaName: area,
    areaIntro: AREA_INTROS[area],
    areaIdea: getCyclicItem(AREA_IDEAS[area], period.index),
    day: formatDay(day.date, period.kind),
  };
}

/** Picks from the area with the most `tasks`, so that the example is representative. */
function pickExample(tasks: DatedTask[], period: Period): DatedTask {
  return pickItem(getCyclicItem(groupByArea(tasks), 0).tasks, `${period.index}`);
}

function getPatternValues({ examples, values }: TaskPattern, period: Period): TemplateValues {
  return { ...values, ...getTaskValues(pickExample(examples, period), examples, period) };
}

function describeSecondArea(firstExample: DatedTask, period: Period): string[] {
  const tasks = period.doneTasks.filter(
    ({ area, day }) => area !== firstExample.area && period.quotableDays.includes(day),
  );
  if (tasks.length === 0) return [];
  return [
    fillVariant(SECOND_EXAMPLES, period, getTaskValues(pickExample(tasks, period), tasks, period)),
  ];
}

function describeSecondPattern(patterns: TaskPattern[], period: Period): string[] {
  const pattern = patterns.find(({ kind }) => SECOND_HEADLINE_KINDS.includes(kind));
  if (!pattern) return [];
  return [
    fillVariant(
      TASK_PATTERN_TEXTS[pattern.kind].headlines,
      period,
      getPatternValues(pattern, period),
    ),
  ];
}

function summarizeAreas(period: Period): string[] {
  const areas = groupByArea(period.doneTasks).map(({ area }) => area);
  if (areas.length < 2) return [];
  const templates = areas.length > MAX_LISTED_AREA_COUNT ? PARTIAL_AREA_SUMMARIES : AREA_SUMMARIES;
  return [
    fillVariant(templates, period, { areas: formatAreas(areas.slice(0, MAX_LISTED_AREA_COUNT)) }),
  ];
}

function describeCheckIns(period: Period): TaskDescription {
  const dayCount = formatDayCount(period.days.length);
  return {
    sentences: [fillVariant(CHECK_IN_TEXT.headlines, period, { dayCount })],
    suggestion: fillVariant(CHECK_IN_TEXT.suggestions, period),
    namedDate: null,
  };
}

export function describeTasks(period: Period): TaskDescription {
  const [pattern, ...otherPatterns] = findTaskPatterns(period);
  if (!pattern) return describeCheckIns(period);

  const { headlines, examples, suggestions } = TASK_PATTERN_TEXTS[pattern.kind];
  const example = pickExample(pattern.examples, period);
  const values = getPatternValues(pattern, period);
  const secondArea = describeSecondArea(example, period);
  const furtherSentences =
    period.kind === 'week'
      ? secondArea
      : [
          ...(pattern.kind === 'leadingArea' ? secondArea : summarizeAreas(period)),
          ...describeSecondPattern(otherPatterns, period),
        ];
  return {
    sentences: [
      fillVariant(headlines, period, values),
      fillVariant(examples, period, values),
      ...furtherSentences,
    ],
    suggestion: fillVariant(suggestions, period, values),
    namedDate: examples.some((template) => template.includes('{day}')) ? example.day.date : null,
  };
}
