import { canShiftMonth, getMonthBounds, listCalendarYears } from '../month-bounds';

const BOUNDS = { firstMonth: '2025-11-01', lastMonth: '2027-01-01' };

it('spans the month of the first check-in to the current month', () => {
  expect(getMonthBounds('2025-11-23', '2027-01-19')).toEqual(BOUNDS);
});

it.each([null, '2027-02-01'])('spans only the current month when firstDate is %s', (firstDate) => {
  expect(getMonthBounds(firstDate, '2027-01-31').firstMonth).toBe('2027-01-01');
});

it('allows a shift toward the bounds from a month outside them', () => {
  expect(canShiftMonth('2024-03-01', 1, BOUNDS)).toBe(true);
});

it('lists the years newest first', () => {
  expect(listCalendarYears(BOUNDS).map(({ year }) => year)).toEqual([2027, 2026, 2025]);
});
