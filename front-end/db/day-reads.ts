import type { SqlConnection, SqlValue } from '@/types/database';
import type { DateRange, DateString, StoredDay } from '@/types/journal';

import { selectJson, toJsonBoolean } from './sql';

const SWAP_OPTIONS_JSON = `json((
  SELECT json_group_array(json_object(
    'id', id, 'text', text, 'reason', reason, 'area', area, 'durationMinutes', duration_minutes
  ) ORDER BY option_index)
  FROM swap_options WHERE day_date = tasks.day_date AND slot = tasks.slot
))`;

const TASKS_JSON = `json((
  SELECT json_group_array(json_object(
    'id', id, 'slot', slot, 'text', text, 'reason', reason, 'area', area,
    'durationMinutes', duration_minutes, 'outcome', outcome,
    'swappable', ${toJsonBoolean('swappable')}, 'swapped', ${toJsonBoolean('swapped')},
    'swapOptions', ${SWAP_OPTIONS_JSON}
  ) ORDER BY slot)
  FROM tasks WHERE day_date = days.date
))`;

/** An SQL expression that builds a `StoredDay` from a `days` row, so a read is one statement. */
export const DAY_JSON = `json_object(
  'id', id, 'date', date, 'state', state, 'mood', mood, 'areasToday', json(areas_today),
  'moodNote', mood_note, 'planInput', plan_input, 'dayLine', day_line,
  'eveningHappened', evening_happened, 'eveningCarry', evening_carry, 'reflection', reflection,
  'safetyFlag', ${toJsonBoolean('safety_flag')}, 'conflictAnswers', json(conflict_answers),
  'updatedAt', updated_at, 'tasks', ${TASKS_JSON}
)`;

/** Selects days that are not deleted. `clause` is a condition, then any ordering and limit. */
export function selectDays(
  connection: SqlConnection,
  clause: string,
  parameters: SqlValue[],
): Promise<StoredDay[]> {
  const source = `SELECT ${DAY_JSON} AS json FROM days WHERE NOT deleted AND ${clause}`;
  return selectJson(connection, source, parameters);
}

export async function findDay(
  connection: SqlConnection,
  date: DateString,
): Promise<StoredDay | null> {
  const [day] = await selectDays(connection, 'date = ?', [date]);
  return day ?? null;
}

/** Returns the days of the range, oldest first. */
export function listDaysInRange(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<StoredDay[]> {
  return selectDays(connection, 'date BETWEEN ? AND ? ORDER BY date', [startDate, endDate]);
}

/** Returns up to `limit` days before `date`, newest first. */
export function listDaysBefore(
  connection: SqlConnection,
  date: DateString,
  limit: number,
): Promise<StoredDay[]> {
  return selectDays(connection, 'date < ? ORDER BY date DESC LIMIT ?', [date, limit]);
}

/** Returns up to `limit` closed days before `date`, newest first. */
export function listClosedDaysBefore(
  connection: SqlConnection,
  date: DateString,
  limit: number,
): Promise<StoredDay[]> {
  const clause = `state = 'closed' AND date < ? ORDER BY date DESC LIMIT ?`;
  return selectDays(connection, clause, [date, limit]);
}

/** Returns the latest unflagged day before `date` that has a carry line. */
export async function findLatestCarryDay(
  connection: SqlConnection,
  date: DateString,
): Promise<StoredDay | null> {
  const clause = `evening_carry <> '' AND NOT safety_flag AND date < ? ORDER BY date DESC LIMIT 1`;
  const [day] = await selectDays(connection, clause, [date]);
  return day ?? null;
}

export async function findFirstDate(connection: SqlConnection): Promise<DateString | null> {
  const [row] = await connection.getAllAsync<{ date: DateString }>(
    'SELECT date FROM days WHERE NOT deleted ORDER BY date LIMIT 1',
    [],
  );
  return row?.date ?? null;
}

export async function countDays(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ dayCount: number }>(
    'SELECT count(*) AS dayCount FROM days WHERE NOT deleted',
    [],
  );
  return row?.dayCount ?? 0;
}
