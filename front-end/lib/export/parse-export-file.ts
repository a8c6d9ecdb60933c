import * as z from 'zod/mini';

import type { DateString, Day } from '../../types/journal';

import { ExportFileError } from './export-file-error';
import {
  dateSchema,
  daySchema,
  EXPORT_FORMAT,
  EXPORT_VERSION,
  MAX_FILE_BYTE_COUNT,
  profileSchema,
  recapSchema,
  timestampSchema,
  type ExportFile,
} from './export-format';

const formatSchema = z.object({ format: z.literal(EXPORT_FORMAT) });
const newerVersionSchema = z.object({ version: z.number().check(z.gt(EXPORT_VERSION)) });
const datedSchema = z.object({ date: dateSchema });

// Days are validated one at a time, so that an error can name the date.
const envelopeSchema = z.extend(formatSchema, {
  version: z.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  profile: z.nullable(profileSchema),
  days: z.array(z.unknown()),
  recaps: z.array(recapSchema),
});

export function assertFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTE_COUNT) return;
  throw new ExportFileError(
    { code: 'too_large' },
    `file is too large: byteCount must be at most ${MAX_FILE_BYTE_COUNT}, got ${byteCount}`,
  );
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const source = text.trim();
  if (source === '') throw new ExportFileError({ code: 'empty' }, 'file is empty');
  try {
    return JSON.parse(source);
  } catch {
    // The message of the SyntaxError is dropped, because it quotes the file.
    throw source.startsWith('{')
      ? new ExportFileError({ code: 'truncated' }, 'file is truncated or malformed JSON')
      : new ExportFileError({ code: 'not_json' }, 'file is not UTF-8 JSON');
  }
}

function assertSupportedFormat(json: unknown): void {
  if (!formatSchema.safeParse(json).success) {
    throw new ExportFileError(
      { code: 'other_format' },
      `file is not a Morrow export: format must be "${EXPORT_FORMAT}"`,
    );
  }
  const { data: newerFile } = newerVersionSchema.safeParse(json);
  if (newerFile) {
    throw new ExportFileError(
      { code: 'newer_version' },
      `file has a newer format: version must be ${EXPORT_VERSION}, got ${newerFile.version}`,
    );
  }
}

/** An export escapes U+FFFD, so a literal one stands for bytes that were not valid UTF-8. */
function assertValidEncoding(text: string): void {
  const index = text.indexOf('\ufffd');
  if (index === -1) return;
  throw new ExportFileError(
    { code: 'wrong_encoding' },
    `file encoding must be UTF-8, got an undecodable character at index ${index}`,
  );
}

function getFieldPath(error: z.core.$ZodError): string {
  return error.issues[0]?.path.join('.') ?? '';
}

function parseDay(value: unknown, dayIndex: number): Day {
  const result = daySchema.safeParse(value);
  if (result.success) return result.data;

  const date = datedSchema.safeParse(value).data?.date;
  if (date === undefined) {
    throw new ExportFileError(
      { code: 'invalid_date', dayIndex },
      `days.${dayIndex}.date must be a YYYY-MM-DD date in 1900..8999`,
    );
  }
  const fieldPath = getFieldPath(result.error);
  throw new ExportFileError(
    { code: 'invalid_day', date, fieldPath },
    `day ${date} has a missing or invalid ${fieldPath}`,
  );
}

function assertUniqueDates(days: Day[]): void {
  const seenDates = new Set<DateString>();
  for (const { date } of days) {
    if (seenDates.has(date)) {
      throw new ExportFileError(
        { code: 'duplicate_date', date },
        `days has duplicate date ${date}`,
      );
    }
    seenDates.add(date);
  }
}

/** Returns the validated file without unknown fields, or throws an `ExportFileError`. */
export function parseExportFile(text: string): ExportFile {
  // UTF-8 needs at least one byte for each UTF-16 code unit.
  assertFileSize(text.length);
  const json = parseJson(text);
  assertSupportedFormat(json);
  assertValidEncoding(text);

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) {
    const fieldPath = getFieldPath(envelope.error);
    throw new ExportFileError(
      { code: 'invalid_field', fieldPath },
      `file has a missing or invalid ${fieldPath}`,
    );
  }
  const days = envelope.data.days.map(parseDay);
  assertUniqueDates(days);
  return { ...envelope.data, days };
}
