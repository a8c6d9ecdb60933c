import { buildClosedDay } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';

import { buildMorningGreeting } from '../greeting';
import { readMorningContext } from '../today-overview';

async function getGreeting(days, hour = 8) {
  const { services } = await createTestDevice({ days });
  const context = await services.database.read((connection) =>
    readMorningContext(connection, '2027-01-19'),
  );
  return buildMorningGreeting(context, '2027-01-19', hour);
}

it.each([
  [8, 'Good morning.'],
  [13, 'Good afternoon.'],
  [19, 'Good evening.'],
])('greets at hour %i with "%s"', async (hour, expectedSalutation) => {
  expect(await getGreeting([], hour)).toContain(expectedSalutation);
});

it('quotes the latest carry line with its day', async () => {
  const days = [
    buildClosedDay({ date: '2027-01-17' }),
    buildClosedDay({ date: '2027-01-18', eveningCarry: '' }),
  ];

  expect(await getGreeting(days)).toBe('Good morning. On Sunday you wrote: “Go outside first.”');
});

it('never quotes a flagged day', async () => {
  const days = [buildClosedDay({ date: '2027-01-18', safetyFlag: true })];

  expect(await getGreeting(days)).not.toContain('Go outside first.');
});

it('welcomes the user back with no count of days', async () => {
  const days = [buildClosedDay({ date: '2026-11-02', eveningCarry: '' })];

  expect(await getGreeting(days)).toMatch(/^Welcome back\.\D*$/);
});
