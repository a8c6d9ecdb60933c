/**
 * Every field is a regular expression source that matches whole words of `normalizeText` output.
 * A context field applies to one occurrence of `phrase` and must be adjacent to it, so a figure of
 * speech never suppresses a statement elsewhere in the text.
 */
export interface PhraseRule {
  phrase: string;
  precededBy?: string;
  followedBy?: string;
  notPrecededBy?: string;
  notFollowedBy?: string;
}

/** Rules keyed by the kind of wording that they cover. */
export type RuleGroups = Record<string, PhraseRule[]>;

export function anyOf(...alternatives: string[]): string {
  return `(${alternatives.join('|')})`;
}

/** Matches 0 to `maxWordCount` words, each with its leading space. The bound keeps matching linear. */
export function skipWords(maxWordCount: number): string {
  return `( \\w+){0,${maxWordCount}}`;
}

/** Matches `source` after 0 to `maxWordCount` other words of the same sentence. */
export function withinWords(maxWordCount: number, source: string): string {
  return `(\\w+ ){0,${maxWordCount}}(${source})`;
}

/** Rules never read a capture, so every group is compiled as a faster non-capturing group. */
function createRegExp(source: string, flags: string): RegExp {
  return new RegExp(source.replace(/\((?!\?)/g, '(?:'), flags);
}

/** Required words may span a comma or line break. Exclusions may not, which favors a match. */
function allowCommas(source: string): string {
  return source.replace(/ /g, ',? ');
}

function testAtIndex(stickyPattern: RegExp, text: string, index: number): boolean {
  stickyPattern.lastIndex = index;
  return stickyPattern.test(text);
}

/** Returns a predicate that is true if any occurrence of `rule.phrase` satisfies its context. */
export function compileRule(rule: PhraseRule): (normalizedText: string) => boolean {
  const { precededBy, notPrecededBy, followedBy, notFollowedBy } = rule;
  const phrase = createRegExp(` (${allowCommas(rule.phrase)})\\b`, 'g');
  const prefixAssertions = [
    precededBy && `(?<= (${allowCommas(precededBy)}),?)`,
    notPrecededBy && `(?<! (${notPrecededBy}))`,
  ];
  const suffixAssertions = [
    followedBy && `(?=,? (${allowCommas(followedBy)})\\b)`,
    notFollowedBy && `(?! (${notFollowedBy})\\b)`,
  ];
  const prefix = createRegExp(prefixAssertions.join(''), 'y');
  const suffix = createRegExp(suffixAssertions.join(''), 'y');

  // `matchAll` would copy the pattern on every call, which Hermes does slowly.
  return (text) => {
    phrase.lastIndex = 0;
    for (let match = phrase.exec(text); match; match = phrase.exec(text)) {
      const endIndex = phrase.lastIndex;
      if (testAtIndex(prefix, text, match.index) && testAtIndex(suffix, text, endIndex))
        return true;
    }
    return false;
  };
}
