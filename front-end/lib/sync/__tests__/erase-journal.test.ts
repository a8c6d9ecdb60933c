import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { createDatabase } from '@/db/create-database';
import { getDeviceSettings } from '@/db/device-settings-repository';
import { findMorningDraft, saveMorningDraft } from '@/db/draft-repository';
import { seedJournal } from '@/dev/seed-journal';
import { buildDay } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';
import { buildPremiumOptions, YEARLY } from '@/test/setup/recap-fixtures';

import { removeJournal } from '../erase-journal';

const PRIVATE_TEXT = 'a private sentence';

function openFileDatabase(filePath: string) {
  const file = new Database(filePath);
  // This SQLite build has no shared memory, so it supports WAL only under an exclusive lock.
  file.exec('PRAGMA locking_mode = EXCLUSIVE');
  const database = createDatabase(async () => ({
    execAsync: async (source) => file.exec(source),
    runAsync: async (source, parameters) => file.run(source, parameters),
    getAllAsync: async (source, parameters) => file.all(source, parameters) as never,
  }));
  return { database, closeFile: () => file.close() };
}

function listFilesWithPrivateText(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .filter((name) => readFileSync(path.join(directory, name)).includes(PRIVATE_TEXT));
}

it('leaves no text in the database file or its write-ahead log', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'morrow-'));
  const { database, closeFile } = openFileDatabase(path.join(directory, 'journal.db'));
  const services = { ...(await createTestDevice()).services, database };
  await seedJournal(services, { days: [buildDay({ moodNote: PRIVATE_TEXT })] });
  const fileNamesBefore = listFilesWithPrivateText(directory);

  await removeJournal(services);

  const fileNamesAfter = listFilesWithPrivateText(directory);
  closeFile();
  rmSync(directory, { recursive: true });
  expect([fileNamesBefore, fileNamesAfter]).toEqual([['journal.db-wal'], []]);
});

it('deletes the drafts', async () => {
  const { services } = await createTestDevice();
  await services.database.transact((connection) =>
    saveMorningDraft(connection, { moodNote: PRIVATE_TEXT }),
  );

  await removeJournal(services);

  expect(await services.database.read(findMorningDraft)).toBeNull();
});

it('keeps the cached entitlement', async () => {
  const { services } = await createTestDevice(buildPremiumOptions());

  await removeJournal(services);

  const { cachedEntitlement } = await services.database.read(getDeviceSettings);
  expect(cachedEntitlement?.entitlement).toEqual(YEARLY);
});

it('deletes exported copies', async () => {
  const { services } = await createTestDevice();

  await removeJournal(services);

  expect(services.fileStorage.deleteTemporaryFiles).toHaveBeenCalled();
});

it.each(['sessionToken', 'deviceId'])('deletes %s from secure storage', async (key) => {
  const { services } = await createTestDevice();
  await services.tokenStore.setItem(key, 'value');

  await removeJournal(services);

  expect(await services.tokenStore.getItem(key)).toBeNull();
});
