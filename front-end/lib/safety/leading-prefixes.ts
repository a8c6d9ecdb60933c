/**
 * Hermes scans the whole text for every regular expression, so running all rules is slow. These
 * functions let a rule be skipped when no word of the text can start its phrase.
 */

const MAX_PREFIX_LENGTH = 4;

/** Returns the index of the first `character` outside parentheses, or `source.length`. */
function findTopLevelIndex(source: string, character: string): number {
  let depth = 0;
  for (let index = 0; index < source.length; index += 1) {
    if (source[index] === '(') depth += 1;
    if (source[index] === ')') depth -= 1;
    if (depth === 0 && source[index] === character) return index;
  }
  return source.length;
}

/** Every match of the pattern `source` starts with one of the results. '' stands for any word. */
export function listPatternPrefixes(source: string): string[] {
  const pipeIndex = findTopLevelIndex(source, '|');
  if (pipeIndex < source.length) {
    return [source.slice(0, pipeIndex), source.slice(pipeIndex + 1)].flatMap(listPatternPrefixes);
  }
  if (!source.startsWith('(')) {
    const requiredLetters = /^[a-z]*(?![?*{])/.exec(source)?.[0] ?? '';
    return [requiredLetters.slice(0, MAX_PREFIX_LENGTH)];
  }
  const closingIndex = findTopLevelIndex(source, ')');
  const remainder = source.slice(closingIndex + 1);
  const isLookaround = source.startsWith('(?');
  if (isLookaround) return listPatternPrefixes(remainder);
  const isOptional = /^[?*{]/.test(remainder);
  return isOptional ? [''] : listPatternPrefixes(source.slice(1, closingIndex));
}

/** Returns every prefix, up to `MAX_PREFIX_LENGTH`, of every word in `normalizedText`. */
export function collectWordPrefixes(normalizedText: string): Set<string> {
  const prefixes = new Set<string>();
  for (const word of new Set(normalizedText.split(' '))) {
    for (let length = 0; length <= MAX_PREFIX_LENGTH; length += 1) {
      prefixes.add(word.slice(0, length));
    }
  }
  return prefixes;
}
