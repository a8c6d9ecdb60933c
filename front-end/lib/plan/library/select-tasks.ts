import { TASKS_BY_AREA } from '@/content/tasks';
import type { LibraryTask } from '@/content/tasks/library-task';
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

// The magnitudes set the priorities: spread over areas, then no repeat of the last two days,
// then a topic match, then older repeats, effort and a seeded tiebreak.
const REPEATED_AREA_PENALTY = 1000;
const RECENCY_PENALTIES = [400, 250, 70, 50, 40, 34, 30, 26, 22, 18, 15, 12, 10, 8];
const MATCH_BONUS = { subject: 170, feeling: 130 };
const TOPIC_RANK_PENALTY = 15;
const RECENT_AREA_PENALTY = 8;
const HIGH_MOOD_EFFORT_BONUS = 12;
const QUIET_MINIMAL_EFFORT_BONUS = 500;
const MAX_TIEBREAK_SCORE = 20;

function isEligible(task: LibraryTask, { mood, hour, isQuiet }: SelectionContext): boolean {
  const isDaylight = hour >= FIRST_DAYLIGHT_HOUR && hour <= LAST_DAYLIGHT_HOUR;
  const needsGentleTask = isQuiet || getMoodLevel(mood) === 'low';
  return (task.effort !== 'moderate' || !needsGentleTask) && (isDaylight || !task.needsDaylight);
}

function getEffortScore(task: LibraryTask, { mood, isQuiet }: SelectionContext): number {
  if (isQuiet) return task.effort === 'minimal' ? QUIET_MINIMAL_EFFORT_BONUS : 0;
  return getMoodLevel(mood) === 'high' && task.effort === 'moderate' ? HIGH_MOOD_EFFORT_BONUS : 0;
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

function getMatchScore(task: LibraryTask, mention: Mention): number {
  return MATCH_BONUS[mention.kind] - task.topics.indexOf(mention.topic) * TOPIC_RANK_PENALTY;
}

/** Returns the best candidate to show beside `companions`, whose mentions are not repeated. */
function findBestTask(
  candidates: Candidate[],
  mentions: Mention[],
  companions: SelectedTask[],
): SelectedTask {
  const unusedMentions = mentions.filter((mention) =>
    companions.every((companion) => companion.mention !== mention),
  );
  const scoredTasks = candidates.map(({ task, area, baseScore }) => {
    const matches = unusedMentions.filter(({ topic }) => task.topics.includes(topic));
    const mention =
      matches.length > 0 ? findMaxItem(matches, (match) => getMatchScore(task, match)) : undefined;
    const areaCount = companions.filter((companion) => companion.area === area).length;
    const score =
      baseScore + (mention ? getMatchScore(task, mention) : 0) - areaCount * REPEATED_AREA_PENALTY;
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
    const selected = findBestTask(candidates, context.mentions, companions);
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
