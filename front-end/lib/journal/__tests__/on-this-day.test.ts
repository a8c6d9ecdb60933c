import { buildClosedDay } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';

import { findAnniversary } from '../on-this-day';

const YEAR_AGO = '2026-01-19';
const MONTH_AGO = '2026-12-19';

async function readAnniversary(dayOverrides: object[], journalDate = '2027-01-19') {
  const { services } = await createTestDevice({ days: dayOverrides.map(buildClosedDay) });
  return services.database.read((connection) => findAnniversary(connection, journalDate));
}

it('prefers a year ago to a month ago', async () => {
  expect(await readAnniversary([{ date: YEAR_AGO }, { date: MONTH_AGO }])).toEqual({
    date: YEAR_AGO,
    title: 'One year ago today',
    text: 'Got the notes done.',
  });
});

it('falls back to a month ago when the year-old day may not be quoted', async () => {
  const anniversary = await readAnniversary([{ date: YEAR_AGO, mood: 2 }, { date: MONTH_AGO }]);

  expect(anniversary.date).toBe(MONTH_AGO);
});

it.each([
  { mood: 1 },
  { mood: 2 },
  { safetyFlag: true },
  { planInput: "My mother's funeral is today." },
  { moodNote: '', planInput: '', eveningHappened: '', eveningCarry: '' },
])('never returns a day with %j', async (overrides) => {
  expect(await readAnniversary([{ date: YEAR_AGO, ...overrides }])).toBeNull();
});

it('returns nothing when the earlier month has no such date', async () => {
  expect(await readAnniversary([{ date: '2027-02-28' }], '2027-03-31')).toBeNull();
});
