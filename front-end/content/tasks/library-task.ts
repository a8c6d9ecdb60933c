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
  /** Prefers this task when the clause of a matched topic has such a word: "call my sister". */
  actionPattern?: RegExp;
  /** Names the area. It follows a sentence that names one of `topics` and any mood. */
  mentionReason: string;
  /**
   * For mood 3 to 5 without a matched topic. Each reason names the area and the mood: `{mood}` is
   * "okay" and `{aMood}` is "an okay".
   */
  reasons: string[];
  /** For mood 1 and 2. A `moderate` task has none. */
  lowMoodReasons?: string[];
}
