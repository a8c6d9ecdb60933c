import { AREA_NOUNS } from '@/content/area-nouns';
import { MENTION_TEMPLATES, QUIET_REASONS } from '@/content/reasons';
import type { Mood } from '@/types/journal';

import { getMoodLevel } from './mood-level';
import type { SelectedTask, SelectionContext } from './select-tasks';
import { fillTemplate, getMoodValues } from './template';
import { findMaxItem, getCyclicItem, getEpochDay, hashToFraction } from './variation';

/** Two lines on a task card. */
export const MAX_REASON_LENGTH = 95;

const REPEATED_FIRST_WORD_PENALTY = 4;
const REPEATED_MOOD_PHRASE_PENALTY = 1.5;
const REPEATED_REASON_PENALTY = 2;

/** Returns the reasons that suit `mood`, without those that exceed `MAX_REASON_LENGTH`. */
export function listReasons({ task, mention }: SelectedTask, mood: Mood): string[] {
  const isLowMood = getMoodLevel(mood) === 'low';
  const moodValues = getMoodValues(mood);
  if (!mention) {
    const { reasons, lowMoodReasons = [] } = task;
    return (isLowMood ? lowMoodReasons : reasons).map((reason) => fillTemplate(reason, moodValues));
  }
  const values = { ...moodValues, topic: mention.label };
  return MENTION_TEMPLATES[mention.kind][isLowMood ? 'low' : 'other']
    .map((template) => `${fillTemplate(template, values)} ${task.mentionReason}`)
    .filter((reason) => reason.length <= MAX_REASON_LENGTH);
}

/** "You" and "You're" have the same first word. */
function getFirstWord(reason: string): string | undefined {
  return /\w+/.exec(reason)?.[0];
}

/** Returns a function that builds one plan's reasons in order, varying their wording. */
export function createReasonBuilder(context: SelectionContext): (selected: SelectedTask) => string {
  const { date, mood, isQuiet, recentDays } = context;
  const moodValues = getMoodValues(mood);
  const recentReasons = recentDays.flatMap((day) => day.tasks).map(({ reason }) => reason);
  const usedReasons: string[] = [];

  function hasDayPhrase(reason: string): boolean {
    return reason.includes(`${moodValues.mood} day`);
  }

  function countSimilarReasons(reason: string, getFeature: (text: string) => unknown): number {
    return usedReasons.filter((used) => getFeature(used) === getFeature(reason)).length;
  }

  function scoreReason(reason: string): number {
    return (
      hashToFraction(date + reason) -
      countSimilarReasons(reason, getFirstWord) * REPEATED_FIRST_WORD_PENALTY -
      countSimilarReasons(reason, hasDayPhrase) * REPEATED_MOOD_PHRASE_PENALTY -
      (recentReasons.includes(reason) ? REPEATED_REASON_PENALTY : 0)
    );
  }

  function buildQuietReason({ area }: SelectedTask): string {
    // Three reasons are visible per day, so the next day starts three templates later.
    const template = getCyclicItem(QUIET_REASONS, getEpochDay(date) * 3 + usedReasons.length);
    return fillTemplate(template, { ...moodValues, area: AREA_NOUNS[area] });
  }

  return function buildReason(selected) {
    const reason = isQuiet
      ? buildQuietReason(selected)
      : findMaxItem(listReasons(selected, mood), scoreReason);
    usedReasons.push(reason);
    return reason;
  };
}
