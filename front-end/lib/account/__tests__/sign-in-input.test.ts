import { extractCode, parseEmail } from '../sign-in-input';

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
  expect(extractCode(text)).toBe(expectedCode);
});
