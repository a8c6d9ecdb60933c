import { DAY_LINES_BY_MOOD, DAY_LINES_BY_TOPIC, QUIET_DAY_LINES } from '@/content/day-lines';
import { TASKS_BY_AREA } from '@/content/tasks';
import { addDays, listDates } from '@/lib/day/dates';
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

  it('ranks a topic of planInput above a topic of moodNote', () => {
    const { tasks } = buildPlan({ moodNote: 'Lonely', planInput: 'The review is looming.' });

    expect(tasks[0].reason).toMatch(/the review/i);
  });

  it('names the topics of both answers, each once', () => {
    const { tasks } = buildPlan({ moodNote: 'Slept badly', planInput: 'Must call my sister' });

    const topics = tasks.flatMap(({ reason }) => reason.match(/poor sleep|your sister/) ?? []);
    expect(topics.sort()).toEqual(['poor sleep', 'your sister']);
  });

  it.each(listDates({ startDate: '2027-01-18', endDate: '2027-01-24' }))(
    'plans both topics of planInput before those of moodNote on %s',
    (date) => {
      const { tasks } = buildPlan({
        date,
        moodNote: 'Slept badly. A bit wired, a bit flat.',
        planInput: 'The review is looming, and I keep meaning to call my sister',
      });

      expect(Object.fromEntries(tasks.map((task) => [task.area, task]))).toMatchObject({
        Work: { reason: expect.stringMatching(/the review/i) },
        People: {
          text: 'Call someone whose voice you like',
          reason: expect.stringContaining('your sister'),
        },
      });
    },
  );

  it.each([
    ['Text my brother', 'Send someone one line, no reply needed'],
    ['Dinner with my parents', 'Give someone ten minutes with your phone away'],
  ])('matches the action in %j', (planInput, expectedText) => {
    expect(buildPlan({ planInput }).tasks[0].text).toBe(expectedText);
  });

  it('prefers gentle tasks for an ill user at a high mood', () => {
    const { tasks } = buildPlan({ mood: 4, moodNote: 'Got a cold', areasToday: ['Body'] });

    const efforts = tasks.map(
      ({ text }) => TASKS_BY_AREA.Body.find((task) => task.text === text).effort,
    );
    expect(efforts).not.toContain('moderate');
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
