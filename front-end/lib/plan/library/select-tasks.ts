import { TASKS_BY_AREA } from '@/content/tasks';
import type { LibraryTask } from '@/content/tasks/library-task';
import type { Topic } from '@/content/topics';
import type { Area, DateString, Day, Mood } from '@/types/journal';

import type { Mention } from './find-mentions';
import { getMoodLevel } from './mood-level';
import { findMaxItem, hashToFraction } from './variation';

export interface SelectionContext {
  date: DateString;
  mood: Mood;
  hour: number;
  areas: Area[];
  mentions: Mention[];
  /** The topics of `planInput`, which outrank those of `moodNote`. */
  planTopics: Topic[];
  /** Restricts the selection to gentle tasks and prefers the minimal ones. */
  isQuiet: boolean;
  recentDays: Day[];
}

export interface SelectedTask {
  task: LibraryTask;
  area: Area;
  mention: Mention | undefined;
}

interface Candidate {
  task: LibraryTask;
  area: Area;
  baseScore: number;
}

const FIRST_DAYLIGHT_HOUR = 6;
const LAST_DAYLIGHT_HOUR = 16;
const LOW_ENERGY_TOPICS: Topic[] = ['illness', 'tiredness', 'sleep'];

// The magnitudes set the priorities: spread over areas, then no repeat of the last two days,
// then a topic of planInput, then a topic of moodNote, then older repeats, effort and a seeded
// tiebreak. Only an action match can repeat a task of two days ago.
const REPEATED_AREA_PENALTY = 1000;
const RECENCY_PENALTIES = [400, 250, 70, 50, 40, 34, 30, 26, 22, 18, 15, 12, 10, 8];
const MATCH_BONUS = { planInput: 190, moodNote: 95 };
const SUBJECT_MATCH_BONUS = 25;
const ACTION_MATCH_BONUS = 75;
const TOPIC_RANK_PENALTY = 20;
const RECENT_AREA_PENALTY = 8;
const HIGH_MOOD_EFFORT_BONUS = 12;
const LOW_ENERGY_EFFORT_PENALTY = 22;
const QUIET_MINIMAL_EFFORT_BONUS = 500;
const MAX_TIEBREAK_SCORE = 20;

function isEligible(task: LibraryTask, { mood, hour, isQuiet }: SelectionContext): boolean {
  const isDaylight = hour >= FIRST_DAYLIGHT_HOUR && hour <= LAST_DAYLIGHT_HOUR;
  const needsGentleTask = isQuiet || getMoodLevel(mood) === 'low';
  return (task.effort !== 'moderate' || !needsGentleTask) && (isDaylight || !task.needsDaylight);
}

function getEffortScore(task: LibraryTask, { mood, isQuiet, mentions }: SelectionContext): number {
  if (isQuiet) return task.effort === 'minimal' ? QUIET_MINIMAL_EFFORT_BONUS : 0;
  if (task.effort !== 'moderate') return 0;
  if (mentions.some(({ topic }) => LOW_ENERGY_TOPICS.includes(topic)))
    return -LOW_ENERGY_EFFORT_PENALTY;
  return getMoodLevel(mood) === 'high' ? HIGH_MOOD_EFFORT_BONUS : 0;
}

/** Maps the text of each recent task to the penalty for its latest use. */
function getRecencyPenalties(recentDays: Day[]): Map<string, number> {
  const penalties = new Map<string, number>();
  recentDays.forEach(({ tasks }, index) => {
    for (const { text } of tasks) {
      if (!penalties.has(text)) penalties.set(text, RECENCY_PENALTIES[index] ?? 0);
    }
  });
  return penalties;
}

function listCandidates(context: SelectionContext): Candidate[] {
  const { areas, recentDays, date } = context;
  const recencyPenalties = getRecencyPenalties(recentDays);
  return areas.flatMap((area) => {
    const isRecentArea = recentDays[0]?.tasks.some((task) => task.area === area);
    return TASKS_BY_AREA[area]
      .filter((task) => isEligible(task, context))
      .map((task) => {
        const baseScore =
          getEffortScore(task, context) +
          hashToFraction(date + task.text) * MAX_TIEBREAK_SCORE -
          (recencyPenalties.get(task.text) ?? 0) -
          (isRecentArea ? RECENT_AREA_PENALTY : 0);
        return { task, area, baseScore };
      });
  });
}

function getMatchScore(task: LibraryTask, mention: Mention, planTopics: Topic[]): number {
  const { topic, kind, clause } = mention;
  const isFeeling = kind === 'feeling' || kind === 'positiveFeeling';
  return (
    MATCH_BONUS[planTopics.includes(topic) ? 'planInput' : 'moodNote'] +
    (isFeeling ? 0 : SUBJECT_MATCH_BONUS) +
    (task.actionPattern?.test(clause) ? ACTION_MATCH_BONUS : 0) -
    task.topics.indexOf(topic) * TOPIC_RANK_PENALTY
  );
}

/** Returns the best candidate to show beside `companions`, whose mentions are not repeated. */
function findBestTask(
  candidates: Candidate[],
  { mentions, planTopics }: SelectionContext,
  companions: SelectedTask[],
): SelectedTask {
  const unusedMentions = mentions.filter((mention) =>
    companions.every((companion) => companion.mention !== mention),
  );
  const scoredTasks = candidates.map(({ task, area, baseScore }) => {
    const matches = unusedMentions.filter(({ topic }) => task.topics.includes(topic));
    const mention =
      matches.length > 0
        ? findMaxItem(matches, (match) => getMatchScore(task, match, planTopics))
        : undefined;
    const areaCount = companions.filter((companion) => companion.area === area).length;
    const score =
      baseScore +
      (mention ? getMatchScore(task, mention, planTopics) : 0) -
      areaCount * REPEATED_AREA_PENALTY;
    return { task, area, mention, score };
  });
  return findMaxItem(scoredTasks, ({ score }) => score);
}

/** Selects seven distinct tasks: slots 1 to 3, and two alternates each for slots 2 and 3. */
export function selectTasks(context: SelectionContext): {
  tasks: SelectedTask[];
  alternates: SelectedTask[][];
} {
  let candidates = listCandidates(context);

  function takeTask(companions: SelectedTask[]): SelectedTask {
    const selected = findBestTask(candidates, context, companions);
    candidates = candidates.filter(({ task }) => task !== selected.task);
    return selected;
  }

  function takeAlternates(remainingTasks: SelectedTask[]): SelectedTask[] {
    const firstAlternate = takeTask(remainingTasks);
    return [firstAlternate, takeTask([...remainingTasks, firstAlternate])];
  }

  const first = takeTask([]);
  const second = takeTask([first]);
  const third = takeTask([first, second]);
  return {
    tasks: [first, second, third],
    alternates: [takeAlternates([first, third]), takeAlternates([first, second])],
  };
}
