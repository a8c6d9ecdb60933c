import { countCodePoints } from './text-length';

/** Adds a capitalized `word` as the next sentence or list item, if it fits within `maxLength`. */
export function appendWord(text: string, word: string, maxLength: number): string {
  const start = text.trimEnd().replace(/,$/, '');
  const isNewSentence = start === '' || /[.?!…]$/.test(start);
  const result = isNewSentence ? `${start} ${word}`.trimStart() : `${start}, ${word.toLowerCase()}`;
  return countCodePoints(result) <= maxLength ? result : text;
}
