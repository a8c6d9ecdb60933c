import * as z from 'zod/mini';

import { MAX_TASK_DURATION_MINUTES, TextLimits } from '@/constants/limits';
import { createTextSchema } from '@/lib/text/text-schema';
import type { Area, Plan } from '@/types/journal';

const safetyFlagSchema = z.prefault(z.boolean(), false);

function hasDistinctTasks({ tasks, alternates }: Plan): boolean {
  const texts = [...tasks, ...alternates.flat()].map(({ text }) => text.toLowerCase());
  return new Set(texts).size === texts.length;
}

/** Rejects a wrong count or length, a task outside `areasToday`, and repeated tasks. */
export function createPlanSchema(areasToday: Area[]) {
  const durationSchema = z.int().check(z.gte(1), z.lte(MAX_TASK_DURATION_MINUTES));
  const taskSchema = z.object({
    text: createTextSchema(TextLimits.taskText),
    reason: createTextSchema(TextLimits.taskReason),
    area: z.enum(areasToday),
    durationMinutes: z.prefault(z.nullable(durationSchema), null),
  });
  return z
    .object({
      dayLine: createTextSchema(TextLimits.dayLine),
      tasks: z.array(taskSchema).check(z.length(3)),
      alternates: z.array(z.array(taskSchema).check(z.length(2))).check(z.length(2)),
      safetyFlag: safetyFlagSchema,
    })
    .check(z.refine(hasDistinctTasks));
}

export const reflectionSchema = z.object({
  reflection: createTextSchema(TextLimits.reflection),
  safetyFlag: safetyFlagSchema,
});

/** A flagged response counts even if the rest of it is invalid, since the rest is discarded. */
export const flaggedOutputSchema = z.object({ safetyFlag: z.literal(true) });
