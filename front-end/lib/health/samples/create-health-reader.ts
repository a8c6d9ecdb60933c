import { addDays, listDates } from '@/lib/day/dates';
import { getInstant } from '@/lib/day/wall-clock';
import type { HealthSnapshot } from '@/types/health';
import type { DateRange, DateString } from '@/types/journal';
import type { Clock, HealthReader } from '@/types/services';

import {
  sumMindfulMinutes,
  sumSleepMinutes,
  type DailyValues,
  type Interval,
} from './daily-minutes';

/** `start` and the exclusive `end` are midnights in `timeZone`. */
export interface SampleQuery {
  start: Date;
  end: Date;
  timeZone: string;
}

/** A platform's health store. Each method may reject. */
export interface HealthSource {
  requestPermission(): Promise<unknown>;
  readAsleepIntervals(query: SampleQuery): Promise<Interval[]>;
  readMindfulIntervals(query: SampleQuery): Promise<Interval[]>;
  readDailySteps(query: SampleQuery): Promise<DailyValues>;
  readDailyDaylightMinutes(query: SampleQuery): Promise<DailyValues>;
}

/** Returns a reader that makes one query for each signal, whatever the length of the range. */
export function createHealthReader(source: HealthSource, clock: Clock): HealthReader {
  return {
    async requestPermission() {
      // A phone without a health store behaves like a denial.
      await source.requestPermission().catch(() => undefined);
    },
    async read(date) {
      const range = { startDate: date, endDate: date };
      return buildSnapshot(await readSignals(source, range, clock.getTimeZone()), date);
    },
    async readRange(range) {
      const signals = await readSignals(source, range, clock.getTimeZone());
      return listDates(range).map((date) => buildSnapshot(signals, date));
    },
  };
}

function buildSampleQuery({ startDate, endDate }: DateRange, timeZone: string): SampleQuery {
  return {
    start: getInstant(startDate, '00:00', timeZone),
    end: getInstant(addDays(endDate, 1), '00:00', timeZone),
    timeZone,
  };
}

async function readSignals(source: HealthSource, range: DateRange, timeZone: string) {
  const query = buildSampleQuery(range, timeZone);
  // A night that crosses either end of `range` must be read whole to find the date of its end.
  const sleepQuery = buildSampleQuery(
    { startDate: addDays(range.startDate, -1), endDate: addDays(range.endDate, 1) },
    timeZone,
  );
  const [sleep, steps, mindful, daylight] = await Promise.allSettled([
    source.readAsleepIntervals(sleepQuery).then((samples) => sumSleepMinutes(samples, timeZone)),
    source.readDailySteps(query),
    source.readMindfulIntervals(query).then((samples) => sumMindfulMinutes(samples, timeZone)),
    source.readDailyDaylightMinutes(query),
  ]);
  return { sleep, steps, mindful, daylight };
}

function buildSnapshot(
  signals: Awaited<ReturnType<typeof readSignals>>,
  date: DateString,
): HealthSnapshot {
  return {
    date,
    sleepMinutes: getRoundedValue(signals.sleep, date),
    steps: getRoundedValue(signals.steps, date),
    mindfulMinutes: getRoundedValue(signals.mindful, date),
    daylightMinutes: getRoundedValue(signals.daylight, date),
  };
}

function getRoundedValue(
  result: PromiseSettledResult<DailyValues>,
  date: DateString,
): number | null {
  const value = result.status === 'fulfilled' ? result.value.get(date) : undefined;
  return value === undefined ? null : Math.round(value);
}
