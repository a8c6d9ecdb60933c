import { buildDay } from '@/test/setup/build-day';
import { openTestConnection } from '@/test/setup/open-test-connection';

import { createDatabase } from '../create-database';
import { countDays, findDay } from '../day-reads';
import { saveDayRecords } from '../day-writes';
import { MIGRATIONS } from '../migrations';

async function createDatabaseWithDay(day = buildDay(), connection = openTestConnection()) {
  const database = createDatabase(async () => connection);
  await database.transact((transaction) => saveDayRecords(transaction, [day]));
  return database;
}

it('reads back a day exactly as it was written', async () => {
  const day = buildDay({
    moodNote: `'); DROP TABLE days; -- "é" 👩‍👩‍👧\n\\`,
    planInput: '123',
    dayLine: '[1]',
  });
  const database = await createDatabaseWithDay(day);

  expect(await database.read((connection) => findDay(connection, day.date))).toEqual(day);
});

it('keeps the stored days when the database is opened again', async () => {
  const connection = openTestConnection();
  await createDatabaseWithDay(buildDay(), connection);

  expect(await createDatabase(async () => connection).read(countDays)).toBe(1);
});

it('rolls back a transaction that rejects', async () => {
  const database = await createDatabaseWithDay();

  const transaction = database.transact(async (connection) => {
    await saveDayRecords(connection, [buildDay({ date: '2027-01-20' })]);
    throw new Error('disk full');
  });

  await expect(transaction).rejects.toThrow('disk full');
  expect(await database.read(countDays)).toBe(1);
});

it('leaves no content in a tombstone', async () => {
  const database = await createDatabaseWithDay();
  const tombstone = { date: '2027-01-19', updatedAt: '2027-01-19T09:00:00.000Z' };

  await database.transact((connection) => saveDayRecords(connection, [tombstone]));

  const rows = await database.read((connection) =>
    connection.getAllAsync(
      `SELECT deleted, local_version, mood_note, search_text,
         (SELECT count(*) FROM tasks) + (SELECT count(*) FROM swap_options) AS child_count
       FROM days`,
      [],
    ),
  );
  expect(rows).toEqual([
    { deleted: 1, local_version: 2, mood_note: null, search_text: null, child_count: 0 },
  ]);
});

it('refuses a database from a newer release', async () => {
  const connection = openTestConnection();
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(createDatabase(async () => connection).read(countDays)).rejects.toThrow(
    'user_version must be at most',
  );
});

it('opens the connection again after a failure', async () => {
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('locked'))
    .mockResolvedValue(openTestConnection());
  const database = createDatabase(openConnection);
  await expect(database.read(countDays)).rejects.toThrow('locked');

  expect(await database.read(countDays)).toBe(0);
});
