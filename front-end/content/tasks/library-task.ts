import type { Topic } from '@/content/topics';

export interface LibraryTask {
  text: string;
  durationMinutes: number;
  /** A gentle task is offered at mood 1 and 2 and after a safety flag, so it must suit a crisis. */
  isGentle: boolean;
  needsDaylight?: true;
  /** Ordered by relevance, highest first. */
  topics: Topic[];
  /** Values for the `{benefit}` placeholder of a reason: lower-case clauses with no full stop. */
  benefits: string[];
}
