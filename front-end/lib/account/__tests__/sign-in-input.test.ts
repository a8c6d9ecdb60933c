import { applyCodeEdit, parseEmail } from '../sign-in-input';

it('trims and lowercases an address', () => {
  expect(parseEmail('  Name+journal@Example.COM\n')).toBe('name+journal@example.com');
});

it.each(['', 'name', 'name@', 'name@example', 'first last@example.com', 'name@example..com'])(
  'refuses %j as an address',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

it.each([
  ['481', '481'],
  ['481 726', '481726'],
  [' 481-726\n', '481726'],
  ['4817265', '481726'],
  ['Valid for 10 minutes: 481726', '481726'],
  ['letters', ''],
])('reads %j as the code %j', (text, expectedCode) => {
  expect(applyCodeEdit('', text)).toBe(expectedCode);
});

it('replaces typed digits with a pasted code', () => {
  expect(applyCodeEdit('99', '99481 726')).toBe('481726');
});

it('accepts an autofilled code that starts with the typed digits', () => {
  expect(applyCodeEdit('48', '481726')).toBe('481726');
});

it('starts again when a digit is typed into a full field', () => {
  expect(applyCodeEdit('000000', '0000004')).toBe('4');
});
