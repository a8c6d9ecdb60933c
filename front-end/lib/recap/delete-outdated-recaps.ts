import { listRecapsOfDeletedDays } from '@/db/outdated-recaps';
import { saveRecapRecords } from '@/db/recap-repository';
import type { JournalServices } from '@/lib/day/update-day';

/**
 * Deletes the recaps that outlived one of their days.
 * That happens when a device deletes a day before it has received the recap.
 */
export function deleteOutdatedRecaps({ database, clock }: JournalServices): Promise<void> {
  return database.transact(async (connection) => {
    const updatedAt = clock.getNow().toISOString();
    const keys = await listRecapsOfDeletedDays(connection);
    await saveRecapRecords(
      connection,
      keys.map((key) => ({ ...key, updatedAt })),
    );
  });
}
