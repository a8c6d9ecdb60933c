import { getWeekStart, parseDate } from '@/lib/day/dates';
import { isQuietDay } from '@/lib/plan/library/is-quiet-day';
import { getEpochDay } from '@/lib/plan/library/variation';
import {
  AREAS,
  type Area,
  type DateString,
  type Day,
  type RecapKind,
  type Task,
} from '@/types/journal';

export interface DatedTask extends Task {
  day: Day;
}

export interface Period {
  kind: RecapKind;
  /** Increases by one from each week or month to the next. */
  index: number;
  days: Day[];
  tasks: DatedTask[];
  doneTasks: DatedTask[];
  /** Days whose text may be quoted. Counts still include the others. */
  quotableDays: Day[];
}

export function isDone(task: Task): boolean {
  return task.outcome === 'done';
}

function getPeriodIndex(kind: RecapKind, date: DateString): number {
  if (kind === 'week') return Math.floor(getEpochDay(getWeekStart(date)) / 7);
  return parseDate(date).year() * 12 + parseDate(date).month();
}

export function buildPeriod(kind: RecapKind, days: Day[]): Period {
  const [firstDay] = days;
  if (!firstDay) throw new RangeError('days must have at least 1 day, got 0');

  const index = getPeriodIndex(kind, firstDay.date);
  const tasks = days.flatMap((day) => day.tasks.map((task) => ({ ...task, day })));
  const quotableDays = days.filter((day) => !isQuietDay(day));
  return { kind, index, days, tasks, doneTasks: tasks.filter(isDone), quotableDays };
}

/** Returns one non-empty group per area of `tasks`, largest first. */
export function groupByArea(tasks: DatedTask[]): { area: Area; tasks: DatedTask[] }[] {
  return AREAS.map((area) => ({ area, tasks: tasks.filter((task) => task.area === area) }))
    .filter((group) => group.tasks.length > 0)
    .sort((first, second) => second.tasks.length - first.tasks.length);
}
