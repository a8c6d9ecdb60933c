import { describeHealthValue, formatHealthValue } from '../format-health-value';

describe.each([
  ['sleepMinutes', 350, '5h 50m', '5 hours 50 minutes'],
  ['sleepMinutes', 60, '1h', '1 hour'],
  ['mindfulMinutes', 0, '0m', '0 minutes'],
  ['mindfulMinutes', null, '—', 'no data'],
  ['steps', 7412, '7,412', '7,412'],
  ['steps', 0, '0', '0'],
] as const)('%s of %s', (signal, value, expectedText, expectedDescription) => {
  it(`is shown as ${expectedText}`, () => {
    expect(formatHealthValue(signal, value)).toBe(expectedText);
  });

  it(`is spoken as ${expectedDescription}`, () => {
    expect(describeHealthValue(signal, value)).toBe(expectedDescription);
  });
});
