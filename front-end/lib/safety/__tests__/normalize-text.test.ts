import { normalizeText } from '../normalize-text';

test.each([
  ['expands contractions', 'I’m sure I dont', ' i am sure i do not.'],
  ['removes filler words', 'I really just want tea', ' i want tea.'],
  ['removes diacritics', 'Café', ' cafe.'],
  ['restores stretched words', 'sooo offff', ' so off.'],
  ['leaves ordinals intact', 'the 10th floor', ' the 10th floor.'],
  ['converts a line break to a comma', 'tea\ntoast', ' tea, toast.'],
  ['converts sentence punctuation to one period', 'Tea?! Toast.', ' tea. toast.'],
])('%s', (_behavior, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
