export type SubjectKind =
  'concern' | 'person' | 'dependent' | 'pastime' | 'ailment' | 'poorNight' | 'goodNight';

/** Selects the sentence with which a reason introduces a mention. */
export type MentionKind = SubjectKind | 'feeling' | 'positiveFeeling';

export interface TopicTerms {
  /** Adjectives that a reason repeats unchanged, as in "Okay, but tired". */
  feelings?: string[];
  /**
   * Maps the noun phrase that a reason uses to a regular expression source. The expression is
   * matched as whole words against lower-case text without accents or apostrophes.
   */
  subjects?: Record<string, string>;
  /** Matched like `subjects`, but each key is an adjective phrase, as in `feelings`. */
  states?: Record<string, string>;
  /** Defaults to `concern`. */
  subjectKind?: SubjectKind;
  isPositive?: true;
}
