import { sumMindfulMinutes, sumSleepMinutes } from '../daily-minutes';

function buildInterval(start: string, end: string) {
  return { startMs: Date.parse(`${start}Z`), endMs: Date.parse(`${end}Z`) };
}

function sumSleep(intervals: [string, string][], timeZone = 'UTC') {
  const asleepIntervals = intervals.map(([start, end]) => buildInterval(start, end));
  return Object.fromEntries(sumSleepMinutes(asleepIntervals, timeZone));
}

describe('sumSleepMinutes', () => {
  it('assigns sleep across midnight to the date on which it ends', () => {
    expect(sumSleep([['2027-01-18T23:00', '2027-01-19T07:00']])).toEqual({ '2027-01-19': 480 });
  });

  it('counts the overlap of two sources once', () => {
    const minutes = sumSleep([
      ['2027-01-18T23:30', '2027-01-19T07:30'],
      ['2027-01-18T23:00', '2027-01-19T07:00'],
    ]);

    expect(minutes).toEqual({ '2027-01-19': 510 });
  });

  it('adds nothing for an interval inside another', () => {
    const minutes = sumSleep([
      ['2027-01-18T23:00', '2027-01-19T07:00'],
      ['2027-01-19T01:00', '2027-01-19T02:00'],
    ]);

    expect(minutes).toEqual({ '2027-01-19': 480 });
  });

  it('keeps a stage that ends before midnight with the rest of its night', () => {
    const minutes = sumSleep([
      ['2027-01-18T22:00', '2027-01-18T23:00'],
      ['2027-01-18T23:00', '2027-01-19T06:00'],
    ]);

    expect(minutes).toEqual({ '2027-01-19': 480 });
  });

  it('excludes the time awake during a night without splitting the night', () => {
    const minutes = sumSleep([
      ['2027-01-18T22:00', '2027-01-18T23:30'],
      ['2027-01-19T00:30', '2027-01-19T06:00'],
    ]);

    expect(minutes).toEqual({ '2027-01-19': 420 });
  });

  it('adds an afternoon nap to its own date and not to the next night', () => {
    const minutes = sumSleep([
      ['2027-01-18T00:00', '2027-01-18T06:00'],
      ['2027-01-18T15:00', '2027-01-18T15:30'],
      ['2027-01-18T23:00', '2027-01-19T07:00'],
    ]);

    expect(minutes).toEqual({ '2027-01-18': 390, '2027-01-19': 480 });
  });

  it('finds the end date in the given time zone', () => {
    const minutes = sumSleep([['2027-01-18T10:00', '2027-01-18T18:00']], 'Pacific/Auckland');

    expect(minutes).toEqual({ '2027-01-19': 480 });
  });

  it('counts 23:00 to 07:00 as seven hours on a 23-hour day', () => {
    const minutes = sumSleep([['2027-03-27T23:00', '2027-03-28T06:00']], 'Europe/London');

    expect(minutes).toEqual({ '2027-03-28': 420 });
  });

  it('counts 23:00 to 07:00 as nine hours on a 25-hour day', () => {
    const minutes = sumSleep([['2027-10-30T22:00', '2027-10-31T07:00']], 'Europe/London');

    expect(minutes).toEqual({ '2027-10-31': 540 });
  });
});

describe('sumMindfulMinutes', () => {
  it('assigns a session across midnight to the date on which it starts', () => {
    const session = buildInterval('2027-01-18T23:50', '2027-01-19T00:10');

    expect(sumMindfulMinutes([session], 'UTC')).toEqual(new Map([['2027-01-18', 20]]));
  });

  it('counts a session that two apps recorded once', () => {
    const session = buildInterval('2027-01-18T08:00', '2027-01-18T08:10');

    expect(sumMindfulMinutes([session, session], 'UTC')).toEqual(new Map([['2027-01-18', 10]]));
  });
});
