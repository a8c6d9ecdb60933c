import { DAY_LINES_BY_MOOD, DAY_LINES_BY_TOPIC, QUIET_DAY_LINES } from '@/content/day-lines';
import { addDays } from '@/lib/day/dates';
import { buildDay } from '@/test/setup/build-day';

import { buildLibraryPlan } from '../build-library-plan';

function buildPlan(overrides = {}) {
  return buildLibraryPlan({
    date: '2027-01-19',
    hour: 8,
    mood: 3,
    moodNote: '',
    planInput: '',
    areasToday: ['Body', 'Work', 'People'],
    safetyFlag: false,
    recentDays: [],
    ...overrides,
  });
}

/** Returns 14 consecutive days with the same answers, newest first. */
function buildFortnight(overrides) {
  const days = [];
  for (let index = 0; index < 14; index += 1) {
    const date = addDays('2027-01-04', index);
    const { dayLine, tasks } = buildPlan({ ...overrides, date, recentDays: days });
    days.unshift(buildDay({ date, dayLine, tasks }));
  }
  return days;
}

describe('buildLibraryPlan', () => {
  it('puts the task that matches the answers in slot 1', () => {
    const { tasks } = buildPlan({ planInput: 'Laundry', areasToday: ['Body', 'Work', 'Home'] });

    expect(tasks[0].text).toMatch(/laundry|clothes/);
  });

  it('ranks a subject above a feeling', () => {
    const { tasks } = buildPlan({ moodNote: 'Lonely', planInput: 'The review is looming.' });

    expect(tasks[0].reason).toContain('the review');
  });

  it('names the topics of both answers, each once', () => {
    const { tasks } = buildPlan({ moodNote: 'Slept badly', planInput: 'Must call my sister' });

    const topics = tasks.flatMap(({ reason }) => reason.match(/poor sleep|your sister/) ?? []);
    expect(topics.sort()).toEqual(['poor sleep', 'your sister']);
  });

  it('treats a negated answer like an empty one', () => {
    expect(buildPlan({ moodNote: 'Not tired' })).toEqual(buildPlan());
  });

  it("offers a first alternate from the slot's own area when there are three areas", () => {
    const { tasks, alternates } = buildPlan();

    expect(alternates.map(([first]) => first.area)).toEqual([tasks[1].area, tasks[2].area]);
  });

  it('covers all four areas within four days', () => {
    const days = buildFortnight({ areasToday: ['Body', 'Work', 'People', 'Rest'] });

    expect(
      new Set(days.slice(0, 4).flatMap(({ tasks }) => tasks.map(({ area }) => area))).size,
    ).toBe(4);
  });

  it('repeats no task on consecutive days, even with one area and the same answer', () => {
    const days = buildFortnight({ areasToday: ['Rest'], mood: 1, moodNote: 'Tired' });

    const distinctCounts = days
      .slice(1)
      .map(
        (day, index) => new Set([...day.tasks, ...days[index].tasks].map(({ text }) => text)).size,
      );
    expect(distinctCounts).toEqual(Array(13).fill(6));
  });

  it('uses a task at most twice in 14 days with four areas', () => {
    const texts = buildFortnight({ areasToday: ['Mind', 'Home', 'Money', 'Rest'] }).flatMap(
      ({ tasks }) => tasks.map(({ text }) => text),
    );

    expect(texts.filter((text) => texts.filter((other) => other === text).length > 2)).toEqual([]);
  });

  it('repeats no day line in 14 days', () => {
    const days = buildFortnight({ moodNote: 'Tired' });

    expect(new Set(days.map(({ dayLine }) => dayLine)).size).toBe(14);
  });

  it('takes the day line from a matched topic', () => {
    expect(DAY_LINES_BY_TOPIC.deadline).toContain(buildPlan({ planInput: 'Deadline' }).dayLine);
  });

  it('takes no day line from a positive topic at a low mood', () => {
    expect(DAY_LINES_BY_MOOD[2]).toContain(buildPlan({ mood: 2, moodNote: 'Rested' }).dayLine);
  });

  it('builds a quiet plan after a bereavement', () => {
    expect(QUIET_DAY_LINES).toContain(buildPlan({ moodNote: 'My mum died' }).dayLine);
  });

  it('rejects an empty list of areas', () => {
    expect(() => buildPlan({ areasToday: [] })).toThrow('areasToday must have at least 1 area');
  });
});
