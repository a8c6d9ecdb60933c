import { findTaskPatterns } from '../find-task-patterns';
import { buildPeriod } from '../period';
import { buildDays, updateTasks } from './build-days';

function findKinds(days) {
  return findTaskPatterns(buildPeriod('week', days)).map(({ kind }) => kind);
}

describe('findTaskPatterns', () => {
  describe.each([
    ['leadingArea', ['xx-', 'x--', 'x--'], ['xx-', 'xx-', 'x--']],
    ['completeArea', ['-x-', '-x-', '-x-'], ['-x-', '-x-', '---']],
    ['firstTask', ['x--', 'x--', 'x--'], ['x--', 'x--', '-x-']],
    ['everyDay', ['x--', '--x'], ['xxx', '---']],
    ['fullDay', ['xxx', 'xxx'], ['xxx', 'xx-']],
    ['repeatedTask', ['x--', 'x--'], ['x--', '-x-']],
    ['manyAreas', ['x--', '-x-'], ['x--', 'x--']],
    ['anyTask', ['x--', '---'], ['x--', 'x--']],
  ])('%s', (kind, matchingDone, otherDone) => {
    it(`holds for ${matchingDone.join(' ')}`, () => {
      expect(findKinds(buildDays({ done: matchingDone }))).toContain(kind);
    });

    it(`does not hold for ${otherDone.join(' ')}`, () => {
      expect(findKinds(buildDays({ done: otherDone }))).not.toContain(kind);
    });
  });

  it.each([
    ['shortTasks', 2, 15],
    ['longTasks', 15, 2],
  ])('finds %s when those were done more often', (kind, doneMinutes, otherMinutes) => {
    const days = updateTasks(buildDays({ done: ['x--', 'x--', 'x--'] }), ({ slot }) => ({
      durationMinutes: slot === 1 ? doneMinutes : otherMinutes,
    }));

    expect(findKinds(days)).toContain(kind);
  });

  it('compares no durations when the other tasks have none', () => {
    const days = updateTasks(buildDays({ done: ['x--', 'x--', 'x--'] }), ({ slot }) => ({
      durationMinutes: slot === 1 ? 2 : null,
    }));

    expect(findKinds(days)).not.toContain('shortTasks');
  });

  it('finds a task that was done at a low mood', () => {
    expect(findKinds(buildDays({ moods: [2, 4], done: ['x--', '---'] }))).toContain('lowMood');
  });

  it('finds tasks that were done on several low days', () => {
    expect(findKinds(buildDays({ moods: [2, 1], done: ['x--', '-x-'] }))).toContain('lowMoodDays');
  });

  it('ignores a low mood on a day with nothing done', () => {
    expect(findKinds(buildDays({ moods: [2, 4], done: ['---', 'x--'] }))).not.toContain('lowMood');
  });

  it.each([
    ['-x-', true],
    ['x--', false],
  ])('finds a swap of slot 2 only when it was done: %s', (done, isExpected) => {
    const days = updateTasks(buildDays({ done: [done, '---'] }), ({ slot }) => ({
      swapped: slot === 2,
    }));

    expect(findKinds(days).includes('swappedTasks')).toBe(isExpected);
  });
});
