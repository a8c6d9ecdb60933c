import * as HealthConnect from 'react-native-health-connect';

import { healthConnectSource } from '../health-connect-source';

jest.mock('react-native-health-connect', () => ({
  SleepStageType: { AWAKE: 1, OUT_OF_BED: 3 },
  aggregateGroupByPeriod: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const QUERY = { start: new Date('2026-02-01'), end: new Date('2027-02-01'), timeZone: 'UTC' };

function buildRecord(startMs: number, endMs: number, fields = {}) {
  return {
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
    ...fields,
  };
}

function buildStepGroup(date: string, stepCount: number, dataOrigins: string[]) {
  return { startTime: `${date}T00:00`, result: { COUNT_TOTAL: stepCount, dataOrigins } };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-31T12:00Z') });
});

it('requests no write access', async () => {
  await healthConnectSource.requestPermission();

  const [permissions] = HealthConnect.requestPermission.mock.lastCall;
  expect(new Set(permissions.map(({ accessType }) => accessType))).toEqual(new Set(['read']));
});

it('counts a sleep session without stages as asleep throughout', async () => {
  HealthConnect.readRecords.mockResolvedValue({ records: [buildRecord(0, 8, { stages: [] })] });

  expect(await healthConnectSource.readAsleepIntervals(QUERY)).toEqual([{ startMs: 0, endMs: 8 }]);
});

it('excludes the awake, out-of-bed and awake-in-bed stages from sleep', async () => {
  const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) => buildRecord(stage, stage + 1, { stage }));
  HealthConnect.readRecords.mockResolvedValue({ records: [buildRecord(0, 8, { stages })] });

  const intervals = await healthConnectSource.readAsleepIntervals(QUERY);

  expect(intervals.map(({ startMs }) => startMs)).toEqual([0, 2, 4, 5, 6]);
});

it('reads every page of records', async () => {
  HealthConnect.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken === 'second'
      ? { records: [buildRecord(2, 3)], pageToken: null }
      : { records: [buildRecord(0, 1)], pageToken: 'second' },
  );

  expect(await healthConnectSource.readMindfulIntervals(QUERY)).toHaveLength(2);
});

it('distinguishes zero steps from missing steps', async () => {
  HealthConnect.aggregateGroupByPeriod.mockResolvedValue([
    buildStepGroup('2027-01-18', 0, []),
    buildStepGroup('2027-01-19', 0, ['com.example.pedometer']),
  ]);

  expect(await healthConnectSource.readDailySteps(QUERY)).toEqual(new Map([['2027-01-19', 0]]));
});

it('reads the last 30 days when the older history is refused', async () => {
  HealthConnect.aggregateGroupByPeriod.mockImplementation(async ({ timeRangeFilter }) => {
    if (timeRangeFilter.startTime < '2027-01-01T12:00') throw new Error('history is not granted');
    return [buildStepGroup(timeRangeFilter.startTime.slice(0, 10), 4200, [])];
  });

  expect(await healthConnectSource.readDailySteps(QUERY)).toEqual(new Map([['2027-01-02', 4200]]));
});

it('does not retry a refused range that has no recent day', async () => {
  HealthConnect.aggregateGroupByPeriod.mockRejectedValue(new Error('history is not granted'));

  const result = healthConnectSource.readDailySteps({ ...QUERY, end: new Date('2026-02-02') });

  await expect(result).rejects.toThrow('history is not granted');
  expect(HealthConnect.aggregateGroupByPeriod).toHaveBeenCalledTimes(1);
});
