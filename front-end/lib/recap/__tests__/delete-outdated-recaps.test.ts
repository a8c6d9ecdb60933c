import { writeDayRecords } from '@/db/day-writes';
import { deleteDay } from '@/lib/day/delete-day';
import { deleteOutdatedRecaps } from '@/lib/recap/delete-outdated-recaps';
import { generateRecap } from '@/lib/recap/generate-recap';
import { createTestDevice, TEST_NOW } from '@/test/setup/create-test-device';
import { buildClosedDays, findStoredRecap } from '@/test/setup/recap-fixtures';

const WEEK = { kind: 'week', periodStart: '2027-01-11' } as const;
const DAYS = buildClosedDays('2027-01-11', '2027-01-12', '2027-01-13');

it('deletes a recap whose day was removed by a sync', async () => {
  const device = await createTestDevice({ days: DAYS });
  await generateRecap(device.services, WEEK);
  await device.services.database.transact((connection) =>
    writeDayRecords(connection, [{ date: '2027-01-12', updatedAt: TEST_NOW }]),
  );

  await deleteOutdatedRecaps(device.services);

  expect(await findStoredRecap(device, 'week', '2027-01-11')).toBeNull();
});

it('keeps a recap that was generated after the deletion', async () => {
  const device = await createTestDevice({ days: DAYS });
  await deleteDay(device.services, '2027-01-12');
  await generateRecap(device.services, WEEK);

  await deleteOutdatedRecaps(device.services);

  expect(await findStoredRecap(device, 'week', '2027-01-11')).toMatchObject({ daysCheckedIn: 2 });
});
