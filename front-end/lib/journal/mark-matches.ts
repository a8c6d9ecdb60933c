import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { normalizeSearchText } from '@/db/search-text';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const ELLIPSIS = '…';
/** Both are counts of graphemes. */
const SNIPPET_LENGTH = 100;
const LEADING_CONTEXT_LENGTH = 32;

/**
 * Returns one segment for each grapheme of `text`. Normalization changes lengths (`ß` becomes
 * `ss`), so each offset in the normalized text is mapped back to the grapheme that produced it.
 */
function markGraphemes(text: string, terms: string[]): TextSegment[] {
  const graphemes = Array.from(splitGraphemes(text));
  // Hermes calls into the platform for each normalization, so a repeated grapheme reuses it.
  const normalizedForms = new Map(
    [...new Set(graphemes)].map((grapheme) => [grapheme, normalizeSearchText(grapheme)]),
  );
  const normalizedGraphemes = graphemes.map((grapheme) => normalizedForms.get(grapheme) ?? '');
  const normalizedText = normalizedGraphemes.join('');
  const graphemeIndexByOffset = normalizedGraphemes.flatMap((grapheme, index) =>
    Array<number>(grapheme.length).fill(index),
  );

  const matchedIndexes = new Set(
    terms.flatMap((term) =>
      listMatchOffsets(normalizedText, term).flatMap((offset) =>
        graphemeIndexByOffset.slice(offset, offset + term.length),
      ),
    ),
  );
  return graphemes.map((grapheme, index) => ({
    text: grapheme,
    isMatch: matchedIndexes.has(index),
  }));
}

function listMatchOffsets(text: string, term: string): number[] {
  const offsets = [];
  for (let offset = text.indexOf(term); offset !== -1; offset = text.indexOf(term, offset + 1)) {
    offsets.push(offset);
  }
  return offsets;
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const segment of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.isMatch === segment.isMatch) lastSegment.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}

/** Splits `text` into alternating matched and unmatched segments. No term may be empty. */
export function markMatches(text: string, terms: string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  return mergeSegments(markGraphemes(text, terms));
}

/** Returns the part of `text` around the first match of `term`, cut at spaces where it has any. */
export function extractSnippet(text: string, term: string): string {
  const segments = markGraphemes(text.replace(/\s+/g, ' '), [term]);
  const graphemes = segments.map((segment) => segment.text);
  const matchIndex = segments.findIndex((segment) => segment.isMatch);

  let startIndex = 0;
  if (graphemes.length > SNIPPET_LENGTH && matchIndex > LEADING_CONTEXT_LENGTH) {
    const minStartIndex = matchIndex - LEADING_CONTEXT_LENGTH;
    startIndex = minStartIndex + graphemes.slice(minStartIndex, matchIndex).indexOf(' ') + 1;
  }

  let endIndex = Math.max(startIndex + SNIPPET_LENGTH, matchIndex + term.length);
  if (endIndex < graphemes.length) {
    const spaceIndex = graphemes.lastIndexOf(' ', endIndex);
    if (spaceIndex > matchIndex) endIndex = spaceIndex;
  }

  const prefix = startIndex > 0 ? ELLIPSIS : '';
  const suffix = endIndex < graphemes.length ? ELLIPSIS : '';
  return prefix + graphemes.slice(startIndex, endIndex).join('') + suffix;
}
