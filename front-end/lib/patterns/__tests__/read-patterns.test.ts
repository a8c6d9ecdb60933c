import { deleteDay } from '@/lib/day/delete-day';
import { buildDay } from '@/test/setup/build-day';
import { createTestDevice, type TestDevice } from '@/test/setup/create-test-device';

import { readPatterns } from '../read-patterns';

const RANGE = { startDate: '2027-01-10', endDate: '2027-01-11' };

function createDevice() {
  return createTestDevice({
    days: [
      buildDay({ date: '2027-01-09', outcomes: ['done', 'done', 'done'] }),
      buildDay({ date: '2027-01-10', outcomes: ['done', 'done', 'not_happened'] }),
      buildDay({ date: '2027-01-11', outcomes: ['done', 'open', 'open'] }),
      buildDay({ date: '2027-01-12', outcomes: ['done', 'done', 'done'] }),
    ],
  });
}

function readRange({ services }: TestDevice) {
  return services.database.read((connection) => readPatterns(connection, 'weeks', RANGE));
}

it('reads only the days of the range', async () => {
  const { days } = await readRange(await createDevice());

  expect(days.map(({ date }) => date)).toEqual(['2027-01-10', '2027-01-11']);
});

it('counts only the done tasks of the range', async () => {
  const { areaCounts } = await readRange(await createDevice());

  expect(areaCounts).toEqual([
    { area: 'Body', doneCount: 1 },
    { area: 'Work', doneCount: 2 },
  ]);
});

it('does not count the tasks of a deleted day', async () => {
  const device = await createDevice();

  await deleteDay(device.services, '2027-01-10');

  expect((await readRange(device)).areaCounts).toEqual([{ area: 'Work', doneCount: 1 }]);
});
