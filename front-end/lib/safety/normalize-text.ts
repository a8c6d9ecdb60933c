import {
  DOUBLE_LETTER_WORDS,
  DROPPED_G_WORDS,
  FILLER_WORDS,
  PATTERN_VARIANTS,
  TYPO_PRONE_WORDS,
  WORD_VARIANTS,
} from './spelling-variants';

const LETTER_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  '@': 'a',
  $: 's',
  '!': 'i',
};

/** Returns `word` with each letter doubled, and with each adjacent pair of letters swapped. */
function listTypos(word: string): string[] {
  return [...word].flatMap((letter, index) => [
    word.slice(0, index) + letter + word.slice(index),
    word.slice(0, index) + word.charAt(index + 1) + letter + word.slice(index + 2),
  ]);
}

const SPELLING_BY_VARIANT = new Map([
  ...TYPO_PRONE_WORDS.flatMap((word) => listTypos(word).map((typo) => [typo, word] as const)),
  ...Object.entries(WORD_VARIANTS).flatMap(([spelling, variants]) =>
    variants.split(' ').map((variant) => [variant, spelling] as const),
  ),
  ...DROPPED_G_WORDS.map((word) => [word.slice(0, -1), word] as const),
  ...FILLER_WORDS.map((word) => [word, ''] as const),
]);

const SPELLING_PATTERNS = Object.entries(PATTERN_VARIANTS).map(([spelling, variants]) => ({
  spelling,
  pattern: new RegExp(` (?:${variants})\\b`, 'g'),
}));

function collapseRepeatedLetters(word: string): string {
  return word.replace(/([a-z])\1+/g, '$1');
}

const WORD_BY_COLLAPSED_FORM = new Map(
  DOUBLE_LETTER_WORDS.map((word) => [collapseRepeatedLetters(word), word]),
);

/** "killlll" becomes "kill" and "dieeee" becomes "die". */
function restoreStretchedWord(word: string): string {
  const collapsedWord = collapseRepeatedLetters(word);
  return WORD_BY_COLLAPSED_FORM.get(collapsedWord) ?? collapsedWord;
}

/** "su1c1de" becomes "suicide", "k!ll" becomes "kill" and "k.m.s" becomes "kms". */
function decodeObfuscation(text: string): string {
  return text
    .replace(
      /[0134@$](?<=[a-z].)|[0@$](?<!\d.)(?=[a-z]{2})|!(?<=\b(?:k|d|su|su.c)!)(?=[a-z])/g,
      (symbol) => LETTER_BY_SYMBOL[symbol] ?? symbol,
    )
    .replace(/ [a-z]([./ -])[a-z](?:\1[a-z])+\b/g, (letters) => ` ${letters.replace(/\W/g, '')}`)
    .replace(/ s\/h\b/g, ' sh');
}

/** Sentence punctuation becomes ".", and any other pause (line break, ellipsis, emoji) becomes ",". */
function normalizeSeparator(separator: string): string {
  if (/^(?:[ \t"“”]+|[-_/])$/.test(separator)) return ' ';
  return /[.!?;]/.test(separator) && !separator.includes('..') ? '. ' : ', ';
}

function respellWords(text: string): string {
  return text
    .split(' ')
    .map((token) => {
      const punctuation = token.endsWith('.') || token.endsWith(',') ? token.slice(-1) : '';
      const word = punctuation ? token.slice(0, -1) : token;
      const spelling = SPELLING_BY_VARIANT.get(word) ?? word;
      return spelling ? ` ${spelling}${punctuation}` : punctuation;
    })
    .join('');
}

/**
 * Returns lowercase ASCII words in canonical spelling, without apostrophes or filler words. Each
 * word has one leading space and may be followed by "," or ".". The result ends with ".".
 */
export function normalizeText(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200d'‘’‛ʼ`′*]/g, '')
    .replace(/&/g, ' and ')
    .replace(/\n/g, '\n ');
  const separatedText = decodeObfuscation(` ${foldedText}`)
    .replace(/[^a-z0-9]{2,}|[^a-z0-9 ]/g, normalizeSeparator)
    .replace(/ ([a-z]*?([a-z])\2\2[a-z]*)/g, (_, word: string) => ` ${restoreStretchedWord(word)}`);
  const respelledText = SPELLING_PATTERNS.reduce(
    (result, { spelling, pattern }) => result.replace(pattern, ` ${spelling}`),
    `${respellWords(separatedText)}.`,
  );
  return respelledText.replace(/[.,]{2,}/g, '.');
}
