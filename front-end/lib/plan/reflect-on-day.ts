import * as z from 'zod/mini';

import { requestReflection } from '@/api/generation';
import { setSafetyFlag } from '@/lib/day/answers';
import { updateDay, type JournalServices } from '@/lib/day/update-day';
import { callModel } from '@/lib/model/call-model';
import { isModelReachable, type ModelServices } from '@/lib/model/model-access';
import type { StoredDay } from '@/types/journal';

import { buildLibraryReflection } from './library/build-library-reflection';
import { flaggedOutputSchema, reflectionSchema } from './plan-schema';

function buildRequest({ mood, dayLine, tasks, eveningHappened, eveningCarry }: StoredDay) {
  const taskSummaries = tasks.map(({ text, area, outcome }) => ({ text, area, outcome }));
  return { mood, dayLine, tasks: taskSummaries, eveningHappened, eveningCarry };
}

/** Replaces the library reflection of a closed day with the model's, if the model gives one. */
export async function reflectOnDay(
  services: ModelServices & JournalServices,
  closedDay: StoredDay,
): Promise<{ isFlaggedByModel: boolean }> {
  if (closedDay.safetyFlag || !(await isModelReachable(services))) {
    return { isFlaggedByModel: false };
  }

  const request = buildRequest(closedDay);
  const output = await callModel({
    sendRequest: (signal) => requestReflection(services, request, signal),
    outputSchema: z.union([flaggedOutputSchema, reflectionSchema]),
  });
  if (!output) return { isFlaggedByModel: false };

  await updateDay(services, closedDay.date, (day) => {
    if (day.id !== closedDay.id) return day;
    if (!('reflection' in output)) {
      const flaggedDay = setSafetyFlag(day);
      return { ...flaggedDay, reflection: buildLibraryReflection(flaggedDay, []) };
    }
    // After an edit, the reflection could repeat words that the user removed.
    const isUnchanged = JSON.stringify(buildRequest(day)) === JSON.stringify(request);
    return isUnchanged && !day.safetyFlag ? { ...day, reflection: output.reflection } : day;
  });
  return { isFlaggedByModel: output.safetyFlag };
}
