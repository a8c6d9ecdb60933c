import {
  CategoryValueSleepAnalysis,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { getWallClock } from '@/lib/day/wall-clock';
import type { HealthSource, SampleQuery } from '@/lib/health/samples/create-health-reader';
import type { DailyValues, Interval } from '@/lib/health/samples/daily-minutes';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const MINDFUL_SESSION = 'HKCategoryTypeIdentifierMindfulSession';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
/** Before iOS 17, the permission request omits this type and a query for it rejects. */
const DAYLIGHT = 'HKQuantityTypeIdentifierTimeInDaylight';

const NO_LIMIT = 0;

function buildDateFilter({ start, end }: SampleQuery) {
  return { date: { startDate: start, endDate: end } };
}

function convertToInterval(sample: { startDate: Date; endDate: Date }): Interval {
  return { startMs: sample.startDate.getTime(), endMs: sample.endDate.getTime() };
}

async function readAsleepIntervals(query: SampleQuery): Promise<Interval[]> {
  const { inBed, awake } = CategoryValueSleepAnalysis;
  const samples = await queryCategorySamples(SLEEP, {
    filter: buildDateFilter(query),
    limit: NO_LIMIT,
  });
  return samples.filter(({ value }) => value !== inBed && value !== awake).map(convertToInterval);
}

async function readMindfulIntervals(query: SampleQuery): Promise<Interval[]> {
  const samples = await queryCategorySamples(MINDFUL_SESSION, {
    filter: buildDateFilter(query),
    limit: NO_LIMIT,
  });
  return samples.map(convertToInterval);
}

/** A statistics query counts once what both a phone and a watch have recorded. */
async function readDailySums(
  identifier: typeof STEPS | typeof DAYLIGHT,
  unit: 'count' | 'min',
  query: SampleQuery,
): Promise<DailyValues> {
  const statistics = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    query.start,
    { day: 1 },
    { filter: buildDateFilter(query), unit },
  );
  const sumsByDate: DailyValues = new Map();
  for (const { startDate, sumQuantity } of statistics) {
    if (startDate && sumQuantity) {
      sumsByDate.set(getWallClock(startDate, query.timeZone).date, sumQuantity.quantity);
    }
  }
  return sumsByDate;
}

export const healthKitSource: HealthSource = {
  requestPermission: () =>
    requestAuthorization({ toRead: [SLEEP, STEPS, MINDFUL_SESSION, DAYLIGHT] }),
  readAsleepIntervals,
  readMindfulIntervals,
  readDailySteps: (query) => readDailySums(STEPS, 'count', query),
  readDailyDaylightMinutes: (query) => readDailySums(DAYLIGHT, 'min', query),
};
