import * as fc from 'fast-check';

import { addMonths, getMonthRange, listDates, parseDate } from '@/lib/day/dates';

import { buildMonthGrid, listWeekdayInitials } from '../month-grid';

const monthArbitrary = fc.nat(600).map((monthCount) => addMonths('2000-01-01', monthCount));

function assertForAllGrids(check: (monthStart: string, firstWeekdayIndex: number) => void) {
  fc.assert(fc.property(monthArbitrary, fc.nat(6), check), { seed: 1 });
}

it('contains each date of the month once and in order', () => {
  assertForAllGrids((monthStart, firstWeekdayIndex) => {
    const dates = buildMonthGrid(monthStart, firstWeekdayIndex).flat().filter(Boolean);

    expect(dates).toEqual(listDates(getMonthRange(monthStart)));
  });
});

it('puts the first date in the column of its weekday', () => {
  assertForAllGrids((monthStart, firstWeekdayIndex) => {
    const columnIndex = buildMonthGrid(monthStart, firstWeekdayIndex)[0].indexOf(monthStart);

    expect((firstWeekdayIndex + columnIndex) % 7).toBe(parseDate(monthStart).day());
  });
});

it.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2026-11-01', 6],
])('gives %s %i rows when weeks start on Monday', (monthStart, expectedRowCount) => {
  expect(buildMonthGrid(monthStart, 1)).toHaveLength(expectedRowCount);
});

it('starts the weekday initials at the first weekday', () => {
  expect(listWeekdayInitials(1).join('')).toBe('MTWTFSS');
});
