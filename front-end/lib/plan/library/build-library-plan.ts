import type { DateString, Day, MorningAnswers, Plan, TaskContent } from '@/types/journal';

import { createReasonBuilder } from './create-reason-builder';
import { findMentions, mentionsBereavement } from './find-mentions';
import { selectDayLine } from './select-day-line';
import { selectTasks, type SelectedTask, type SelectionContext } from './select-tasks';

export interface LibraryPlanInput extends MorningAnswers {
  date: DateString;
  /** The local wall-clock hour, 0 to 23. */
  hour: number;
  safetyFlag: boolean;
  /** Up to 14 earlier days, newest first. */
  recentDays: Day[];
}

/** Builds a plan from the bundled content. Equal inputs give equal plans. */
export function buildLibraryPlan(input: LibraryPlanInput): Plan {
  const { date, hour, mood, moodNote, planInput, areasToday, safetyFlag, recentDays } = input;
  if (areasToday.length === 0) throw new RangeError('areasToday must have at least 1 area, got 0');

  const answerText = `${planInput}\n${moodNote}`;
  const isQuiet = safetyFlag || mentionsBereavement(answerText);
  const context: SelectionContext = {
    date,
    mood,
    hour,
    areas: areasToday,
    mentions: isQuiet ? [] : findMentions(answerText),
    planTopics: findMentions(planInput).map(({ topic }) => topic),
    isQuiet,
    recentDays,
  };
  const buildReason = createReasonBuilder(context);

  function buildTaskContent(selected: SelectedTask): TaskContent {
    const { text, durationMinutes } = selected.task;
    return { text, reason: buildReason(selected), area: selected.area, durationMinutes };
  }

  const { tasks, alternates } = selectTasks(context);
  return {
    dayLine: selectDayLine(context),
    tasks: tasks.map(buildTaskContent),
    alternates: alternates.map((pair) => pair.map(buildTaskContent)),
  };
}
