import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthKitSource } from '../healthkit-source';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const QUERY = {
  start: new Date('2027-01-18T11:00Z'),
  end: new Date('2027-01-20T11:00Z'),
  timeZone: 'Pacific/Auckland',
};

it('requests no write access', async () => {
  await healthKitSource.requestPermission();

  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
});

it('excludes the in-bed and awake samples from sleep', async () => {
  HealthKit.queryCategorySamples.mockResolvedValue(
    [0, 1, 2, 3, 4, 5].map((value) => ({
      value,
      startDate: new Date(value),
      endDate: new Date(value + 1),
    })),
  );

  const intervals = await healthKitSource.readAsleepIntervals(QUERY);

  expect(intervals.map(({ startMs }) => startMs)).toEqual([1, 3, 4, 5]);
});

it('keys a daily sum by its local date', async () => {
  HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: QUERY.start, sumQuantity: { quantity: 4200 } },
  ]);

  expect(await healthKitSource.readDailySteps(QUERY)).toEqual(new Map([['2027-01-19', 4200]]));
});

it('omits a day that has no sum', async () => {
  HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([{ startDate: QUERY.start }]);

  expect(await healthKitSource.readDailyDaylightMinutes(QUERY)).toEqual(new Map());
});
