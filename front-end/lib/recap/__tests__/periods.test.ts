import { formatPeriodRange, getLatestPeriod } from '@/lib/recap/periods';

it.each([
  ['week', '2027-01-17', '2027-01-04'],
  ['week', '2027-01-18', '2027-01-11'],
  ['week', '2027-01-04', '2026-12-28'],
  ['month', '2027-01-31', '2026-12-01'],
  ['month', '2028-03-01', '2028-02-01'],
] as const)('starts the latest ended %s of %s on %s', (kind, calendarDate, periodStart) => {
  expect(getLatestPeriod(kind, calendarDate)).toEqual({ kind, periodStart });
});

it.each([
  ['week', '2027-01-11', '2027-01-17', '11 – 17 January'],
  ['week', '2026-12-28', '2027-01-03', '28 December – 3 January'],
  ['week', '2026-12-14', '2026-12-20', '14 – 20 December 2026'],
  ['week', '2025-03-03', '2027-01-10', '3 March 2025 – 10 January 2027'],
  ['month', '2026-12-01', '2026-12-31', 'December 2026'],
  ['month', '2026-10-01', '2026-12-31', 'October 2026 – December 2026'],
] as const)('formats the %s range %s..%s as %s', (kind, startDate, endDate, expectedText) => {
  expect(formatPeriodRange(kind, { startDate, endDate }, '2027-01-19')).toBe(expectedText);
});
