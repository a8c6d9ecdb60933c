import { getChartRange, getRangePage } from '../pattern-range';

const TODAY = '2027-01-19';
const FOUR_WEEKS = { startDate: '2026-12-23', endDate: TODAY };

describe('getRangePage', () => {
  it.each([
    ['weeks', '2026-12-23'],
    ['months', '2026-10-20'],
    ['year', '2026-02-01'],
  ] as const)('starts the latest %s range on %s', (kind, startDate) => {
    expect(getRangePage(kind, TODAY, 0)).toEqual({ startDate, endDate: TODAY });
  });

  it.each([
    ['weeks', '2026-11-25', '2026-12-22'],
    ['months', '2026-07-20', '2026-10-19'],
    ['year', '2025-02-01', '2026-01-31'],
  ] as const)('leaves no gap before the latest %s range', (kind, startDate, endDate) => {
    expect(getRangePage(kind, TODAY, 1)).toEqual({ startDate, endDate });
  });
});

describe('getChartRange', () => {
  it('keeps the range of an older journal', () => {
    expect(getChartRange(FOUR_WEEKS, '2020-01-01')).toEqual(FOUR_WEEKS);
  });

  it('starts at the first check-in of a newer journal', () => {
    expect(getChartRange(FOUR_WEEKS, '2027-01-05')).toEqual({
      startDate: '2027-01-05',
      endDate: TODAY,
    });
  });

  it('extends a journal of one day to a week', () => {
    expect(getChartRange(FOUR_WEEKS, TODAY)).toEqual({ startDate: TODAY, endDate: '2027-01-25' });
  });

  it('keeps a range that ends before the first check-in', () => {
    expect(getChartRange(FOUR_WEEKS, '2027-02-01')).toEqual(FOUR_WEEKS);
  });
});
