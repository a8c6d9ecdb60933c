import type { Settings } from '@/lib/profile/read-settings';
import { updateSettings } from '@/lib/profile/update-settings';
import type { Services } from '@/types/services';

/** `disconnected` means that `healthEnabled` was synced from another device. */
export type HealthAccess = 'off' | 'disconnected' | 'connected';

export function getHealthAccess({ profile, device }: Settings): HealthAccess {
  if (!profile?.healthEnabled) return 'off';
  return device.healthPermissionRequested ? 'connected' : 'disconnected';
}

/** The only caller of `requestPermission`. A denial is undetectable, so it also enables health. */
export async function setHealthEnabled(services: Services, healthEnabled: boolean): Promise<void> {
  if (healthEnabled) await services.healthReader.requestPermission();
  await updateSettings(services, {
    profile: { healthEnabled },
    device: healthEnabled ? { healthPermissionRequested: true } : {},
  });
}
