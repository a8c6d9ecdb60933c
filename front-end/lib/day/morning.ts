import { deleteMorningDraft } from '@/db/draft-repository';
import type { SqlConnection } from '@/types/database';
import type { DateString, MorningAnswers, Plan, StoredDay, Task, TaskSlot } from '@/types/journal';
import type { Clock, IdGenerator, Services } from '@/types/services';

import { mergeAnswers, setSafetyFlag } from './answers';
import { saveDayChange, transformDay, type JournalServices } from './update-day';

export interface MorningText extends Pick<MorningAnswers, 'moodNote' | 'planInput'> {
  date: DateString;
  safetyFlag: boolean;
}

export type Morning = MorningText & MorningAnswers;

function buildTasks(plan: Plan, idGenerator: IdGenerator): Task[] {
  const alternatesByTaskIndex = [[], ...plan.alternates];
  return plan.tasks.map((content, index) => ({
    ...content,
    id: idGenerator.generateUuid(),
    slot: (index + 1) as TaskSlot,
    swappable: index > 0,
    swapped: false,
    outcome: 'open',
    swapOptions: (alternatesByTaskIndex[index] ?? []).map((alternate) => ({
      ...alternate,
      id: idGenerator.generateUuid(),
    })),
  }));
}

function mergeMorningText(connection: SqlConnection, clock: Clock, text: MorningText) {
  return transformDay(connection, clock, text.date, (day) =>
    mergeAnswers(text.safetyFlag ? setSafetyFlag(day) : day, text),
  );
}

/** Creates the day. If it already exists, its plan stays and it gains the answers. */
export function saveMorning(
  { database, clock, idGenerator }: Pick<Services, 'database' | 'clock' | 'idGenerator'>,
  morning: Morning,
  plan: Plan,
): Promise<StoredDay> {
  return database.transact(async (connection) => {
    await deleteMorningDraft(connection);
    const existingDay = await mergeMorningText(connection, clock, morning);
    if (existingDay) return existingDay;

    const day: StoredDay = {
      ...morning,
      id: idGenerator.generateUuid(),
      state: 'morning_done',
      dayLine: plan.dayLine,
      eveningHappened: '',
      eveningCarry: '',
      reflection: '',
      conflictAnswers: [],
      tasks: buildTasks(plan, idGenerator),
      updatedAt: clock.getNow().toISOString(),
    };
    await saveDayChange(connection, day);
    return day;
  });
}

/** Moves an unsent morning's text into a day that another device planned. */
export function addMorningText({ database, clock }: JournalServices, text: MorningText) {
  return database.transact(async (connection) => {
    if (await mergeMorningText(connection, clock, text)) await deleteMorningDraft(connection);
  });
}
