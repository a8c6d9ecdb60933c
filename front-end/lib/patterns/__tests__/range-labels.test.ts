import { formatRangeTitle, listAxisLabels } from '../range-labels';

const TODAY = '2027-01-19';
const FOUR_WEEKS = { startDate: '2026-12-23', endDate: TODAY };

describe('listAxisLabels', () => {
  it.each([
    ['2027-01-13', '13 14 15 16 17 18 19'],
    ['2026-12-23', '29 5 12 19'],
    ['2026-10-20', 'Nov Dec Jan'],
  ])('labels the range from %s as %s', (startDate, expected) => {
    const labels = listAxisLabels({ startDate, endDate: TODAY });

    expect(labels.map(({ text }) => text).join(' ')).toBe(expected);
  });
});

describe('formatRangeTitle', () => {
  it('omits the current year', () => {
    expect(formatRangeTitle('weeks', FOUR_WEEKS, TODAY)).toBe('23 December – 19 January');
  });

  it('names another year', () => {
    expect(formatRangeTitle('weeks', FOUR_WEEKS, '2028-01-01')).toBe('23 Dec – 19 Jan 2027');
  });
});
