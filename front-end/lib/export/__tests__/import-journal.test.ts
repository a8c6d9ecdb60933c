import { countDays } from '@/db/day-reads';
import { findProfile } from '@/db/profile-repository';
import { findRecap, saveRecapRecords } from '@/db/recap-repository';
import { deleteDay } from '@/lib/day/delete-day';
import { buildDay, getOutcomes } from '@/test/setup/build-day';
import { createTestDevice, TEST_NOW, type TestDevice } from '@/test/setup/create-test-device';
import { editExportFixture, EXPORT_FIXTURE_TEXT } from '@/test/setup/export-fixture';

import { importJournal } from '../import-journal';
import { parseExportFile } from '../parse-export-file';

const FILE = parseExportFile(EXPORT_FIXTURE_TEXT);

function findWeeklyRecap({ services }: TestDevice) {
  return services.database.read((connection) => findRecap(connection, 'week', '2027-01-11'));
}

function listSyncRows({ services }: TestDevice) {
  const columns = 'sync_state AS syncState, updated_at AS updatedAt, local_version';
  return services.database.read((connection) =>
    connection.getAllAsync<{ syncState: string; updatedAt: string }>(
      `SELECT ${columns} FROM days UNION ALL SELECT ${columns} FROM recaps`,
      [],
    ),
  );
}

describe('days', () => {
  it('adds each day of the file to an empty journal', async () => {
    const device = await createTestDevice();

    expect(await importJournal(device.services, FILE)).toBe(3);
    expect(await device.findDay('2027-01-12')).toEqual({
      ...FILE.days[0],
      updatedAt: expect.any(String),
    });
  });

  it('leaves an existing day unchanged', async () => {
    const existingDay = buildDay({ date: '2027-01-12' });
    const device = await createTestDevice({ days: [existingDay] });

    await importJournal(device.services, FILE);

    expect(await device.findDay('2027-01-12')).toEqual(existingDay);
  });

  it('restores a deleted date', async () => {
    const device = await createTestDevice({ days: [buildDay({ date: '2027-01-12' })] });
    await deleteDay(device.services, '2027-01-12');

    await importJournal(device.services, FILE);

    expect(await device.findDay('2027-01-12')).toMatchObject({ id: FILE.days[0].id });
  });

  it('writes nothing on a second import', async () => {
    const device = await createTestDevice();
    await importJournal(device.services, FILE);
    const expectedRows = await listSyncRows(device);

    expect(await importJournal(device.services, FILE)).toBe(0);
    expect(await listSyncRows(device)).toEqual(expectedRows);
  });

  it('stores a lapsed day as it was before it lapsed', async () => {
    const device = await createTestDevice();

    await importJournal(device.services, FILE);

    const day = await device.findDay('2027-01-14');
    expect(day.state).toBe('morning_done');
    expect(getOutcomes(day)).toEqual(['done', 'open', 'open']);
  });

  it('stores no open task on a closed day', async () => {
    const device = await createTestDevice();
    const text = editExportFixture(({ days }) => (days[0].tasks[2].outcome = 'open'));

    await importJournal(device.services, parseExportFile(text));

    const day = await device.findDay('2027-01-12');
    expect(getOutcomes(day)).toEqual(['done', 'done', 'not_happened']);
  });

  it('adds no day when a later write fails', async () => {
    const { services } = await createTestDevice();
    await services.database.transact((connection) => connection.execAsync('DROP TABLE recaps'));

    await expect(importJournal(services, FILE)).rejects.toThrow(/recaps/);

    expect(await services.database.read(countDays)).toBe(0);
  });
});

describe('sync', () => {
  it('marks each record as pending when signed in', async () => {
    const device = await createTestDevice({ isSignedIn: true });

    await importJournal(device.services, FILE);

    const rows = await listSyncRows(device);
    expect(rows.map((row) => row.syncState)).toEqual(Array(4).fill('pending'));
  });

  it('sets updatedAt of each record to the time of the import', async () => {
    const device = await createTestDevice();

    await importJournal(device.services, FILE);

    const rows = await listSyncRows(device);
    expect(rows.map((row) => row.updatedAt.slice(0, 13))).toEqual(
      Array(4).fill(TEST_NOW.slice(0, 13)),
    );
  });
});

describe('recaps', () => {
  it('keeps a recap whose days all come from the file', async () => {
    const device = await createTestDevice();

    await importJournal(device.services, FILE);

    expect(await findWeeklyRecap(device)).toMatchObject({ worked: FILE.recaps[0].worked });
  });

  it('drops a recap whose period has a day on this device', async () => {
    const device = await createTestDevice({ days: [buildDay({ date: '2027-01-16' })] });

    await importJournal(device.services, FILE);

    expect(await findWeeklyRecap(device)).toBeNull();
  });

  it.each<[string, (file: any) => unknown]>([
    ['a day is missing from the file', (file) => file.days.shift()],
    ['an outcome was edited', (file) => (file.days[0].tasks[0].outcome = 'not_happened')],
    ['its period is not a whole week', (file) => (file.recaps[0].periodEnd = '2027-01-15')],
  ])('drops a recap when %s', async (_name, edit) => {
    const device = await createTestDevice();

    await importJournal(device.services, parseExportFile(editExportFixture(edit)));

    expect(await findWeeklyRecap(device)).toBeNull();
  });

  it('deletes an existing recap whose period gains a day', async () => {
    const device = await createTestDevice({ days: [buildDay({ date: '2027-01-16' })] });
    await device.services.database.transact((connection) =>
      saveRecapRecords(connection, FILE.recaps),
    );

    await importJournal(device.services, FILE);

    expect(await findWeeklyRecap(device)).toBeNull();
  });
});

it('leaves the profile unchanged, although the file has consent and health turned on', async () => {
  const { services } = await createTestDevice();
  const expectedProfile = await services.database.read(findProfile);

  await importJournal(services, FILE);

  expect(await services.database.read(findProfile)).toEqual(expectedProfile);
});
