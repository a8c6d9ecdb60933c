import * as z from 'zod/mini';

import type { Schemas } from '@/api/api-error';
import { requestRecap } from '@/api/generation';
import type { ApiClient } from '@/api/send-request';
import { TextLimits } from '@/constants/limits';
import { callModel } from '@/lib/model/call-model';
import { isQuietDay } from '@/lib/plan/library/is-quiet-day';
import { createTextSchema } from '@/lib/text/text-schema';
import type { Day, RecapKind } from '@/types/journal';

const RECAP_TEXT_SCHEMA = z.object({
  worked: createTextSchema(TextLimits.recapWorked),
  suggestion: createTextSchema(TextLimits.recapSuggestion),
});

// Tasks are omitted too, because a model plan can repeat the words of the answers.
const QUIET_DAY_TEXT = {
  moodNote: '',
  planInput: '',
  eveningHappened: '',
  eveningCarry: '',
  tasks: [],
};

function buildRequestDay(day: Day): Schemas['RecapDay'] {
  const { date, mood, areasToday, moodNote, planInput, eveningHappened, eveningCarry } = day;
  if (isQuietDay(day)) return { date, mood, areasToday, ...QUIET_DAY_TEXT };
  const tasks = day.tasks.map(({ text, area, outcome }) => ({ text, area, outcome }));
  return { date, mood, areasToday, moodNote, planInput, eveningHappened, eveningCarry, tasks };
}

/** Resolves to the model's text, or to null on any failure. */
export function requestModelRecap(
  client: ApiClient,
  { kind, days }: { kind: RecapKind; days: Day[] },
) {
  const request = { kind, days: days.map(buildRequestDay) };
  return callModel({
    sendRequest: (signal) => requestRecap(client, request, signal),
    outputSchema: RECAP_TEXT_SCHEMA,
  });
}
