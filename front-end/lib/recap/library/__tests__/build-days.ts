import { addDays } from '@/lib/day/dates';
import { buildClosedDay } from '@/test/setup/build-day';

export const MONDAY = '2027-01-04';

/**
 * Builds consecutive days. In each `done` string, an `x` marks a done slot: `x-x`.
 * The slots' areas are Work, Body and People.
 */
export function buildDays({
  moods,
  done,
  startDate = MONDAY,
}: {
  moods?: number[];
  done?: string[];
  startDate?: string;
}) {
  return (moods ?? done).map((_, index) =>
    buildClosedDay({
      date: addDays(startDate, index),
      mood: moods?.[index] ?? 3,
      outcomes: [...(done?.[index] ?? '---')].map((mark) =>
        mark === 'x' ? 'done' : 'not_happened',
      ),
    }),
  );
}

export function updateTasks(days, getChanges) {
  return days.map((day) => ({
    ...day,
    tasks: day.tasks.map((task) => ({ ...task, ...getChanges(task) })),
  }));
}
