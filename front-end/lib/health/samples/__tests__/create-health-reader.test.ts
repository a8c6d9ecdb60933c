import { createHealthReader } from '../create-health-reader';

const DATE = '2027-01-19';
const MILLISECONDS_PER_HOUR = 3_600_000;

function createReader(overrides = {}) {
  const source = {
    requestPermission: jest.fn().mockResolvedValue(undefined),
    readAsleepIntervals: jest.fn().mockResolvedValue([]),
    readMindfulIntervals: jest.fn().mockResolvedValue([]),
    readDailySteps: jest.fn().mockResolvedValue(new Map()),
    readDailyDaylightMinutes: jest.fn().mockResolvedValue(new Map()),
    ...overrides,
  };
  return { source, reader: createHealthReader(source, { getTimeZone: () => 'Europe/London' }) };
}

/** Like a health store, returns only the intervals that overlap the query. */
function createIntervalQuery(intervals: [string, string][]) {
  return async ({ start, end }) =>
    intervals
      .map(([from, to]) => ({ startMs: Date.parse(from), endMs: Date.parse(to) }))
      .filter(({ startMs, endMs }) => endMs > start.getTime() && startMs < end.getTime());
}

it('returns null for each signal that has no data', async () => {
  expect(await createReader().reader.read(DATE)).toEqual({
    date: DATE,
    sleepMinutes: null,
    steps: null,
    mindfulMinutes: null,
    daylightMinutes: null,
  });
});

it('keeps a recorded zero', async () => {
  const { reader } = createReader({ readDailySteps: async () => new Map([[DATE, 0]]) });

  expect((await reader.read(DATE)).steps).toBe(0);
});

it('rounds a value to a whole number', async () => {
  const { reader } = createReader({ readDailySteps: async () => new Map([[DATE, 4200.6]]) });

  expect((await reader.read(DATE)).steps).toBe(4201);
});

it('keeps the other signals when one rejects', async () => {
  const { reader } = createReader({
    readAsleepIntervals: jest.fn().mockRejectedValue(new Error('denied')),
    readDailySteps: async () => new Map([[DATE, 4200]]),
  });

  expect(await reader.read(DATE)).toMatchObject({ sleepMinutes: null, steps: 4200 });
});

it('includes the stages of the night that ended before the first midnight', async () => {
  const { reader } = createReader({
    readAsleepIntervals: createIntervalQuery([
      ['2027-01-18T22:00Z', '2027-01-18T23:30Z'],
      ['2027-01-18T23:30Z', '2027-01-19T06:00Z'],
    ]),
  });

  expect((await reader.read(DATE)).sleepMinutes).toBe(480);
});

it('excludes the first stages of the following night', async () => {
  const { reader } = createReader({
    readAsleepIntervals: createIntervalQuery([
      ['2027-01-19T22:00Z', '2027-01-19T23:50Z'],
      ['2027-01-20T00:10Z', '2027-01-20T06:00Z'],
    ]),
  });

  expect((await reader.read(DATE)).sleepMinutes).toBeNull();
});

it.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('queries %s as a day of %i hours', async (date, hourCount) => {
  const { source, reader } = createReader();

  await reader.read(date);

  const [{ start, end }] = source.readDailySteps.mock.lastCall;
  expect((end - start) / MILLISECONDS_PER_HOUR).toBe(hourCount);
});

it('returns one snapshot for each date of a range, in ascending order', async () => {
  const { reader } = createReader({ readDailySteps: async () => new Map([[DATE, 4200]]) });

  const snapshots = await reader.readRange({ startDate: '2027-01-18', endDate: '2027-01-20' });

  expect(snapshots).toMatchObject([
    { date: '2027-01-18', steps: null },
    { date: '2027-01-19', steps: 4200 },
    { date: '2027-01-20', steps: null },
  ]);
});

it('reads a year with one query for each signal', async () => {
  const { source, reader } = createReader();

  await reader.readRange({ startDate: '2027-01-01', endDate: '2027-12-31' });

  expect(source.readAsleepIntervals).toHaveBeenCalledTimes(1);
  expect(source.readMindfulIntervals).toHaveBeenCalledTimes(1);
  expect(source.readDailySteps).toHaveBeenCalledTimes(1);
  expect(source.readDailyDaylightMinutes).toHaveBeenCalledTimes(1);
});

it('resolves a permission request on a phone without a health store', async () => {
  const { reader } = createReader({
    requestPermission: jest.fn().mockRejectedValue(new Error('unavailable')),
  });

  await expect(reader.requestPermission()).resolves.toBeUndefined();
});
