import { collectWordPrefixes, listPatternPrefixes } from '../leading-prefixes';

test.each([
  ['truncates a literal', 'overdose', ['over']],
  ['lists nested alternatives', '(cut|(hit|burn)) myself|sh', ['cut', 'hit', 'burn', 'sh']],
  ['omits an optional letter', 'ways? out', ['way']],
  ['skips a leading lookaround', '(?<=i |we )odd', ['odd']],
  ['accepts any word after an optional group', '(my )?life', ['']],
  ['accepts any word for a character class', '\\w+ing', ['']],
])('listPatternPrefixes %s', (_behavior, source, expected) => {
  expect(listPatternPrefixes(source)).toEqual(expected);
});

test('collectWordPrefixes returns the prefixes of 0 to 4 characters', () => {
  expect(collectWordPrefixes(' tired.')).toEqual(new Set(['', 't', 'ti', 'tir', 'tire']));
});
