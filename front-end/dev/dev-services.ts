import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDatabase } from '@/db/create-database';
import { deviceAuthenticator } from '@/services/device-authenticator';
import { fileStorage } from '@/services/file-storage';
import { idGenerator } from '@/services/id-generator';
import { networkMonitor } from '@/services/network-monitor';
import { secureTokenStore } from '@/services/secure-token-store';
import { createServerConnection } from '@/services/server-connection';
import { openSqliteConnection } from '@/services/sqlite-connection';
import { systemClock } from '@/services/system-clock';
import { NativeTimePicker } from '@/services/time-picker';
import type { Services } from '@/types/services';

import { browserFileStorage } from './browser/browser-file-storage';
import { browserTokenStore } from './browser/browser-token-store';
import { createAdjustableClock } from './fakes/adjustable-clock';
import { createFakeBilling } from './fakes/fake-billing';
import { createFakeDeviceAuthenticator } from './fakes/fake-device-authenticator';
import { createFakeHealthReader } from './fakes/fake-health-reader';
import { createFakeReminders } from './fakes/fake-reminders';
import { addDatabaseFaults, addNetworkFaults, addOfflineSwitch } from './fakes/simulated-faults';
import { TypedTimePicker } from './fakes/typed-time-picker';
import { fakeSettings } from './persisted-settings';
import { addStatementTiming } from './timing-statements';

const isBrowser = Platform.OS === 'web';

/** The server runs on the machine that serves the bundle, so a phone needs no configuration. */
function getServerUrl(): string {
  const bundlerHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8000}`;
}

const serverConnection = createServerConnection(process.env.EXPO_PUBLIC_API_URL ?? getServerUrl());
addNetworkFaults(serverConnection.httpClient, fakeSettings);

const clock = createAdjustableClock(fakeSettings, systemClock.getTimeZone);

const database = createDatabase(() => openSqliteConnection().then(addStatementTiming));

const phoneServices = {
  tokenStore: secureTokenStore,
  fileStorage,
  deviceAuthenticator,
  timePicker: NativeTimePicker,
};

const browserServices = {
  tokenStore: browserTokenStore,
  fileStorage: browserFileStorage,
  deviceAuthenticator: createFakeDeviceAuthenticator(fakeSettings),
  timePicker: TypedTimePicker,
};

export const devServices = {
  ...serverConnection,
  ...(isBrowser ? browserServices : phoneServices),
  database: addDatabaseFaults(database, fakeSettings),
  clock,
  idGenerator,
  networkMonitor: addOfflineSwitch(networkMonitor, fakeSettings),
  reminders: createFakeReminders(fakeSettings),
  billing: createFakeBilling(fakeSettings, clock),
  healthReader: createFakeHealthReader(fakeSettings),
} satisfies Services;
