import { splitGraphemes } from 'unicode-segmenter/grapheme';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the longest prefix of at most `maxLength` code points that splits no grapheme. */
export function truncateText(text: string, maxLength: number): string {
  let prefix = '';
  let prefixLength = 0;
  for (const grapheme of splitGraphemes(text)) {
    prefixLength += countCodePoints(grapheme);
    if (prefixLength > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}

function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((character, index) => character !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Limits an edit to `maxLength` code points by shortening the inserted text,
 * so that typing in the middle of a full answer never removes its end.
 */
export function limitTextEdit(previousText: string, editedText: string, maxLength: number): string {
  if (countCodePoints(editedText) <= maxLength) return editedText;

  const previous = Array.from(splitGraphemes(previousText));
  const edited = Array.from(splitGraphemes(editedText));
  const prefixCount = countCommonPrefix(previous, edited);
  const suffixCount = countCommonPrefix(
    previous.slice(prefixCount).reverse(),
    edited.slice(prefixCount).reverse(),
  );
  const prefix = edited.slice(0, prefixCount).join('');
  const insertion = edited.slice(prefixCount, edited.length - suffixCount).join('');
  const suffix = edited.slice(edited.length - suffixCount).join('');
  return prefix + truncateText(insertion, maxLength - countCodePoints(prefix + suffix)) + suffix;
}
