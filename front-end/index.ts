import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createDatabase } from '@/db/create-database';
import { deviceAuthenticator } from '@/services/device-authenticator';
import { fileStorage } from '@/services/file-storage';
import { nativeHealthReader } from '@/services/health/native-health-reader';
import { idGenerator } from '@/services/id-generator';
import { networkMonitor } from '@/services/network-monitor';
import { notificationReminders } from '@/services/notification-reminders';
import { secureTokenStore } from '@/services/secure-token-store';
import { createServerConnection } from '@/services/server-connection';
import { openSqliteConnection } from '@/services/sqlite-connection';
import { systemClock } from '@/services/system-clock';
import { NativeTimePicker } from '@/services/time-picker';
import { unavailableBilling } from '@/services/unavailable-billing';
import type { Services } from '@/types/services';

const services: Services = {
  // Without an address each request fails as unreachable, and the app works signed out.
  ...createServerConnection(process.env.EXPO_PUBLIC_API_URL ?? ''),
  database: createDatabase(openSqliteConnection),
  clock: systemClock,
  idGenerator,
  tokenStore: secureTokenStore,
  networkMonitor,
  reminders: notificationReminders,
  billing: unavailableBilling,
  healthReader: nativeHealthReader,
  fileStorage,
  deviceAuthenticator,
  timePicker: NativeTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
