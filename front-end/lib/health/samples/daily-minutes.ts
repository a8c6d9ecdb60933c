import { getWallClock } from '@/lib/day/wall-clock';
import type { DateString } from '@/types/journal';

export interface Interval {
  startMs: number;
  endMs: number;
}

/** A date without an entry has no data. */
export type DailyValues = Map<DateString, number>;

interface Session extends Interval {
  /** The time that at least one interval covers, so gaps and overlaps add nothing. */
  coveredMs: number;
}

const MILLISECONDS_PER_MINUTE = 60_000;
/** Sleep that resumes within this time belongs to the same night. */
const MAX_SLEEP_GAP_MS = 120 * MILLISECONDS_PER_MINUTE;

/** Assigns each whole sleep session to the calendar date on which it ends. */
export function sumSleepMinutes(asleepIntervals: Interval[], timeZone: string): DailyValues {
  return sumMinutesByDate(groupSessions(asleepIntervals, MAX_SLEEP_GAP_MS), 'endMs', timeZone);
}

/** Assigns each whole mindful session to the calendar date on which it starts. */
export function sumMindfulMinutes(intervals: Interval[], timeZone: string): DailyValues {
  return sumMinutesByDate(groupSessions(intervals, 0), 'startMs', timeZone);
}

function groupSessions(intervals: Interval[], maxGapMs: number): Session[] {
  const sortedIntervals = [...intervals].sort((first, second) => first.startMs - second.startMs);
  const sessions: Session[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const session = sessions[sessions.length - 1];
    if (!session || startMs - session.endMs > maxGapMs) {
      sessions.push({ startMs, endMs, coveredMs: endMs - startMs });
    } else if (endMs > session.endMs) {
      session.coveredMs += endMs - Math.max(startMs, session.endMs);
      session.endMs = endMs;
    }
  }
  return sessions;
}

function sumMinutesByDate(
  sessions: Session[],
  dateField: keyof Interval,
  timeZone: string,
): DailyValues {
  const minutesByDate: DailyValues = new Map();
  for (const session of sessions) {
    const { date } = getWallClock(new Date(session[dateField]), timeZone);
    const minutes = session.coveredMs / MILLISECONDS_PER_MINUTE;
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + minutes);
  }
  return minutesByDate;
}
