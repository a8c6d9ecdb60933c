import { randomUUID } from 'node:crypto';

import { saveRecapRecords } from '@/db/recap-repository';
import { addDays } from '@/lib/day/dates';
import { buildClosedDay } from '@/test/setup/build-day';
import { editAnswer } from '@/test/setup/edit-answer';
import { ANSWER_FIELDS, type StoredDay } from '@/types/journal';

import type { SyncDevice } from './sync-device';

/** A Monday that has not lapsed on any device, however wrong its clock is. */
export const DATE = '2080-01-01';
export const NEXT_DATE = '2080-01-02';

export const DAY_MS = 86_400_000;

export function buildHistory(dayCount: number): StoredDay[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildClosedDay({ date: addDays('2010-01-01', index) }),
  );
}

/** Returns the non-empty answers of `day`, including its conflict answers. */
export function listAnswers(day: StoredDay): string[] {
  const conflictTexts = day.conflictAnswers.map((answer) => answer.text);
  return [...ANSWER_FIELDS.map((field) => day[field]), ...conflictTexts].filter(Boolean);
}

export function editMoodNote(device: SyncDevice, text: string) {
  return editAnswer(device.services, { date: DATE, field: 'moodNote', text });
}

/** Saves a recap of the week of `DATE`. */
export function saveRecap({ services }: SyncDevice, worked = 'Walking helped.') {
  const now = services.clock.getNow().toISOString();
  const recap = {
    id: randomUUID(),
    kind: 'week' as const,
    periodStart: DATE,
    periodEnd: addDays(DATE, 6),
    worked,
    suggestion: 'Walk again.',
    daysCheckedIn: 2,
    tasksDone: 3,
    moodAvg: 3.5,
    generatedAt: now,
    updatedAt: now,
  };
  return services.database.transact((connection) => saveRecapRecords(connection, [recap]));
}

/** Runs `write` while the clock of `device` shows a time `ageMs` earlier than it does now. */
export async function writeInPast(
  device: SyncDevice,
  ageMs: number,
  write: () => Promise<unknown>,
) {
  const { clockOffsetMs } = device.settings.getState();
  device.settings.setState({ clockOffsetMs: clockOffsetMs - ageMs });
  await write();
  device.settings.setState({ clockOffsetMs });
}
