import { writeDayRecords } from '@/db/day-writes';
import { generateRecap } from '@/lib/recap/generate-recap';
import { findDuePeriod, findPeriodSummary, readRecapPage } from '@/lib/recap/read-recaps';
import { createTestDevice, TEST_NOW } from '@/test/setup/create-test-device';
import { buildClosedDays } from '@/test/setup/recap-fixtures';

const WEEK = { kind: 'week', periodStart: '2027-01-11' } as const;
const MONTH = { kind: 'month', periodStart: '2026-12-01' } as const;

async function readRows(dates: string[], limit = 10) {
  const { services } = await createTestDevice({ days: buildClosedDays(...dates) });
  const { rows } = await services.database.read((connection) =>
    readRecapPage(connection, { kind: 'week', calendarDate: '2027-01-19', limit }),
  );
  return rows.map(({ range, summary }) => [range.startDate, range.endDate, summary !== null]);
}

it.each([
  { period: WEEK, dayCount: 1, isDue: false },
  { period: WEEK, dayCount: 2, isDue: true },
  { period: MONTH, dayCount: 3, isDue: false },
  { period: MONTH, dayCount: 4, isDue: true },
])('has isDue $isDue for a $period.kind of $dayCount days', async ({ period, dayCount, isDue }) => {
  const month = period.periodStart.slice(0, 7);
  const dates = ['11', '17', '12', '13'].slice(0, dayCount).map((day) => `${month}-${day}`);
  const { services } = await createTestDevice({ days: buildClosedDays(...dates) });

  const duePeriod = await services.database.read((connection) =>
    findDuePeriod(connection, [period]),
  );

  expect(duePeriod).toEqual(isDue ? period : null);
});

it('has no due period until the first sync of an account is complete', async () => {
  const days = buildClosedDays('2027-01-11', '2027-01-12');
  const { services } = await createTestDevice({ days, isSignedIn: true });

  expect(
    await services.database.read((connection) => findDuePeriod(connection, [WEEK])),
  ).toBeNull();
});

it('hides a recap when a sync removes one of its days', async () => {
  const days = buildClosedDays('2027-01-11', '2027-01-12', '2027-01-13');
  const { services } = await createTestDevice({ days });
  await generateRecap(services, WEEK);

  await services.database.transact((connection) =>
    writeDayRecords(connection, [{ date: '2027-01-12', updatedAt: TEST_NOW }]),
  );

  const summary = await services.database.read((connection) => findPeriodSummary(connection, WEEK));
  expect(summary).toMatchObject({ daysCheckedIn: 2, recap: null });
});

it('lists no row for the week that is under way', async () => {
  expect(await readRows(['2027-01-18', '2027-01-19'])).toEqual([]);
});

it('lists a week across New Year as one row', async () => {
  expect(await readRows(['2026-12-28', '2027-01-03'])).toContainEqual([
    '2026-12-28',
    '2027-01-03',
    true,
  ]);
});

it('collapses consecutive weeks with too few days into one row', async () => {
  const rows = await readRows(['2026-11-18', '2026-12-08', '2026-12-09', '2026-12-30']);

  expect(rows).toEqual([
    ['2026-12-14', '2027-01-17', false],
    ['2026-12-07', '2026-12-13', true],
    ['2026-11-16', '2026-12-06', false],
  ]);
});

it('does not report the weeks past the limit as having too few days', async () => {
  const rows = await readRows(['2027-01-04', '2027-01-05', '2027-01-11', '2027-01-12'], 1);

  expect(rows).toEqual([['2027-01-11', '2027-01-17', true]]);
});
