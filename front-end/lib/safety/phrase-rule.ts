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

/** Characters read on each side of an occurrence. The bound keeps matching linear in text length. */
const CONTEXT_LENGTH = 100;

export function anyOf(...alternatives: string[]): string {
  return `(${alternatives.join('|')})`;
}

/** Matches 0 to `maxWordCount` words of one sentence, each with its leading space. */
export function skipWords(maxWordCount: number): string {
  return `( \\w+){0,${maxWordCount}}`;
}

function createRegExp(source: string, flags?: string): RegExp {
  return new RegExp(source.replace(/\((?!\?)/g, '(?:'), flags);
}

/** Required words may span a comma or line break. Exclusions may not, which favors a match. */
function allowCommas(source: string): string {
  return source.replace(/ /g, ',? ');
}

/** Returns a predicate that is true if any occurrence of `rule.phrase` satisfies its context. */
export function compileRule(rule: PhraseRule): (normalizedText: string) => boolean {
  const phrase = createRegExp(`\\b(${allowCommas(rule.phrase)})\\b`, 'g');
  const requiredPrefix = rule.precededBy && createRegExp(allowCommas(`\\b(${rule.precededBy}) $`));
  const requiredSuffix = rule.followedBy && createRegExp(allowCommas(`^ (${rule.followedBy})\\b`));
  const excludedPrefix = rule.notPrecededBy && createRegExp(`\\b(${rule.notPrecededBy}) $`);
  const excludedSuffix = rule.notFollowedBy && createRegExp(`^ (${rule.notFollowedBy})\\b`);

  return (normalizedText) =>
    Array.from(normalizedText.matchAll(phrase)).some((match) => {
      const endIndex = match.index + match[0].length;
      const prefix = normalizedText.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
      const suffix = normalizedText.slice(endIndex, endIndex + CONTEXT_LENGTH);
      if (requiredPrefix && !requiredPrefix.test(prefix)) return false;
      if (requiredSuffix && !requiredSuffix.test(suffix)) return false;
      if (excludedPrefix && excludedPrefix.test(prefix)) return false;
      return !(excludedSuffix && excludedSuffix.test(suffix));
    });
}
