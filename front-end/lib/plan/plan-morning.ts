import * as z from 'zod/mini';

import { requestPlan } from '@/api/generation';
import { listClosedDaysBefore, listDaysBefore } from '@/db/day-reads';
import { RECENT_DAY_COUNT } from '@/lib/day/evening';
import { getJournalTime, isMorningHour } from '@/lib/day/journal-date';
import { applyLapse } from '@/lib/day/lapse';
import { saveMorning } from '@/lib/day/morning';
import { callModel } from '@/lib/model/call-model';
import { isModelReachable, type ModelServices } from '@/lib/model/model-access';
import { detectSelfHarm } from '@/lib/safety/detect-self-harm';
import { cleanText } from '@/lib/text/clean-text';
import type { DateString, MorningAnswers, StoredDay } from '@/types/journal';
import type { Services } from '@/types/services';

import { buildLibraryPlan } from './library/build-library-plan';
import { isQuietDay } from './library/is-quiet-day';
import { createPlanSchema, flaggedOutputSchema } from './plan-schema';

const CARRY_DAY_COUNT = 3;

export interface MorningSubmission extends MorningAnswers {
  /** Whether an earlier version of an answer was flagged. */
  safetyFlag: boolean;
  /** Stops waiting for the model and uses the library. */
  signal?: AbortSignal;
}

async function requestModelPlan(
  services: ModelServices,
  date: DateString,
  answers: MorningAnswers,
  signal?: AbortSignal,
) {
  if (!(await isModelReachable(services))) return null;

  const closedDays = await services.database.read((connection) =>
    listClosedDaysBefore(connection, date, CARRY_DAY_COUNT),
  );
  const carryLines = closedDays
    .filter((day) => day.eveningCarry !== '' && !isQuietDay(day))
    .map((day) => day.eveningCarry);

  return callModel({
    sendRequest: (callSignal) => requestPlan(services, { ...answers, carryLines }, callSignal),
    outputSchema: z.union([flaggedOutputSchema, createPlanSchema(answers.areasToday)]),
    signal,
  });
}

/** Saves today's plan: the model's if it is allowed, valid and in time, else the library's. */
export async function planMorning(
  services: ModelServices & Pick<Services, 'clock' | 'idGenerator'>,
  submission: MorningSubmission,
): Promise<{ day: StoredDay; isFlaggedByModel: boolean }> {
  const { journalDate: date, hour } = getJournalTime(services.clock);
  if (!isMorningHour(hour)) throw new RangeError(`hour must be 4..23, got ${hour}`);

  const answers: MorningAnswers = {
    mood: submission.mood,
    moodNote: cleanText(submission.moodNote),
    planInput: cleanText(submission.planInput),
    areasToday: submission.areasToday,
  };
  const isFlaggedOnDevice =
    submission.safetyFlag || [answers.moodNote, answers.planInput].some(detectSelfHarm);
  const modelPlan = isFlaggedOnDevice
    ? null
    : await requestModelPlan(services, date, answers, submission.signal);
  const isFlaggedByModel = modelPlan?.safetyFlag === true;
  const morning = { ...answers, date, safetyFlag: isFlaggedOnDevice || isFlaggedByModel };

  if (modelPlan && 'tasks' in modelPlan) {
    return { day: await saveMorning(services, morning, modelPlan), isFlaggedByModel };
  }

  const storedDays = await services.database.read((connection) =>
    listDaysBefore(connection, date, RECENT_DAY_COUNT),
  );
  const recentDays = storedDays.map((day) => applyLapse(day, date));
  const libraryPlan = buildLibraryPlan({ ...morning, hour, recentDays });
  return { day: await saveMorning(services, morning, libraryPlan), isFlaggedByModel };
}
