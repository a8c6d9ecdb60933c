import { AREA_NOUNS } from '@/content/area-nouns';
import { AREA_IDEAS, AREA_SUMMARIES, PARTIAL_AREA_SUMMARIES } from '@/content/recap-suggestions';
import { CHECK_IN_TEXT, SECOND_EXAMPLES, TASK_PATTERN_TEXTS } from '@/content/recap-task-patterns';
import { TASKS_BY_AREA } from '@/content/tasks';
import { getMoodValues, type TemplateValues } from '@/lib/plan/library/template';
import { getCyclicItem, pickItem } from '@/lib/plan/library/variation';

import { findTaskPatterns, type TaskPattern } from './find-task-patterns';
import { fillVariant, formatAreas, formatDay, formatDayCount, quotePhrase } from './format-values';
import { groupByArea, type DatedTask, type Period } from './period';

export interface TaskDescription {
  /** In reading order. The first starts with a sentence that is complete by itself. */
  passages: string[];
  suggestion: string;
}

const MAX_LISTED_AREA_COUNT = 3;

function getTaskValues({ text, area, day }: DatedTask, period: Period): TemplateValues {
  const libraryTask = TASKS_BY_AREA[area].find((task) => task.text === text);
  return {
    ...getMoodValues(day.mood),
    task: quotePhrase(text),
    action: libraryTask?.pastTense ?? `did ${quotePhrase(text)}`,
    area: AREA_NOUNS[area],
    areaIdea: getCyclicItem(AREA_IDEAS[area], period.index),
    day: formatDay(day.date, period.kind),
  };
}

function pickExample(tasks: DatedTask[], period: Period): DatedTask {
  return pickItem(tasks, `${period.index}`);
}

function listOtherTasks(tasks: DatedTask[], example: DatedTask): DatedTask[] {
  return tasks.filter(({ text, day }) => text !== example.text && day !== example.day);
}

function describePattern(
  pattern: TaskPattern,
  example: DatedTask,
  period: Period,
): TaskDescription {
  const { headlines, examples, suggestions } = TASK_PATTERN_TEXTS[pattern.kind];
  const values = { ...pattern.values, ...getTaskValues(example, period) };
  return {
    passages: [
      `${fillVariant(headlines, period, values)} ${fillVariant(examples, period, values)}`,
    ],
    suggestion: fillVariant(suggestions, period, values),
  };
}

function describeSecondExample(firstExample: DatedTask, period: Period): string[] {
  const tasks = listOtherTasks(period.doneTasks, firstExample).filter(
    ({ area, day }) => area !== firstExample.area && period.quotableDays.includes(day),
  );
  if (tasks.length === 0) return [];
  return [fillVariant(SECOND_EXAMPLES, period, getTaskValues(pickExample(tasks, period), period))];
}

function describeSecondPattern(
  patterns: TaskPattern[],
  firstExample: DatedTask,
  period: Period,
): string[] {
  for (const pattern of patterns) {
    const examples = listOtherTasks(pattern.examples, firstExample);
    if (examples.length > 0)
      return describePattern(pattern, pickExample(examples, period), period).passages;
  }
  return [];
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
    passages: [fillVariant(CHECK_IN_TEXT.headlines, period, { dayCount })],
    suggestion: fillVariant(CHECK_IN_TEXT.suggestions, period),
  };
}

export function describeTasks(period: Period): TaskDescription {
  const [pattern, ...otherPatterns] = findTaskPatterns(period);
  if (!pattern) return describeCheckIns(period);

  const example = pickExample(pattern.examples, period);
  const { passages, suggestion } = describePattern(pattern, example, period);
  const furtherPassages =
    period.kind === 'week'
      ? describeSecondExample(example, period)
      : [...describeSecondPattern(otherPatterns, example, period), ...summarizeAreas(period)];
  return { passages: [...passages, ...furtherPassages], suggestion };
}
