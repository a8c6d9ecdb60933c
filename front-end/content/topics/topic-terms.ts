export interface TopicTerms {
  /** Adjectives that a reason repeats unchanged, as in "You said you're tired". */
  feelings?: string[];
  /**
   * Maps the noun phrase that a reason uses to a regular expression source. The expression is
   * matched as whole words against lower-case text without accents or apostrophes.
   */
  subjects?: Record<string, string>;
  isPositive?: true;
}
