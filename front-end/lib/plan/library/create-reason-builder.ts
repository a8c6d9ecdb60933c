import { AREA_NOUNS } from '@/content/area-nouns';
import { MENTION_TEMPLATES, QUIET_REASONS } from '@/content/reasons';
import type { LibraryTask } from '@/content/tasks/library-task';
import type { Mood } from '@/types/journal';

import type { Mention } from './find-mentions';
import { getMoodLevel } from './mood-level';
import type { SelectedTask, SelectionContext } from './select-tasks';
import { fillTemplate, getMoodValues } from './template';
import { findMaxItem, getCyclicItem, getEpochDay, hashToFraction } from './variation';

/** Two lines on a task card. */
export const MAX_REASON_LENGTH = 95;

const REPEATED_MOOD_PHRASE_PENALTY = 2;
const REPEATED_REASON_PENALTY = 3;
const FULL_REASON_BONUS = 0.5;

function listReasonTemplates(task: LibraryTask, mood: Mood): string[] {
  const { shortReason, reasons, lowMoodReasons = [] } = task;
  return [shortReason, ...(getMoodLevel(mood) === 'low' ? lowMoodReasons : reasons)];
}

function formatMention({ kind, label }: Mention, variantIndex: number): string {
  return fillTemplate(getCyclicItem(MENTION_TEMPLATES[kind], variantIndex), { topic: label });
}

/** Examples: `{aMood} day`, `{aMood} start`, `{mood}`. */
function getMoodPhrase(template: string): string | undefined {
  return /\{aMood\} \w+|\{mood\}/.exec(template)?.[0];
}

/** Returns a function that builds one plan's reasons in order, varying their wording. */
export function createReasonBuilder(context: SelectionContext): (selected: SelectedTask) => string {
  const { date, mood, isQuiet, recentDays } = context;
  const moodValues = getMoodValues(mood);
  const epochDay = getEpochDay(date);
  const recentTasks = recentDays.flatMap((day) => day.tasks);
  const usedTemplates: string[] = [];

  function scoreTemplate(template: string, task: LibraryTask): number {
    const previousReason = recentTasks.find(({ text }) => text === task.text)?.reason;
    const moodPhraseCount = usedTemplates.filter(
      (used) => getMoodPhrase(used) === getMoodPhrase(template),
    ).length;
    return (
      hashToFraction(date + template) +
      (template === task.shortReason ? 0 : FULL_REASON_BONUS) -
      moodPhraseCount * REPEATED_MOOD_PHRASE_PENALTY -
      (previousReason?.endsWith(fillTemplate(template, moodValues)) ? REPEATED_REASON_PENALTY : 0)
    );
  }

  return function buildReason({ task, area, mention }) {
    if (isQuiet) {
      // Three reasons are visible per day, so the next day starts three templates later.
      const template = getCyclicItem(QUIET_REASONS, epochDay * 3 + usedTemplates.length);
      usedTemplates.push(template);
      return fillTemplate(template, { ...moodValues, area: AREA_NOUNS[area] });
    }

    const prefix = mention ? `${formatMention(mention, epochDay + usedTemplates.length)} ` : '';
    const fittingTemplates = listReasonTemplates(task, mood).filter(
      (template) => prefix.length + fillTemplate(template, moodValues).length <= MAX_REASON_LENGTH,
    );
    const template = findMaxItem(fittingTemplates, (candidate) => scoreTemplate(candidate, task));
    usedTemplates.push(template);
    return prefix + fillTemplate(template, moodValues);
  };
}
