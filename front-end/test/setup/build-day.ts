import { randomUUID } from 'node:crypto';

import type { Area, StoredDay, Task, TaskOutcome, TaskSlot } from '@/types/journal';

const TASK_TEXTS: [string, Area][] = [
  ['Write three bullet points for the review', 'Work'],
  ['Step outside before your next coffee', 'Body'],
  ['Send your sister one line', 'People'],
];

function buildTask(index: number, outcome: TaskOutcome): Task {
  const [text, area] = TASK_TEXTS[index]!;
  const alternateTexts = index === 0 ? [] : ['First', 'Second'];
  return {
    id: randomUUID(),
    slot: (index + 1) as TaskSlot,
    text,
    reason: `A small step for ${area}.`,
    area,
    durationMinutes: 5,
    swappable: index > 0,
    swapped: false,
    outcome,
    swapOptions: alternateTexts.map((ordinal) => ({
      id: randomUUID(),
      text: `${ordinal} alternate for slot ${index + 1}`,
      reason: `Another small step for ${area}.`,
      area,
      durationMinutes: 3,
    })),
  };
}

export function buildDay({
  date = '2027-01-19',
  outcomes = ['open', 'open', 'open'],
  ...overrides
}: Partial<StoredDay> & { outcomes?: TaskOutcome[] } = {}): StoredDay {
  return {
    id: randomUUID(),
    date,
    state: 'morning_done',
    mood: 3,
    moodNote: 'Slept badly.',
    planInput: 'The review is looming.',
    areasToday: ['Body', 'Work', 'People'],
    dayLine: 'One thing at a time is still moving.',
    eveningHappened: '',
    eveningCarry: '',
    reflection: '',
    safetyFlag: false,
    conflictAnswers: [],
    tasks: outcomes.map((outcome, index) => buildTask(index, outcome)),
    updatedAt: `${date}T08:00:00.000Z`,
    ...overrides,
  };
}

export function buildClosedDay(overrides: Parameters<typeof buildDay>[0] = {}): StoredDay {
  return buildDay({
    state: 'closed',
    outcomes: ['done', 'done', 'not_happened'],
    eveningHappened: 'Got the notes done.',
    eveningCarry: 'Go outside first.',
    reflection: 'You started tired and still made the big thing smaller.',
    ...overrides,
  });
}

export function getOutcomes(day: { tasks: Task[] }): TaskOutcome[] {
  return day.tasks.map((task) => task.outcome);
}
