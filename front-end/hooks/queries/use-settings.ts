import { buildDatabaseKey } from '@/hooks/query-keys';
import { readSettings, type Settings } from '@/lib/profile/read-settings';

import { useDatabaseQuery } from './use-database-query';

/** The first read of a launch, which also opens and migrates the database. */
export function useSettingsQuery() {
  return useDatabaseQuery(buildDatabaseKey('settings'), readSettings, { throwOnError: false });
}

export function useSettings(): Settings {
  const { data: settings } = useSettingsQuery();
  if (!settings) throw new Error('useSettings must be called inside LaunchGate');
  return settings;
}
