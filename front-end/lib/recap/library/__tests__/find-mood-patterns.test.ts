import { findMoodPatterns, summarizeMoods } from '../find-mood-patterns';
import { buildPeriod } from '../period';
import { buildDays } from './build-days';

function findKinds(days) {
  return findMoodPatterns(buildPeriod('week', days)).map(({ kind }) => kind);
}

describe('findMoodPatterns', () => {
  describe.each([
    ['rising', [2, 3, 4, 4], [3, 1, 5, 2]],
    ['falling', [4, 4, 3, 2], [4, 2]],
    ['rebound', [2, 4], [3, 5]],
    ['weekend', [3, 3, 3, 3, 3, 4, 4], [3, 3, 3, 3, 3, 5]],
    ['bestDay', [3, 5, 4], [3, 5, 5]],
  ])('%s', (kind, matchingMoods, otherMoods) => {
    it(`holds for moods ${matchingMoods}`, () => {
      expect(findKinds(buildDays({ moods: matchingMoods }))).toContain(kind);
    });

    it(`does not hold for moods ${otherMoods}`, () => {
      expect(findKinds(buildDays({ moods: otherMoods }))).not.toContain(kind);
    });
  });

  it('finds no rebound across a skipped date', () => {
    const [monday, , wednesday] = buildDays({ moods: [2, 3, 4] });

    expect(findKinds([monday, wednesday])).not.toContain('rebound');
  });

  it('finds a weekday that was low in three weeks', () => {
    const days = buildDays({ moods: Array(3).fill([3, 2, 3, 3, 3, 3, 3]).flat() });

    expect(findMoodPatterns(buildPeriod('month', days))).toEqual([
      { kind: 'lowWeekday', values: { weekday: 'Tuesday' } },
    ]);
  });

  it('does not generalize from one low weekday', () => {
    expect(findKinds(buildDays({ moods: [3, 2, 3, 3, 3, 3, 3] }))).toEqual([]);
  });
});

describe('summarizeMoods', () => {
  it.each([
    [[3, 3], 'constant'],
    [[3, 3, 4], 'usual'],
    [[3, 3, 4, 4], 'range'],
  ])('summarizes %j as %s', (moods, expectedKind) => {
    expect(summarizeMoods(buildPeriod('week', buildDays({ moods }))).kind).toBe(expectedKind);
  });
});
