import { parseDate } from '@/lib/day/dates';
import { buildLibraryPlan } from '@/lib/plan/library/build-library-plan';
import { buildLibraryReflection } from '@/lib/plan/library/build-library-reflection';
import { getMoodLevel } from '@/lib/plan/library/mood-level';
import {
  getCyclicItem,
  hashToFraction,
  pickItem,
  pickUnusedText,
} from '@/lib/plan/library/variation';
import type { Area, DateString, Mood, Plan, StoredDay, Task, TaskSlot } from '@/types/journal';

import { ACTIVITIES, type DemoActivity } from './demo-activities';
import { CARRY_LINES, EVENING_ENDINGS, MOOD_NOTES } from './demo-answers';
import { getDemoMood } from './get-demo-mood';

export interface DemoDayOptions {
  date: DateString;
  /** Unique to the date and the history. */
  seed: string;
  areas: Area[];
  isClosed: boolean;
  recentDays: StoredDay[];
}

const TASK_SLOTS: TaskSlot[] = [1, 2, 3];
const CHECK_IN_HOUR = 8;
const SWAP_RATE = 0.1;
const EMPTY_MOOD_NOTE_RATE = 0.06;
const EVENING_ENDING_RATE = 0.4;
const CARRY_RATE = 0.7;

function buildUuid(seed: string): string {
  const hex = [0, 1, 2, 3]
    .map((part) => (hashToFraction(`${part} ${seed}`) * 2 ** 32).toString(16).padStart(8, '0'))
    .join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}

function getDoneRate(mood: Mood, durationMinutes: number | null): number {
  return 0.3 + mood * 0.09 + ((durationMinutes ?? 0) <= 5 ? 0.12 : 0);
}

function buildTask(
  plan: Plan,
  slot: TaskSlot,
  mood: Mood,
  { seed, isClosed }: DemoDayOptions,
): Task {
  const taskSeed = `${seed} slot ${slot}`;
  const swappable = slot > 1;
  const alternates = swappable ? getCyclicItem(plan.alternates, slot - 2) : [];
  const swapped = swappable && hashToFraction(`swap ${taskSeed}`) < SWAP_RATE;
  const content = swapped ? pickItem(alternates, taskSeed) : getCyclicItem(plan.tasks, slot - 1);
  const doneRate = getDoneRate(mood, content.durationMinutes) * (isClosed ? 1 : 0.5);
  const undoneOutcome = isClosed ? 'not_happened' : 'open';
  return {
    id: buildUuid(taskSeed),
    ...content,
    slot,
    swappable,
    swapped,
    outcome: hashToFraction(`done ${taskSeed}`) < doneRate ? 'done' : undoneOutcome,
    swapOptions: alternates.map((alternate, index) => ({
      id: buildUuid(`${taskSeed} option ${index}`),
      ...alternate,
    })),
  };
}

function pickActivity({ date, seed, areas, recentDays }: DemoDayOptions): DemoActivity {
  const isWeekend = [0, 6].includes(parseDate(date).day());
  const activities = areas
    .filter((area) => !isWeekend || area !== 'Work')
    .flatMap((area) => ACTIVITIES[area]);
  const planInputs = activities.map(({ planInput }) => planInput);
  const recentInputs = recentDays.slice(0, 8).map(({ planInput }) => planInput);
  return getCyclicItem(
    activities,
    planInputs.indexOf(pickUnusedText(planInputs, recentInputs, `activity ${seed}`)),
  );
}

function closeDay(
  day: StoredDay,
  activity: DemoActivity,
  { seed, recentDays }: DemoDayOptions,
): StoredDay {
  const moodLevel = getMoodLevel(day.mood);
  const doneCount = day.tasks.filter((task) => task.outcome === 'done').length;
  const eveningAnswer = activity.eveningAnswers[doneCount >= 2 ? 0 : 1];
  const ending = pickItem(EVENING_ENDINGS[moodLevel], `ending ${seed}`);
  const recentCarryLines = recentDays.map(({ eveningCarry }) => eveningCarry);
  const closedDay: StoredDay = {
    ...day,
    state: 'closed',
    eveningHappened:
      hashToFraction(`has ending ${seed}`) < EVENING_ENDING_RATE
        ? `${eveningAnswer} ${ending}`
        : eveningAnswer,
    eveningCarry:
      hashToFraction(`has carry ${seed}`) < CARRY_RATE
        ? pickUnusedText(CARRY_LINES[moodLevel], recentCarryLines, `carry ${seed}`)
        : '',
  };
  return { ...closedDay, reflection: buildLibraryReflection(closedDay, recentDays) };
}

export function buildDemoDay(options: DemoDayOptions): StoredDay {
  const { date, seed, areas, isClosed, recentDays } = options;
  const mood = getDemoMood(date);
  const activity = pickActivity(options);
  const recentNotes = recentDays.map(({ moodNote }) => moodNote);
  const moodNote =
    hashToFraction(`has note ${seed}`) < EMPTY_MOOD_NOTE_RATE
      ? ''
      : pickUnusedText(MOOD_NOTES[mood], recentNotes, `note ${seed}`);
  const morning = {
    date,
    mood,
    moodNote,
    planInput: activity.planInput,
    areasToday: areas,
    safetyFlag: false,
  };
  const plan = buildLibraryPlan({ hour: CHECK_IN_HOUR, recentDays, ...morning });
  const day: StoredDay = {
    id: buildUuid(seed),
    ...morning,
    state: 'morning_done',
    dayLine: plan.dayLine,
    eveningHappened: '',
    eveningCarry: '',
    reflection: '',
    conflictAnswers: [],
    tasks: TASK_SLOTS.map((slot) => buildTask(plan, slot, mood, options)),
    // At UTC+14 this is still within `date`, so a past day never has a future timestamp.
    updatedAt: `${date}T08:00:00.000Z`,
  };
  return isClosed ? closeDay(day, activity, options) : day;
}
