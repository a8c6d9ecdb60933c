import { listDaysBefore } from '@/db/day-reads';
import { deleteEveningDraft, listEveningDraftsBefore } from '@/db/draft-repository';
import { buildLibraryReflection } from '@/lib/plan/library/build-library-reflection';
import { detectSelfHarm } from '@/lib/safety/detect-self-harm';
import type { SqlConnection } from '@/types/database';
import type { EveningDraft } from '@/types/device';
import type { StoredDay } from '@/types/journal';
import type { Clock } from '@/types/services';

import { mergeAnswers, setAnswer } from './answers';
import { getJournalTime } from './journal-date';
import { markOpenTasksNotHappened } from './lapse';
import { transformDay, type JournalServices } from './update-day';

/** The number of earlier days that the library consults to avoid repeating itself. */
export const RECENT_DAY_COUNT = 14;

export type EveningAnswers = Omit<EveningDraft, 'step'>;

function buildClosedDay(
  day: StoredDay,
  answers: EveningAnswers,
  recentDays: StoredDay[],
): StoredDay {
  const withHappened = setAnswer(day, 'eveningHappened', answers.eveningHappened);
  const withCarry = setAnswer(withHappened, 'eveningCarry', answers.eveningCarry);
  const closedDay: StoredDay = {
    ...withCarry,
    state: 'closed',
    tasks: markOpenTasksNotHappened(day.tasks),
  };
  return { ...closedDay, reflection: buildLibraryReflection(closedDay, recentDays) };
}

/**
 * Closes the day with a library reflection, so that a closed day always has one.
 * A day that has lapsed or is already closed keeps its state and gains the answers.
 * Resolves to null, and keeps the draft, if the day no longer exists.
 */
export function closeDay(
  { database, clock }: JournalServices,
  answers: EveningAnswers,
): Promise<StoredDay | null> {
  const hasLapsed = answers.date < getJournalTime(clock).journalDate;

  return database.transact(async (connection) => {
    const recentDays = await listDaysBefore(connection, answers.date, RECENT_DAY_COUNT);
    const savedDay = await transformDay(connection, clock, answers.date, (day) =>
      hasLapsed || day.state === 'closed'
        ? mergeAnswers(day, answers)
        : buildClosedDay(day, answers, recentDays),
    );
    if (savedDay) await deleteEveningDraft(connection, answers.date);
    return savedDay;
  });
}

async function saveExpiredDraft(
  connection: SqlConnection,
  clock: Clock,
  draft: EveningDraft,
): Promise<void> {
  await transformDay(connection, clock, draft.date, (day) => mergeAnswers(day, draft));
  await deleteEveningDraft(connection, draft.date);
}

/** An answer that was sent has been through the safety check; the one being typed has not. */
function hasUnsentMatch(draft: EveningDraft): boolean {
  return draft.step !== 'review' && detectSelfHarm(draft[draft.step]);
}

/** Saves each evening that was unsent at 04:00 as the answers of its lapsed day. */
export function saveExpiredDrafts({
  database,
  clock,
}: JournalServices): Promise<{ requiresSupport: boolean }> {
  return database.transact(async (connection) => {
    const drafts = await listEveningDraftsBefore(connection, getJournalTime(clock).journalDate);
    for (const draft of drafts) await saveExpiredDraft(connection, clock, draft);
    return { requiresSupport: drafts.some(hasUnsentMatch) };
  });
}
