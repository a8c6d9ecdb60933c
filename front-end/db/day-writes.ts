import type { SqlConnection } from '@/types/database';
import type { DateString, StoredDay, Timestamp } from '@/types/journal';

import { buildSearchText } from './search-text';
import { LOCAL_WRITE_ASSIGNMENTS } from './sql';

// Each statement takes one JSON array, so the statement count is the same for 1 day and 1,000.

export interface DayTombstone {
  date: DateString;
  updatedAt: Timestamp;
}

// Each of these maps a column name to the field that it stores.

const DAY_COLUMNS = {
  date: 'date',
  updated_at: 'updatedAt',
  deleted: 'deleted',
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
} as const;

const TASK_CONTENT_COLUMNS = {
  day_date: 'date',
  slot: 'slot',
  id: 'id',
  text: 'text',
  reason: 'reason',
  area: 'area',
  duration_minutes: 'durationMinutes',
} as const;

const TASK_COLUMNS = {
  ...TASK_CONTENT_COLUMNS,
  swappable: 'swappable',
  swapped: 'swapped',
  outcome: 'outcome',
} as const;

const SWAP_OPTION_COLUMNS = { ...TASK_CONTENT_COLUMNS, option_index: 'optionIndex' } as const;

/** Returns an INSERT whose parameter is the result of `serializeRows`. */
function buildInsert(tableName: string, columns: object): string {
  const columnNames = Object.keys(columns);
  // OFFSET stops SQLite from flattening the subquery, which would parse a row once per column.
  // `WHERE true` lets it parse an ON CONFLICT clause after the SELECT.
  return `
    INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT ${columnNames.map((_name, index) => `fields ->> ${index}`).join(', ')}
    FROM (SELECT jsonb(value) AS fields FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true`;
}

/** Writes each row as an array in column order. A missing field becomes NULL. */
function serializeRows<Field extends string>(
  rows: Partial<Record<NoInfer<Field>, unknown>>[],
  columns: Record<string, Field>,
): string {
  const fieldNames = Object.values(columns);
  return JSON.stringify(rows.map((row) => fieldNames.map((name) => row[name])));
}

const DAY_ASSIGNMENTS = Object.keys(DAY_COLUMNS)
  .filter((name) => name !== 'date')
  .map((name) => `${name} = excluded.${name}`);

const UPSERT_DAYS = `${buildInsert('days', DAY_COLUMNS)}
  ON CONFLICT (date) DO UPDATE SET ${DAY_ASSIGNMENTS.join(', ')}`;
const DELETE_TASKS = 'DELETE FROM tasks WHERE day_date IN (SELECT value FROM json_each(?))';
const INSERT_TASKS = buildInsert('tasks', TASK_COLUMNS);
const INSERT_SWAP_OPTIONS = buildInsert('swap_options', SWAP_OPTION_COLUMNS);

/** Replaces the content of each day or tombstone, and leaves the sync columns unchanged. */
export async function writeDayRecords(
  connection: SqlConnection,
  records: (StoredDay | DayTombstone)[],
): Promise<void> {
  const days = records.filter((record) => 'tasks' in record);
  const dayRows = records.map((record) =>
    'tasks' in record
      ? { ...record, deleted: false, searchText: buildSearchText(record) }
      : { ...record, deleted: true },
  );
  const taskRows = days.flatMap(({ date, tasks }) => tasks.map((task) => ({ ...task, date })));
  const swapOptionRows = taskRows.flatMap(({ date, slot, swapOptions }) =>
    swapOptions.map((option, optionIndex) => ({ ...option, date, slot, optionIndex })),
  );

  await connection.runAsync(UPSERT_DAYS, [serializeRows(dayRows, DAY_COLUMNS)]);
  await connection.runAsync(DELETE_TASKS, [serializeDates(records)]);
  await connection.runAsync(INSERT_TASKS, [serializeRows(taskRows, TASK_COLUMNS)]);
  await connection.runAsync(INSERT_SWAP_OPTIONS, [
    serializeRows(swapOptionRows, SWAP_OPTION_COLUMNS),
  ]);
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
