import { AxiosError, type AxiosInstance } from 'axios';

import type { Database } from '@/types/database';
import type { NetworkMonitor } from '@/types/services';

import type { FakeSettingsStore } from './fake-settings';

/** Makes `database` reject as `databaseMode` says. */
export function addDatabaseFaults(database: Database, settings: FakeSettingsStore): Database {
  return {
    read: (operation) =>
      settings.getState().databaseMode === 'reads_fail'
        ? Promise.reject(new Error('databaseMode is reads_fail'))
        : database.read(operation),
    transact: (operation) =>
      settings.getState().databaseMode === 'writes_fail'
        ? Promise.reject(new Error('databaseMode is writes_fail'))
        : database.transact(operation),
  };
}

/** Makes each request of `httpClient` fail while `isOffline` is set. */
export function addNetworkFaults(httpClient: AxiosInstance, settings: FakeSettingsStore): void {
  httpClient.interceptors.request.use((config) => {
    if (settings.getState().isOffline)
      throw new AxiosError('isOffline is set', 'ERR_NETWORK', config);
    return config;
  });
}

/** Reports offline when `monitor` does or while `isOffline` is set. */
export function addOfflineSwitch(
  monitor: NetworkMonitor,
  settings: FakeSettingsStore,
): NetworkMonitor {
  const isOnline = () => monitor.isOnline() && !settings.getState().isOffline;
  return {
    isOnline,
    addChangeListener(listener) {
      const unsubscribeFromMonitor = monitor.addChangeListener(() => listener(isOnline()));
      const unsubscribeFromSettings = settings.subscribe((state, previousState) => {
        if (state.isOffline !== previousState.isOffline) listener(isOnline());
      });
      return () => {
        unsubscribeFromMonitor();
        unsubscribeFromSettings();
      };
    },
  };
}
