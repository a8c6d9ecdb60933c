import type { SqlConnection } from '@/types/database';
import type { DateString, StoredDay, Timestamp } from '@/types/journal';

import { buildSearchText } from './search-text';
import { LOCAL_WRITE_ASSIGNMENTS } from './sql';

// Each statement takes one JSON array, so the statement count is the same for 1 day and 1,000.

export interface DayTombstone {
  date: DateString;
  updatedAt: Timestamp;
}

const CONTENT_COLUMNS = {
  id: 'id',
  state: 'state',
  mood: 'mood',
  areas_today: 'areasToday',
  safety_flag: 'safetyFlag',
  mood_note: 'moodNote',
  plan_input: 'planInput',
  day_line: 'dayLine',
  evening_happened: 'eveningHappened',
  evening_carry: 'eveningCarry',
  reflection: 'reflection',
  conflict_answers: 'conflictAnswers',
  search_text: 'searchText',
};
const COLUMN_NAMES = Object.keys(CONTENT_COLUMNS);
const FIELD_NAMES = Object.values(CONTENT_COLUMNS);

// A tombstone has no content fields, so they are written as NULL.
// `WHERE true` lets SQLite parse ON CONFLICT after a SELECT.
const UPSERT_DAYS = `
  INSERT INTO days (date, updated_at, deleted, ${COLUMN_NAMES.join(', ')})
  SELECT value ->> 'date', value ->> 'updatedAt', value ->> 'id' IS NULL,
    ${FIELD_NAMES.map((name) => `value ->> '${name}'`).join(', ')}
  FROM json_each(?) WHERE true
  ON CONFLICT (date) DO UPDATE SET updated_at = excluded.updated_at, deleted = excluded.deleted,
    ${COLUMN_NAMES.map((name) => `${name} = excluded.${name}`).join(', ')}`;

const DELETE_TASKS = 'DELETE FROM tasks WHERE day_date IN (SELECT value FROM json_each(?))';

const INSERT_TASKS = `
  INSERT INTO tasks
    (day_date, slot, id, text, reason, area, duration_minutes, swappable, swapped, outcome)
  SELECT value ->> 'date', value ->> 'slot', value ->> 'id', value ->> 'text', value ->> 'reason',
    value ->> 'area', value ->> 'durationMinutes', value ->> 'swappable', value ->> 'swapped',
    value ->> 'outcome'
  FROM json_each(?)`;

const INSERT_SWAP_OPTIONS = `
  INSERT INTO swap_options (day_date, slot, option_index, id, text, reason, area, duration_minutes)
  SELECT value ->> 'date', value ->> 'slot', value ->> 'optionIndex', value ->> 'id',
    value ->> 'text', value ->> 'reason', value ->> 'area', value ->> 'durationMinutes'
  FROM json_each(?)`;

/** Replaces the content of each day or tombstone, and leaves the sync columns unchanged. */
export async function writeDayRecords(
  connection: SqlConnection,
  records: (StoredDay | DayTombstone)[],
): Promise<void> {
  const days = records.filter((record) => 'tasks' in record);
  const dayRows = records.map((record) =>
    'tasks' in record
      ? { ...record, tasks: undefined, searchText: buildSearchText(record) }
      : record,
  );
  const taskRows = days.flatMap(({ date, tasks }) =>
    tasks.map((task) => ({ ...task, swapOptions: undefined, date })),
  );
  const swapOptionRows = days.flatMap(({ date, tasks }) =>
    tasks.flatMap(({ slot, swapOptions }) =>
      swapOptions.map((option, optionIndex) => ({ ...option, date, slot, optionIndex })),
    ),
  );

  await connection.runAsync(UPSERT_DAYS, [JSON.stringify(dayRows)]);
  await connection.runAsync(DELETE_TASKS, [serializeDates(records)]);
  await connection.runAsync(INSERT_TASKS, [JSON.stringify(taskRows)]);
  await connection.runAsync(INSERT_SWAP_OPTIONS, [JSON.stringify(swapOptionRows)]);
}

/** Writes each day or tombstone as a change made on this device. */
export async function saveDayRecords(
  connection: SqlConnection,
  records: (StoredDay | DayTombstone)[],
): Promise<void> {
  await writeDayRecords(connection, records);
  await connection.runAsync(
    `UPDATE days SET ${LOCAL_WRITE_ASSIGNMENTS} WHERE date IN (SELECT value FROM json_each(?))`,
    [serializeDates(records)],
  );
}

function serializeDates(records: { date: DateString }[]): string {
  return JSON.stringify(records.map((record) => record.date));
}
