import { deleteEveningDraft } from '@/db/draft-repository';
import type { DateString } from '@/types/journal';

import { saveDayChange, type JournalServices } from './update-day';

/** Replaces the day and its tasks with a tombstone. */
export function deleteDay({ database, clock }: JournalServices, date: DateString): Promise<void> {
  return database.transact(async (connection) => {
    await saveDayChange(connection, { date, updatedAt: clock.getNow().toISOString() });
    await deleteEveningDraft(connection, date);
  });
}
