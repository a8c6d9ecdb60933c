import { getDeviceSettings } from '@/db/device-settings-repository';
import { findProfile } from '@/db/profile-repository';
import { getSyncMetadata } from '@/db/sync-metadata-repository';
import type { SqlConnection } from '@/types/database';
import type { DeviceSettings, SyncMetadata } from '@/types/device';
import type { Profile } from '@/types/journal';

export interface Settings {
  /** Null until areas have been picked or restored. */
  profile: Profile | null;
  device: DeviceSettings;
  session: Pick<SyncMetadata, 'accountId' | 'sessionState'>;
}

export async function readSettings(connection: SqlConnection): Promise<Settings> {
  const { accountId, sessionState } = await getSyncMetadata(connection);
  return {
    profile: await findProfile(connection),
    device: await getDeviceSettings(connection),
    session: { accountId, sessionState },
  };
}

/** Journal text leaves the phone for the model only with an account and consent. */
export function canUseModel({ profile, session }: Settings): boolean {
  return session.sessionState === 'signed_in' && profile?.modelConsent === true;
}
