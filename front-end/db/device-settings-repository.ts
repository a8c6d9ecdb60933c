import type { SqlConnection } from '@/types/database';
import type { DeviceSettings } from '@/types/device';

import { selectJson } from './sql';

const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isOnboarded: false,
  remindersEnabled: false,
  appLockEnabled: false,
  healthPermissionRequested: false,
  viewedLapseDate: null,
  viewedRecapStart: null,
  cachedEntitlement: null,
};

export async function getDeviceSettings(connection: SqlConnection): Promise<DeviceSettings> {
  const [storedSettings] = await selectJson<Partial<DeviceSettings>>(
    connection,
    'SELECT json_group_object(name, json(value)) AS json FROM device_settings',
  );
  return { ...DEFAULT_DEVICE_SETTINGS, ...storedSettings };
}

export async function saveDeviceSettings(
  connection: SqlConnection,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await connection.runAsync('REPLACE INTO device_settings (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
