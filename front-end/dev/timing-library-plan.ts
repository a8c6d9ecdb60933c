import { listDaysBefore } from '@/db/day-reads';
import { RECENT_DAY_COUNT } from '@/lib/day/evening';
import { getJournalTime } from '@/lib/day/journal-date';
import type { JournalServices } from '@/lib/day/update-day';
import { buildLibraryPlan } from '@/lib/plan/library/build-library-plan';
import type { MorningAnswers } from '@/types/journal';

/** Resolves to the milliseconds that `buildLibraryPlan` takes with the stored recent days. */
export async function measureLibraryPlan(
  { database, clock }: JournalServices,
  answers: MorningAnswers,
): Promise<number> {
  const { journalDate: date, hour } = getJournalTime(clock);
  const recentDays = await database.read((connection) =>
    listDaysBefore(connection, date, RECENT_DAY_COUNT),
  );
  const startTime = performance.now();
  buildLibraryPlan({ ...answers, date, hour, safetyFlag: false, recentDays });
  return performance.now() - startTime;
}
