import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';

import { createDatabase } from '@/db/create-database';
import { findDay } from '@/db/day-reads';
import { createAdjustableClock, setClock } from '@/dev/fakes/adjustable-clock';
import { createFakeBilling } from '@/dev/fakes/fake-billing';
import { createFakeDeviceAuthenticator } from '@/dev/fakes/fake-device-authenticator';
import { createFakeHealthReader } from '@/dev/fakes/fake-health-reader';
import { createFakeReminders } from '@/dev/fakes/fake-reminders';
import { createFakeSettings, type FakeSettings } from '@/dev/fakes/fake-settings';
import {
  addDatabaseFaults,
  addNetworkFaults,
  addOfflineSwitch,
} from '@/dev/fakes/simulated-faults';
import { seedJournal, type JournalSeed } from '@/dev/seed-journal';
import { saveSyncMetadata } from '@/db/sync-metadata-repository';

import { openTestConnection } from './open-test-connection';

export const TEST_NOW = '2027-01-19T08:00:00Z';

export interface TestDeviceOptions extends JournalSeed {
  /** An ISO instant. The clock runs on from it, in UTC unless `fakes.timeZone` is set. */
  now?: string;
  fakes?: Partial<FakeSettings>;
  /** Leaves the database empty, so that the app starts at Welcome. */
  isNewInstall?: boolean;
  isSignedIn?: boolean;
}

export interface TestRequest {
  method: string;
  url: string;
  body: any;
  params: any;
}

export type TestResponse = { status?: number; data?: unknown; headers?: Record<string, string> };
type RequestHandler = (request: TestRequest) => TestResponse | Promise<TestResponse>;

/** An axios client that records requests. A route with no handler fails as a network error. */
function createTestServer() {
  const requests: TestRequest[] = [];
  const handlers = new Map<string, RequestHandler>();

  const httpClient = axios.create({
    async adapter(config) {
      const request = {
        method: config.method!.toUpperCase(),
        url: config.url!,
        body: config.data && JSON.parse(config.data),
        params: config.params,
      };
      requests.push(request);
      const handler = handlers.get(`${request.method} ${request.url}`);
      if (!handler) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

      const abortion = new Promise<never>((_, reject) =>
        config.signal?.addEventListener?.('abort', () => reject(new axios.CanceledError())),
      );
      const { status = 200, data, headers = {} } = await Promise.race([handler(request), abortion]);
      const response = { status, statusText: '', data, headers, config };
      if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
      return response;
    },
  });

  return {
    httpClient,
    requests,
    /** `route` is a method and a path, such as `POST /plan`. */
    setHandler: (route: string, handler: RequestHandler) => handlers.set(route, handler),
  };
}

function createTokenStore() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    deleteItem: async (key: string) => void items.delete(key),
  };
}

/** Builds the services of one phone: real SQLite, the dev fakes and a scripted server. */
export async function createTestDevice(options: TestDeviceOptions = {}) {
  const settings = createFakeSettings({ timeZone: 'UTC' });
  setClock(settings, new Date(options.now ?? TEST_NOW));
  const clock = createAdjustableClock(settings, () => 'UTC');
  const database = createDatabase(async () => openTestConnection());
  const server = createTestServer();
  addNetworkFaults(server.httpClient, settings);
  const onlineMonitor = { isOnline: () => true, addChangeListener: () => () => undefined };

  const services = {
    database: addDatabaseFaults(database, settings),
    clock,
    idGenerator: { generateUuid: () => randomUUID() },
    tokenStore: createTokenStore(),
    httpClient: server.httpClient,
    openWebSocket: jest.fn(() =>
      Object.assign(new EventTarget(), { send: jest.fn(), close: jest.fn() }),
    ),
    networkMonitor: addOfflineSwitch(onlineMonitor, settings),
    reminders: createFakeReminders(settings),
    billing: createFakeBilling(settings, clock),
    healthReader: createFakeHealthReader(settings),
    deviceAuthenticator: createFakeDeviceAuthenticator(settings),
    fileStorage: {
      shareJsonFile: jest.fn(async () => undefined),
      pickFile: jest.fn(async () => null),
      deleteTemporaryFiles: jest.fn(async () => undefined),
    },
  };

  if (options.isSignedIn) {
    await services.tokenStore.setItem('sessionToken', 'test-token');
    await database.transact((connection) =>
      saveSyncMetadata(connection, { accountId: 'test-account', sessionState: 'signed_in' }),
    );
  }
  if (!options.isNewInstall) await seedJournal(services, options);
  settings.setState({ ...options.fakes });

  return {
    services,
    settings,
    server,
    setClock: (instant: string) => setClock(settings, new Date(instant)),
    findDay: (date: string) => database.read((connection) => findDay(connection, date)),
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
