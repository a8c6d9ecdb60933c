import { DOUBLE_LETTER_WORDS, SPELLING_VARIANTS } from './spelling-variants';

const LETTER_BY_SYMBOL: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '@': 'a',
  $: 's',
};

/** Adverbs that can stand between any two words of a phrase without changing its meaning. */
const FILLER_WORDS = new RegExp(
  ' (?:really|just|honestly|actually|literally|seriously|genuinely|truly|simply|finally|even|' +
    'already|kinda|sorta|lowkey|highkey|deadass|probably|definitely|totally|absolutely|' +
    'desperately|secretly|quietly|fucking|fuckin|fking|fkn|freaking|effing|damn|goddamn)\\b',
  'g',
);

const CANONICAL_SPELLINGS = Object.entries(SPELLING_VARIANTS).map(([spelling, variants]) => ({
  spelling,
  variants: new RegExp(` (?:${variants})\\b`, 'g'),
}));

function collapseRepeatedLetters(word: string): string {
  return word.replace(/([a-z])\1+/g, '$1');
}

const WORD_BY_COLLAPSED_FORM = new Map(
  DOUBLE_LETTER_WORDS.map((word) => [collapseRepeatedLetters(word), word]),
);

/** "killlll" becomes "kill" and "dieeee" becomes "die". */
function restoreStretchedWord(word: string): string {
  if (!/([a-z])\1\1/.test(word)) return word;
  const collapsedWord = collapseRepeatedLetters(word);
  return WORD_BY_COLLAPSED_FORM.get(collapsedWord) ?? collapsedWord;
}

/** "su1c1de" and "su!cide" become "suicide", and "k.m.s" becomes "kms". */
function decodeObfuscation(text: string): string {
  return text
    .replace(/\b(s[u*]|k|d|su!c|suic)!(?=c|ll|e\b|d)/g, '$1i')
    .replace(/su!c!d|suic!d/g, 'suicid')
    .replace(
      /(?<=[a-z])[0134@$]|[03@$](?=[a-z]{2})/g,
      (symbol) => LETTER_BY_SYMBOL[symbol] ?? symbol,
    )
    .replace(/\b[a-z]([./* -])[a-z](?:\1[a-z])+\b/g, (letters) => letters.replace(/\W/g, ''))
    .replace(/\bs\/h\b/g, 'sh')
    .replace(/\*/g, '');
}

/** Sentence punctuation becomes ".", and any other pause (line break, ellipsis, emoji) becomes ",". */
function normalizeSeparator(separator: string): string {
  if (/^[ \t\-_/"“”]+$/.test(separator) && !separator.includes(' - ')) return ' ';
  return /[.!?;]/.test(separator) && !separator.includes('..') ? '. ' : ', ';
}

/**
 * Returns lowercase ASCII words in canonical spelling, without apostrophes or filler words. Each
 * word has one leading space, and the only punctuation is "," or "." directly after a word.
 */
export function normalizeText(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d'‘’‛ʼ`′]/g, '')
    .replace(/&/g, ' and ');
  const words = ` ${decodeObfuscation(foldedText)}.`
    .replace(/[^a-z0-9]+/g, normalizeSeparator)
    .replace(/[a-z]+/g, restoreStretchedWord);
  return CANONICAL_SPELLINGS.reduce(
    (result, { spelling, variants }) => result.replace(variants, ` ${spelling}`),
    words.replace(FILLER_WORDS, ''),
  );
}
