import { buildReminderSchedule } from '../reminder-schedule';

function buildSchedule({ now = '2027-01-19T06:00:00Z', ...overrides }) {
  const { morning, evening } = buildReminderSchedule({
    now: new Date(now),
    timeZone: 'UTC',
    todayState: null,
    morningTime: '07:30',
    eveningTime: '21:00',
    ...overrides,
  });
  const formatInstant = (instant) => instant.toISOString().slice(0, 16);
  return { morning: morning.map(formatInstant), evening: evening.map(formatInstant) };
}

it('schedules 30 mornings, starting today', () => {
  const { morning } = buildSchedule({});

  expect([morning.length, morning[0]]).toEqual([30, '2027-01-19T07:30']);
});

it('skips the morning that is already done', () => {
  expect(buildSchedule({ todayState: 'morning_done' }).morning[0]).toBe('2027-01-20T07:30');
});

it.each([
  [null, []],
  ['morning_done', ['2027-01-19T21:00']],
  ['closed', []],
])('schedules the evening for state %s as %j', (todayState, expectedInstants) => {
  expect(buildSchedule({ todayState }).evening).toEqual(expectedInstants);
});

it('schedules an evening time after midnight on the next calendar date', () => {
  const { evening } = buildSchedule({ todayState: 'morning_done', eveningTime: '00:30' });

  expect(evening).toEqual(['2027-01-20T00:30']);
});

it('delays a morning time before 04:00 until the day opens', () => {
  expect(buildSchedule({ morningTime: '03:00' }).morning[0]).toBe('2027-01-20T04:00');
});

it('keeps the wall-clock time across a 23-hour day', () => {
  const { morning } = buildSchedule({ now: '2027-03-13T10:00:00Z', timeZone: 'America/New_York' });

  expect(morning.slice(0, 2)).toEqual(['2027-03-13T12:30', '2027-03-14T11:30']);
});
