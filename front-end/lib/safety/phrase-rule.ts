import { listPatternPrefixes } from './leading-prefixes';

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

export type RuleMatcher = (normalizedText: string, wordPrefixes: Set<string>) => boolean;

/** Trailing words that leave a statement's meaning intact, so they never trigger an exclusion. */
export const NEUTRAL_ADVERBIAL = anyOf(
  '(some|most|these) (days|nights)|(all|most of) the time|at (all|times|this point)|on bad days',
  'a lot|so much|more and more|as usual|like always|to be honest|for real|tbh|i do not know|fr|ngl|rn',
);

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
export function compileRule(rule: PhraseRule): RuleMatcher {
  const { precededBy, notPrecededBy, followedBy, notFollowedBy } = rule;
  const phrase = createRegExp(` (${allowCommas(rule.phrase)})\\b`, 'g');
  const leadingPrefixes = [...new Set(listPatternPrefixes(rule.phrase))];
  const lookbehinds = [
    precededBy && `(?<= (${allowCommas(precededBy)}),?)`,
    notPrecededBy && `(?<! (${notPrecededBy}))`,
  ];
  const lookaheads = [
    followedBy && `(?=,? (${allowCommas(followedBy)})\\b)`,
    notFollowedBy && `(?! (?!${NEUTRAL_ADVERBIAL}\\b)(${notFollowedBy})\\b)`,
  ];
  const leftContext = createRegExp(lookbehinds.join(''), 'y');
  const rightContext = createRegExp(lookaheads.join(''), 'y');

  return (text, wordPrefixes) => {
    if (!leadingPrefixes.some((prefix) => wordPrefixes.has(prefix))) return false;
    // `matchAll` would copy the pattern on every call, which Hermes does slowly.
    phrase.lastIndex = 0;
    for (let match = phrase.exec(text); match; match = phrase.exec(text)) {
      const endIndex = phrase.lastIndex;
      if (testAtIndex(leftContext, text, match.index) && testAtIndex(rightContext, text, endIndex))
        return true;
    }
    return false;
  };
}
