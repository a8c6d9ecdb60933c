import * as fc from 'fast-check';

import { extractSnippet, markMatches } from '../mark-matches';
import { containsTerm, parseSearchTerms } from '../search-terms';

const FILLER = 'and then some more words '.repeat(10);

function formatMatches(text: string, query: string): string {
  return markMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('markMatches', () => {
  it.each([
    ['Déjà vu at the Café', 'cafe', 'Déjà vu at the [Café]'],
    ['Cafe\u0301 again', 'café', '[Cafe\u0301] again'],
    ['Große Straße, then home', 'strasse home', 'Große [Straße], then [home]'],
    ['İstanbul trip', 'trip', 'İstanbul [trip]'],
    ['ΟΔΟΣ home', 'οδος', '[ΟΔΟΣ] home'],
    ['오늘 산책 했다', '산책', '오늘 [산책] 했다'],
    ['I didn’t go', "didn't", 'I [didn’t] go'],
    ['Sun ☀️ out', '☀', 'Sun [☀️] out'],
    ['Us 👩‍👩‍👧 today', '👧', 'Us [👩‍👩‍👧] today'],
    ['Walk, walked', 'walk', '[Walk], [walk]ed'],
    ['Sunday', 'sun nday', '[Sunday]'],
    ['a.c abc', 'a.c', '[a.c] abc'],
  ])('marks %p for the query %p', (text, query, expectedText) => {
    expect(formatMatches(text, query)).toBe(expectedText);
  });
});

describe('extractSnippet', () => {
  it('returns a short text whole, on one line', () => {
    expect(extractSnippet('A long walk\n\nby the river.', 'river')).toBe(
      'A long walk by the river.',
    );
  });

  it('cuts a long text between words on both sides of the match', () => {
    const snippet = extractSnippet(`${FILLER}heron ${FILLER}`, 'heron');

    expect(snippet).toMatch(
      /^…words and then some more words heron .* (and|then|some|more|words)…$/,
    );
  });

  it('always contains the term', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('a', ' ', '\n', 'ß', 'É', '😀', '山', 'e\u0301'),
      maxLength: 300,
      size: 'max',
    });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, fc.nat(45), (before, after, repeatCount) => {
        const word = `Zß${'œx'.repeat(repeatCount)}`;
        const [term] = parseSearchTerms(word);

        expect(containsTerm(extractSnippet(before + word + after, term), term)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
