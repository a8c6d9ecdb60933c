import { addDays, listDates } from '@/lib/day/dates';
import { getCyclicItem, hashToFraction } from '@/lib/plan/library/variation';
import type { Area, DateString, StoredDay } from '@/types/journal';

import { buildDemoDay } from './build-demo-day';

export interface DemoHistoryOptions {
  endDate: DateString;
  /** The number of dates in the range, skipped dates included. */
  dayCount: number;
  /** Changes everything except the moods. */
  seed?: number;
  /** When false, the history has exactly `dayCount` days. */
  hasSkippedDates?: boolean;
}

/** Newest first. Consecutive sets overlap, so that the areas change gradually. */
const AREA_SETS: Area[][] = [
  ['Body', 'Work', 'People'],
  ['Body', 'Work', 'Home', 'People'],
  ['Work', 'Home', 'Money'],
  ['Mind', 'Work', 'Money'],
  ['Mind', 'Work', 'Rest'],
  ['Mind', 'Creativity', 'Rest'],
  ['Body', 'People', 'Creativity'],
];
const AREA_SET_DURATION_DAYS = 200;
const RECENT_DAY_COUNT = 14;
const EXCEPTION_INTERVAL_DAYS = 10;
const AREA_SWITCH_RATE = 0.25;
const SWITCHED_AREAS: Area[] = ['Rest', 'Home', 'Mind', 'Creativity'];

function getAreas(ageDays: number, daySeed: string): Area[] {
  const areas = getCyclicItem(AREA_SETS, Math.floor(ageDays / AREA_SET_DURATION_DAYS));
  if (hashToFraction(`switch ${daySeed}`) >= AREA_SWITCH_RATE) return areas;
  const switchedArea = getCyclicItem(SWITCHED_AREAS, ageDays);
  return [...new Set([...areas.filter((area) => area !== 'Work'), switchedArea])];
}

/** True once per `EXCEPTION_INTERVAL_DAYS`, at a seeded offset, and never for the last date. */
function isException(ageDays: number, seed: string): boolean {
  const intervalIndex = Math.floor(ageDays / EXCEPTION_INTERVAL_DAYS);
  const offset =
    1 + Math.floor(hashToFraction(`${seed} ${intervalIndex}`) * (EXCEPTION_INTERVAL_DAYS - 1));
  return ageDays % EXCEPTION_INTERVAL_DAYS === offset;
}

/** Returns days in ascending date order. Equal options give equal histories. */
export function buildDemoHistory({
  endDate,
  dayCount,
  seed = 1,
  hasSkippedDates = true,
}: DemoHistoryOptions): StoredDay[] {
  const days: StoredDay[] = [];
  listDates({ startDate: addDays(endDate, 1 - dayCount), endDate }).forEach((date, index) => {
    const ageDays = dayCount - 1 - index;
    if (hasSkippedDates && isException(ageDays, `skipped ${seed}`)) return;
    const daySeed = `${seed} ${date}`;
    days.push(
      buildDemoDay({
        date,
        seed: daySeed,
        areas: getAreas(ageDays, daySeed),
        isClosed: !isException(ageDays, `unclosed ${seed}`),
        recentDays: days.slice(-RECENT_DAY_COUNT).reverse(),
      }),
    );
  });
  return days;
}
