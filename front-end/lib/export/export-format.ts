import * as z from 'zod/mini';

// The parser's imports are relative, so that a Node script can load it without the `@/` alias.
import { MAX_AREA_COUNT, MAX_TASK_DURATION_MINUTES, TextLimits } from '../../constants/limits';
import {
  ANSWER_FIELDS,
  AREAS,
  MOODS,
  type Day,
  type Profile,
  type Recap,
  type Timestamp,
} from '../../types/journal';
import { countCodePoints } from '../text/text-length';
import { createTextSchema } from '../text/text-schema';

export const EXPORT_FORMAT = 'morrow-journal';
export const EXPORT_VERSION = 1;

/** Holds 20 years in which every text is at its limit and consists of 4-byte characters. */
export const MAX_FILE_MEGABYTES = 200;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000;

export interface ExportFile {
  format: typeof EXPORT_FORMAT;
  version: typeof EXPORT_VERSION;
  exportedAt: Timestamp;
  profile: Profile | null;
  /** Oldest first, with lapse applied. */
  days: Day[];
  recaps: Recap[];
}

// These schemas are at least as strict as the server's, so that every imported record can sync.

/** The app can exceed it before a sync, so a longer list is truncated as on the server. */
const MAX_CONFLICT_ANSWER_COUNT = 200;

function hasSupportedYear(value: string): boolean {
  return value >= '1900' && value < '9000';
}

function hasNoDuplicates(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

function createBoundedText(maxLength: number) {
  return createTextSchema(maxLength, 0);
}

export const dateSchema = z.iso.date().check(z.refine(hasSupportedYear));

/** Accepts the forms that other tools write: a space for `T`, and an offset without a colon. */
function normalizeTimestamp(timestamp: string): string {
  return timestamp.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export const timestampSchema = z.pipe(
  z.string().check(z.overwrite(normalizeTimestamp), z.iso.datetime({ offset: true })),
  z.pipe(
    z.transform((timestamp: string) => new Date(timestamp).toISOString()),
    z.string().check(z.refine(hasSupportedYear)),
  ),
);

const areasSchema = z
  .array(z.enum(AREAS))
  .check(z.minLength(1), z.maxLength(MAX_AREA_COUNT), z.refine(hasNoDuplicates));

const swapOptionSchema = z.object({
  id: z.guid(),
  text: createBoundedText(TextLimits.taskText),
  reason: createBoundedText(TextLimits.taskReason),
  area: z.enum(AREAS),
  durationMinutes: z.nullable(z.int().check(z.gte(1), z.lte(MAX_TASK_DURATION_MINUTES))),
});

const taskSchema = z.extend(swapOptionSchema, {
  slot: z.literal([1, 2, 3]),
  swappable: z.boolean(),
  swapped: z.boolean(),
  outcome: z.enum(['open', 'done', 'not_happened']),
  swapOptions: z.array(swapOptionSchema).check(z.maxLength(2)),
});

// A conflict answer can replace the answer of its field, so it has that field's limit.
const conflictAnswerSchema = z
  .object({ field: z.enum(ANSWER_FIELDS), text: createBoundedText(TextLimits.eveningHappened) })
  .check(z.refine(({ field, text }) => countCodePoints(text) <= TextLimits[field]));

export const daySchema = z.object({
  id: z.guid(),
  date: dateSchema,
  state: z.enum(['morning_done', 'closed', 'lapsed']),
  mood: z.literal(MOODS),
  areasToday: areasSchema,
  moodNote: createBoundedText(TextLimits.moodNote),
  planInput: createBoundedText(TextLimits.planInput),
  dayLine: createBoundedText(TextLimits.dayLine),
  eveningHappened: createBoundedText(TextLimits.eveningHappened),
  eveningCarry: createBoundedText(TextLimits.eveningCarry),
  reflection: createBoundedText(TextLimits.reflection),
  safetyFlag: z.boolean(),
  conflictAnswers: z
    .array(conflictAnswerSchema)
    .check(z.overwrite((answers) => answers.slice(-MAX_CONFLICT_ANSWER_COUNT))),
  updatedAt: timestampSchema,
  tasks: z.array(taskSchema).check(
    z.length(3),
    z.refine((tasks) => hasNoDuplicates(tasks.map((task) => task.slot))),
  ),
});

export const recapSchema = z.object({
  id: z.guid(),
  kind: z.enum(['week', 'month']),
  periodStart: dateSchema,
  periodEnd: dateSchema,
  worked: createBoundedText(TextLimits.recapWorked),
  suggestion: createBoundedText(TextLimits.recapSuggestion),
  daysCheckedIn: z.int().check(z.gte(0), z.lte(31)),
  tasksDone: z.int().check(z.gte(0), z.lte(31 * 3)),
  moodAvg: z.nullable(z.number().check(z.gte(1), z.lte(5))),
  generatedAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const profileSchema = z.object({
  id: z.guid(),
  areas: areasSchema,
  morningTime: z.iso.time({ precision: -1 }),
  eveningTime: z.iso.time({ precision: -1 }),
  healthEnabled: z.boolean(),
  modelConsent: z.nullable(z.boolean()),
  timezone: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
