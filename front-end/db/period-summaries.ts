import type { SqlConnection } from '@/types/database';
import type { DateRange, Recap, RecapKind, StoredDay } from '@/types/journal';

import { RECAP_JSON } from './recap-repository';
import { selectJson } from './sql';

export interface PeriodSummary extends Pick<
  Recap,
  'kind' | 'periodStart' | 'periodEnd' | 'daysCheckedIn' | 'tasksDone'
> {
  moodAvg: number;
  moods: Pick<StoredDay, 'date' | 'mood'>[];
  /** Null if there is none, or if its counts show that it was written for different days. */
  recap: Recap | null;
}

interface PeriodFilter {
  kind: RecapKind;
  range: DateRange;
  minDayCount: number;
  limit: number;
}

/** The arguments of SQLite's `date` that move a date to the bounds of its period. */
const DATE_MODIFIERS: Record<RecapKind, { start: string; end: string }> = {
  week: { start: `'-6 days', 'weekday 1'`, end: `'+6 days'` },
  month: { start: `'start of month'`, end: `'+1 month', '-1 day'` },
};

/** Returns up to `limit` periods of `range` with at least `minDayCount` days, newest first. */
export function listPeriodSummaries(
  connection: SqlConnection,
  { kind, range, minDayCount, limit }: PeriodFilter,
): Promise<PeriodSummary[]> {
  const { start, end } = DATE_MODIFIERS[kind];
  const source = `
    WITH periods AS (
      SELECT date(date, ${start}) AS start_date, count(*) AS day_count, avg(mood) AS mean_mood
      FROM days WHERE NOT deleted AND date BETWEEN ?2 AND ?3
      GROUP BY start_date HAVING day_count >= ?4 ORDER BY start_date DESC LIMIT ?5
    ), counted_periods AS (
      SELECT *, date(start_date, ${end}) AS end_date, (
        SELECT count(*) FROM tasks
        WHERE outcome = 'done' AND day_date BETWEEN start_date AND date(start_date, ${end})
      ) AS done_count
      FROM periods
    )
    SELECT json_object(
      'kind', ?1, 'periodStart', start_date, 'periodEnd', end_date,
      'daysCheckedIn', day_count, 'tasksDone', done_count, 'moodAvg', mean_mood,
      'moods', json((
        SELECT json_group_array(json_object('date', date, 'mood', mood) ORDER BY date)
        FROM days WHERE NOT deleted AND date BETWEEN start_date AND end_date
      )),
      'recap', json((
        SELECT ${RECAP_JSON} FROM recaps
        WHERE NOT deleted AND kind = ?1 AND period_start = start_date
          AND days_checked_in = day_count AND tasks_done = done_count
      ))
    ) AS json
    FROM counted_periods ORDER BY start_date DESC`;
  const parameters = [kind, range.startDate, range.endDate, minDayCount, limit];
  return selectJson(connection, source, parameters);
}
