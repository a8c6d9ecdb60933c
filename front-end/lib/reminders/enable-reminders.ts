import { updateSettings } from '@/lib/profile/update-settings';
import type { DeviceSettings } from '@/types/device';
import type { ReminderPermission, Services } from '@/types/services';

/** Requests permission, then saves its outcome together with `otherChanges`. */
export async function enableReminders(
  services: Services,
  otherChanges: Partial<DeviceSettings>,
): Promise<ReminderPermission> {
  const permission = await services.reminders.requestPermission();
  await updateSettings(services, {
    device: { ...otherChanges, remindersEnabled: permission === 'granted' },
  });
  return permission;
}
