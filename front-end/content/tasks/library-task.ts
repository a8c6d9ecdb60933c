import type { Topic } from '@/content/topics';

export interface LibraryTask {
  text: string;
  /** Follows "you" in a recap: "went once round the block". */
  pastTense: string;
  durationMinutes: number;
  /**
   * Mood 1, mood 2 and a safety flag exclude `moderate` tasks, so the others must be safe to show
   * in a crisis. A flagged plan starts with `minimal` tasks.
   */
  effort: 'minimal' | 'gentle' | 'moderate';
  needsDaylight?: true;
  /** Ordered by relevance, highest first. */
  topics: Topic[];
  /**
   * Suits every mood that the task is offered at, and fits after a sentence that names a topic.
   * Each reason names the area and the mood: `{mood}` is "okay" and `{aMood}` is "an okay".
   */
  shortReason: string;
  /** For mood 3 to 5. */
  reasons: string[];
  /** For mood 1 and 2. A `moderate` task has none. */
  lowMoodReasons?: string[];
}
