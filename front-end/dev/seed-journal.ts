import { saveDayRecords } from '@/db/day-writes';
import { updateSettings, type SettingsChanges } from '@/lib/profile/update-settings';
import type { StoredDay } from '@/types/journal';
import type { Services } from '@/types/services';

export interface JournalSeed extends SettingsChanges {
  days?: StoredDay[];
}

/** Completes onboarding and stores `days` as local writes. */
export async function seedJournal(
  services: Pick<Services, 'database' | 'clock' | 'idGenerator'>,
  { days = [], profile, device }: JournalSeed,
): Promise<void> {
  await updateSettings(services, {
    profile: { areas: ['Body', 'Work', 'People'], ...profile },
    device: { isOnboarded: true, ...device },
  });
  await services.database.transact((connection) => saveDayRecords(connection, days));
}
