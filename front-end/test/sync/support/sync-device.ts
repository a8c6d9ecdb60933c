import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';

import { listDaysInRange } from '@/db/day-reads';
import { saveDayRecords } from '@/db/day-writes';
import { selectRecaps } from '@/db/recap-repository';
import { hasPendingRecords } from '@/db/sync-reads';
import { addNetworkFaults } from '@/dev/fakes/simulated-faults';
import { startSession, type JournalChoice } from '@/lib/account/session';
import { readSettings } from '@/lib/profile/read-settings';
import { syncJournal } from '@/lib/sync/sync-cycle';
import { createTestDevice, type TestDeviceOptions } from '@/test/setup/create-test-device';
import type { StoredDay } from '@/types/journal';

export const SERVER_URL = process.env.SYNC_SERVER_URL;
if (!SERVER_URL) throw new Error('SYNC_SERVER_URL must be set; run `npm run test:sync`');

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };
const sendOverHttp = axios.getAdapter('http');

/** Runs in place of a request. `route` is a method and a path, such as `POST /sync`. */
export type Interceptor = (route: string, sendRequest: () => Promise<any>) => Promise<any>;

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', 'ERR_NETWORK');
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** A phone with the app's sync code, real SQLite and the real time, connected to the server. */
export async function createSyncDevice(options: TestDeviceOptions = {}) {
  const testDevice = await createTestDevice({ ...options, now: new Date().toISOString() });
  const network = { routes: [] as string[], interceptor: null as Interceptor | null };
  const httpClient = axios.create({
    baseURL: SERVER_URL,
    adapter(config) {
      const route = `${config.method!.toUpperCase()} ${config.url}`;
      network.routes.push(route);
      const sendRequest = () => sendOverHttp(config);
      return network.interceptor ? network.interceptor(route, sendRequest) : sendRequest();
    },
  });
  addNetworkFaults(httpClient, testDevice.settings);
  const services = { ...testDevice.services, httpClient };
  const { read, transact } = services.database;

  return {
    services,
    network,
    settings: testDevice.settings,
    findDay: testDevice.findDay,
    async signIn(email: string, journalChoice: JournalChoice = 'keep') {
      const { data: session } = await axios.post(`${SERVER_URL}/dev/login`, { email });
      await startSession(services, { session, journalChoice });
    },
    syncJournal: (onChange = () => undefined) => syncJournal(services, onChange),
    saveDays(...days: StoredDay[]) {
      const updatedAt = services.clock.getNow().toISOString();
      const records = days.map((day) => ({ ...day, updatedAt }));
      return transact((connection) => saveDayRecords(connection, records));
    },
    listDays: () => read((connection) => listDaysInRange(connection, ALL_DATES)),
    listRecaps: () => read((connection) => selectRecaps(connection, 'true', [])),
    readSettings: () => read(readSettings),
    hasPendingRecords: () => read(hasPendingRecords),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await device.syncJournal();
}

/** Runs a cycle that loses its connection after `deliveredPushCount` pushes. */
export async function syncUntilPushFails(device: SyncDevice, deliveredPushCount: number) {
  let pushCount = 0;
  device.network.interceptor = async (route, sendRequest) => {
    if (route === 'POST /sync') pushCount += 1;
    if (pushCount > deliveredPushCount) throw createNetworkError();
    return sendRequest();
  };
  await expect(device.syncJournal()).rejects.toThrow('unreachable');
  device.network.interceptor = null;
}

export async function createSignedInDevice(email: string, options?: TestDeviceOptions) {
  const device = await createSyncDevice(options);
  await device.signIn(email);
  await device.syncJournal();
  return device;
}

/** Returns two devices of one new account, both of which have synced `days`. */
export async function createDevicePair(...days: StoredDay[]) {
  const email = createEmail();
  const first = await createSignedInDevice(email, { days });
  const second = await createSignedInDevice(email);
  await first.syncJournal();
  return { email, first, second };
}

export async function listDates(device: SyncDevice) {
  return (await device.listDays()).map((day) => day.date);
}
