import { findDay, findLatestCarryDay, listDaysBefore } from '@/db/day-reads';
import { findEveningDraft, findMorningDraft } from '@/db/draft-repository';
import { isQuietDay } from '@/lib/plan/library/is-quiet-day';
import type { SqlConnection } from '@/types/database';
import type { DateString, StoredDay } from '@/types/journal';

import { getDayDifference } from './dates';

/** A gap of this many days since the last check-in counts as time away. */
const TIME_AWAY_DAY_COUNT = 4;

export interface CarryLine {
  date: DateString;
  text: string;
}

/** What the earlier days contribute to a morning that has not started. */
export interface MorningContext {
  visit: 'first' | 'regular' | 'after_time_away';
  carryLine: CarryLine | null;
  /** Yesterday's date, if that day lapsed. */
  lapsedDate: DateString | null;
}

export type TodayOverview =
  { day: StoredDay; hasDraft: boolean } | { day: null; hasDraft: boolean; context: MorningContext };

export async function readMorningContext(
  connection: SqlConnection,
  journalDate: DateString,
): Promise<MorningContext> {
  const [previousDay] = await listDaysBefore(connection, journalDate, 1);
  if (!previousDay) return { visit: 'first', carryLine: null, lapsedDate: null };

  const elapsedDayCount = getDayDifference(journalDate, previousDay.date);
  const carryDay = await findLatestCarryDay(connection, journalDate);
  return {
    visit: elapsedDayCount >= TIME_AWAY_DAY_COUNT ? 'after_time_away' : 'regular',
    carryLine:
      carryDay && !isQuietDay(carryDay)
        ? { date: carryDay.date, text: carryDay.eveningCarry }
        : null,
    lapsedDate: elapsedDayCount === 1 && previousDay.state !== 'closed' ? previousDay.date : null,
  };
}

export async function readTodayOverview(
  connection: SqlConnection,
  journalDate: DateString,
): Promise<TodayOverview> {
  const day = await findDay(connection, journalDate);
  if (day) return { day, hasDraft: (await findEveningDraft(connection, journalDate)) !== null };

  return {
    day: null,
    hasDraft: (await findMorningDraft(connection)) !== null,
    context: await readMorningContext(connection, journalDate),
  };
}
