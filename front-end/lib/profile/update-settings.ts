import { saveDeviceSettings } from '@/db/device-settings-repository';
import { findProfile, saveProfile } from '@/db/profile-repository';
import type { DeviceSettings } from '@/types/device';
import type { Profile } from '@/types/journal';
import type { Services } from '@/types/services';

export const DEFAULT_REMINDER_TIMES = { morningTime: '07:30', eveningTime: '21:00' };

export interface SettingsChanges {
  profile?: Partial<Omit<Profile, 'id' | 'timezone' | 'createdAt' | 'updatedAt'>>;
  device?: Partial<DeviceSettings>;
}

/** Saves profile and device changes in one transaction. The first change must include `areas`. */
export function updateSettings(
  { database, clock, idGenerator }: Pick<Services, 'database' | 'clock' | 'idGenerator'>,
  changes: SettingsChanges,
): Promise<void> {
  return database.transact(async (connection) => {
    if (changes.device) await saveDeviceSettings(connection, changes.device);
    if (!changes.profile) return;

    const updatedAt = clock.getNow().toISOString();
    const profile: Profile = {
      ...DEFAULT_REMINDER_TIMES,
      id: idGenerator.generateUuid(),
      areas: [],
      healthEnabled: false,
      modelConsent: null,
      createdAt: updatedAt,
      ...(await findProfile(connection)),
      ...changes.profile,
      timezone: clock.getTimeZone(),
      updatedAt,
    };
    if (profile.areas.length === 0) throw new Error('profile.areas must not be empty');
    await saveProfile(connection, profile);
  });
}
