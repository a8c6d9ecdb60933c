import { ACTIVITY_TOPICS } from './activity-topics';
import { STATE_TOPICS } from './state-topics';
import type { TopicTerms } from './topic-terms';

export type Topic = keyof typeof STATE_TOPICS | keyof typeof ACTIVITY_TOPICS;

export const TOPIC_TERMS: Record<Topic, TopicTerms> = { ...STATE_TOPICS, ...ACTIVITY_TOPICS };

/** A regular expression source. A match suppresses all topics: "call your mum" could wound. */
export const BEREAVEMENT_TERMS =
  'funeral|grief|grieving|bereave(d|ment)|miscarriage|passed away|(?<!(phone|laptop|battery|car|computer|plant|nearly|almost) (just |has )?)died';
