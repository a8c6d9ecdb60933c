import fc from 'fast-check';

import { getDayDifference } from '../dates';
import { getJournalDate } from '../journal-date';
import { formatTime, getInstant } from '../wall-clock';

describe('getJournalDate', () => {
  it.each([
    ['at midnight', '2027-01-20T00:00:00Z', 'UTC', '2027-01-19'],
    ['at 03:59:59', '2027-01-20T03:59:59Z', 'UTC', '2027-01-19'],
    ['at 04:00', '2027-01-20T04:00:00Z', 'UTC', '2027-01-20'],
    ['before 04:00 on New Year', '2027-01-01T02:00:00Z', 'UTC', '2026-12-31'],
    ['at 03:59 in a half-hour zone', '2027-01-19T22:29:00Z', 'Asia/Kolkata', '2027-01-19'],
    ['at 04:00 in a half-hour zone', '2027-01-19T22:30:00Z', 'Asia/Kolkata', '2027-01-20'],
    ['at the end of a 23-hour day', '2027-03-14T07:59:00Z', 'America/New_York', '2027-03-13'],
    ['after a 23-hour day', '2027-03-14T08:00:00Z', 'America/New_York', '2027-03-14'],
    ['at the end of a 25-hour day', '2027-11-07T08:59:00Z', 'America/New_York', '2027-11-06'],
    ['after a 25-hour day', '2027-11-07T09:00:00Z', 'America/New_York', '2027-11-07'],
    ['in Auckland', '2027-01-19T20:00:00Z', 'Pacific/Auckland', '2027-01-20'],
    ['in Los Angeles', '2027-01-19T20:00:00Z', 'America/Los_Angeles', '2027-01-19'],
  ])('follows the wall clock %s', (_case, instant, timeZone, expectedDate) => {
    expect(getJournalDate(new Date(instant), timeZone)).toBe(expectedDate);
  });

  it('advances by zero or one date in any hour', () => {
    const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
    const timeZones = fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe');

    fc.assert(
      fc.property(instants, timeZones, (epochMs, timeZone) => {
        const earlierDate = getJournalDate(new Date(epochMs), timeZone);
        const laterDate = getJournalDate(new Date(epochMs + 3_600_000), timeZone);
        expect([0, 1]).toContain(getDayDifference(laterDate, earlierDate));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('getInstant', () => {
  it.each([
    ['an ordinary time', '2027-01-19', '07:30', '2027-01-19T12:30:00.000Z'],
    ['a time after the clocks go forward', '2027-03-14', '07:30', '2027-03-14T11:30:00.000Z'],
    ['a skipped time', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
    ['a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ])('resolves %s', (_case, date, time, expectedInstant) => {
    expect(getInstant(date, time, 'America/New_York').toISOString()).toBe(expectedInstant);
  });
});

it('formats a time for a 12-hour clock', () => {
  expect(formatTime('21:05', false)).toBe('9:05 PM');
});
