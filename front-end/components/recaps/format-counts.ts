import { formatCount } from '@/lib/text/format-count';
import type { Recap } from '@/types/journal';

/** Example: `6 check-ins · 13 things done`. A count of 0 is omitted. */
export function formatCounts({
  daysCheckedIn,
  tasksDone,
}: Pick<Recap, 'daysCheckedIn' | 'tasksDone'>): string {
  const checkInText = formatCount(daysCheckedIn, 'check-in');
  return tasksDone === 0 ? checkInText : `${checkInText} · ${formatCount(tasksDone, 'thing')} done`;
}
