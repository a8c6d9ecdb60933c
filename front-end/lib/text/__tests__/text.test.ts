import fc from 'fast-check';

import { appendWord } from '../append-word';
import { cleanText } from '../clean-text';
import { countCodePoints, limitTextEdit } from '../text-length';

describe('limitTextEdit', () => {
  it('counts an emoji as one character, as the server does', () => {
    expect(limitTextEdit('', '😀'.repeat(500), 500)).toBe('😀'.repeat(500));
  });

  it('drops a joined emoji whole when it does not fit', () => {
    expect(limitTextEdit('abc', 'abc👩‍👩‍👧', 5)).toBe('abc');
  });

  it('shortens an insertion and keeps the end of the text', () => {
    expect(limitTextEdit('start end', 'start middle end', 12)).toBe('start midend');
  });

  it('never exceeds the limit', () => {
    const texts = fc.string({ unit: 'grapheme', maxLength: 30 });

    fc.assert(
      fc.property(texts, texts, (firstText, insertion) => {
        const previousText = limitTextEdit('', firstText, 20);
        const limitedText = limitTextEdit(previousText, insertion + previousText, 20);
        expect(countCodePoints(limitedText)).toBeLessThanOrEqual(20);
      }),
      { seed: 1 },
    );
  });
});

it('removes NUL and half an emoji, and keeps a whole one', () => {
  expect(cleanText(' a\0b\ud83d 😀\n')).toBe('ab 😀');
});

it.each([
  ['', 'Tired'],
  ['Busy', 'Busy, tired'],
  ['Busy, ', 'Busy, tired'],
  ['Up late.', 'Up late. Tired'],
  ['No room is left here', 'No room is left here'],
])('appends a suggestion to "%s"', (text, expectedText) => {
  expect(appendWord(text, 'Tired', 20)).toBe(expectedText);
});
