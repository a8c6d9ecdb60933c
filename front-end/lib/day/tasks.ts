import type { DateString, StoredDay, Task, TaskOutcome, TaskSlot } from '@/types/journal';

import { updateDay, type JournalServices } from './update-day';

export interface TaskKey {
  date: DateString;
  slot: TaskSlot;
}

export function canSwapTask(task: Task): boolean {
  return task.swappable && !task.swapped && task.outcome !== 'done';
}

function replaceTask(day: StoredDay, replacement: Task): StoredDay {
  const tasks = day.tasks.map((task) => (task.slot === replacement.slot ? replacement : task));
  return { ...day, tasks };
}

export function setTaskOutcome(
  services: JournalServices,
  { date, slot, outcome }: TaskKey & { outcome: TaskOutcome },
): Promise<StoredDay | null> {
  return updateDay(services, date, (day) => {
    const task = day.tasks.find((candidate) => candidate.slot === slot);
    const isReopeningClosedDay = day.state === 'closed' && outcome === 'open';
    const nextOutcome = isReopeningClosedDay ? 'not_happened' : outcome;
    if (!task || task.outcome === nextOutcome) return day;
    return replaceTask(day, { ...task, outcome: nextOutcome });
  });
}

/** Has no effect on a task that cannot be swapped, so a repeated call is harmless. */
export function swapTask(
  services: JournalServices,
  { date, slot, optionId }: TaskKey & { optionId: string },
): Promise<StoredDay | null> {
  return updateDay(services, date, (day) => {
    const task = day.tasks.find((candidate) => candidate.slot === slot);
    const option = task?.swapOptions.find((candidate) => candidate.id === optionId);
    if (!task || !option || !canSwapTask(task) || day.state === 'closed') return day;
    return replaceTask(day, { ...task, ...option, id: task.id, swapped: true, outcome: 'open' });
  });
}
