import {
  aggregateGroupByPeriod,
  initialize,
  readRecords,
  requestPermission,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';

import { addDays } from '@/lib/day/dates';
import { getInstant, getWallClock } from '@/lib/day/wall-clock';
import type { HealthSource, SampleQuery } from '@/lib/health/samples/create-health-reader';
import type { DailyValues, Interval } from '@/lib/health/samples/daily-minutes';

/** Without the history permission, the limit is 30 days before the first grant. */
const ALWAYS_READABLE_DAY_COUNT = 29;
/** The library has no constant for Health Connect's `STAGE_TYPE_AWAKE_IN_BED`. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];

function buildTimeRangeFilter({ start, end }: SampleQuery) {
  return {
    operator: 'between',
    startTime: start.toISOString(),
    endTime: end.toISOString(),
  } as const;
}

function convertToInterval(record: { startTime: string; endTime: string }): Interval {
  return { startMs: Date.parse(record.startTime), endMs: Date.parse(record.endTime) };
}

async function readAllPages<Type extends 'SleepSession' | 'MindfulnessSession'>(
  recordType: Type,
  query: SampleQuery,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = buildTimeRangeFilter(query);
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

async function readAsleepIntervals(query: SampleQuery): Promise<Interval[]> {
  const sessions = await readAllPages('SleepSession', query);
  return sessions.flatMap(({ stages = [], ...session }) =>
    stages.length === 0
      ? convertToInterval(session)
      : stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage)).map(convertToInterval),
  );
}

async function readMindfulIntervals(query: SampleQuery): Promise<Interval[]> {
  return (await readAllPages('MindfulnessSession', query)).map(convertToInterval);
}

/** An aggregate counts once what several apps have recorded. */
async function readDailySteps(query: SampleQuery): Promise<DailyValues> {
  const groups = await aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: buildTimeRangeFilter(query),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  const stepsByDate: DailyValues = new Map();
  for (const { startTime, result } of groups) {
    // The library reports a missing total as 0 with no origins.
    if (result.COUNT_TOTAL > 0 || result.dataOrigins.length > 0) {
      // `startTime` is a local date and time with no offset.
      stepsByDate.set(startTime.slice(0, 'YYYY-MM-DD'.length), result.COUNT_TOTAL);
    }
  }
  return stepsByDate;
}

/** Reads `query`, or only its recent days if Health Connect refuses the older ones. */
async function readPermittedRange<Result>(
  readSignal: (query: SampleQuery) => Promise<Result>,
  query: SampleQuery,
): Promise<Result> {
  await initialize();
  try {
    return await readSignal(query);
  } catch (error) {
    const today = getWallClock(new Date(), query.timeZone).date;
    const start = getInstant(addDays(today, -ALWAYS_READABLE_DAY_COUNT), '00:00', query.timeZone);
    if (start <= query.start || start >= query.end) throw error;
    return readSignal({ ...query, start });
  }
}

export const healthConnectSource: HealthSource = {
  async requestPermission() {
    await initialize();
    await requestPermission([
      { accessType: 'read', recordType: 'SleepSession' },
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'MindfulnessSession' },
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  },
  readAsleepIntervals: (query) => readPermittedRange(readAsleepIntervals, query),
  readMindfulIntervals: (query) => readPermittedRange(readMindfulIntervals, query),
  readDailySteps: (query) => readPermittedRange(readDailySteps, query),
  // Health Connect has no daylight record.
  readDailyDaylightMinutes: async () => new Map(),
};
