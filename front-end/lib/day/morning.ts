import { deleteMorningDraft } from '@/db/draft-repository';
import type { DateString, MorningAnswers, Plan, StoredDay, Task, TaskSlot } from '@/types/journal';
import type { IdGenerator, Services } from '@/types/services';

import { mergeAnswers } from './answers';
import { saveDayChange, transformDay } from './update-day';

export interface PlannedMorning {
  date: DateString;
  answers: MorningAnswers;
  plan: Plan;
  safetyFlag: boolean;
}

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

/** Creates the day. If it already exists, its plan stays and it gains the answers. */
export function saveMorning(
  { database, clock, idGenerator }: Pick<Services, 'database' | 'clock' | 'idGenerator'>,
  { date, answers, plan, safetyFlag }: PlannedMorning,
): Promise<StoredDay> {
  return database.transact(async (connection) => {
    await deleteMorningDraft(connection);

    const existingDay = await transformDay(connection, clock, date, (day) => {
      const mergedDay = mergeAnswers(day, answers);
      return safetyFlag && !mergedDay.safetyFlag ? { ...mergedDay, safetyFlag } : mergedDay;
    });
    if (existingDay) return existingDay;

    const day: StoredDay = {
      ...answers,
      id: idGenerator.generateUuid(),
      date,
      state: 'morning_done',
      dayLine: plan.dayLine,
      eveningHappened: '',
      eveningCarry: '',
      reflection: '',
      safetyFlag,
      conflictAnswers: [],
      tasks: buildTasks(plan, idGenerator),
      updatedAt: clock.getNow().toISOString(),
    };
    await saveDayChange(connection, day);
    return day;
  });
}
