import { findFirstDate, listDaysInRange } from '@/db/day-reads';
import { listPeriodSummaries, type PeriodSummary } from '@/db/period-summaries';
import { getSyncMetadata } from '@/db/sync-metadata-repository';
import { addDays } from '@/lib/day/dates';
import type { SqlConnection } from '@/types/database';
import type { DateRange, DateString, RecapKind, StoredDay } from '@/types/journal';

import { getLatestPeriod, getPeriodRange, MIN_DAY_COUNTS, type RecapPeriod } from './periods';

/** A row with no `summary` stands for a run of periods that have too few check-ins. */
export interface RecapRow {
  range: DateRange;
  summary: PeriodSummary | null;
}

export interface RecapPage {
  rows: RecapRow[];
  hasMore: boolean;
}

export interface PeriodContent {
  summary: PeriodSummary;
  days: StoredDay[];
}

/** Resolves to null if the period has too few check-ins for a recap. */
export async function findPeriodSummary(
  connection: SqlConnection,
  { kind, periodStart }: RecapPeriod,
): Promise<PeriodSummary | null> {
  const range = getPeriodRange(kind, periodStart);
  const filter = { kind, range, minDayCount: MIN_DAY_COUNTS[kind], limit: 1 };
  const [summary] = await listPeriodSummaries(connection, filter);
  return summary ?? null;
}

/** Resolves to null if the period has too few check-ins for a recap. */
export async function findPeriodContent(
  connection: SqlConnection,
  period: RecapPeriod,
): Promise<PeriodContent | null> {
  const summary = await findPeriodSummary(connection, period);
  const range = getPeriodRange(period.kind, period.periodStart);
  return summary && { summary, days: await listDaysInRange(connection, range) };
}

/** Whether the account's first sync is incomplete, so that any period may still lack days. */
export async function isRestoringJournal(connection: SqlConnection): Promise<boolean> {
  const { sessionState, lastSyncedAt } = await getSyncMetadata(connection);
  return sessionState === 'signed_in' && lastSyncedAt === null;
}

/** Returns the first of `periods` that has enough check-ins and no recap. */
export async function findDuePeriod(
  connection: SqlConnection,
  periods: RecapPeriod[],
): Promise<RecapPeriod | null> {
  if (await isRestoringJournal(connection)) return null;
  for (const period of periods) {
    const summary = await findPeriodSummary(connection, period);
    if (summary && !summary.recap) return period;
  }
  return null;
}

function buildGapRows(startDate: DateString, endDate: DateString): RecapRow[] {
  return startDate <= endDate ? [{ range: { startDate, endDate }, summary: null }] : [];
}

/** Returns the ended periods since the first check-in, newest first, with up to `limit` recaps. */
export async function readRecapPage(
  connection: SqlConnection,
  { kind, calendarDate, limit }: { kind: RecapKind; calendarDate: DateString; limit: number },
): Promise<RecapPage> {
  const firstDate = (await findFirstDate(connection)) ?? calendarDate;
  const { startDate } = getPeriodRange(kind, firstDate);
  const { endDate } = getPeriodRange(kind, getLatestPeriod(kind, calendarDate).periodStart);
  const filter = { kind, range: { startDate, endDate }, minDayCount: MIN_DAY_COUNTS[kind], limit };
  const summaries = await listPeriodSummaries(connection, filter);

  const rows: RecapRow[] = [];
  let gapEndDate = endDate;
  for (const summary of summaries) {
    rows.push(...buildGapRows(addDays(summary.periodEnd, 1), gapEndDate));
    rows.push({ range: { startDate: summary.periodStart, endDate: summary.periodEnd }, summary });
    gapEndDate = addDays(summary.periodStart, -1);
  }
  const hasMore = summaries.length === limit;
  if (!hasMore) rows.push(...buildGapRows(startDate, gapEndDate));
  return { rows, hasMore };
}
