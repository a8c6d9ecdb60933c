import type { DateString, Day, StoredDay, Task } from '@/types/journal';

export function markOpenTasksNotHappened(tasks: Task[]): Task[] {
  return tasks.map((task) =>
    task.outcome === 'open' ? { ...task, outcome: 'not_happened' } : task,
  );
}

/** Lapse is applied on every read and never stored, so a wrong clock damages nothing. */
export function applyLapse(day: StoredDay, journalDate: DateString): Day {
  if (day.state === 'closed' || day.date >= journalDate) return day;
  return { ...day, state: 'lapsed', tasks: markOpenTasksNotHappened(day.tasks) };
}
