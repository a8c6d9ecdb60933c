import { selectCarryDays, summarizeWeeks } from '@/lib/recap/month-highlights';
import { buildClosedDay } from '@/test/setup/build-day';
import { buildClosedDays } from '@/test/setup/recap-fixtures';

it('summarizes only the weeks with a check-in, within the bounds of the month', () => {
  const weeks = summarizeWeeks('2026-12-01', buildClosedDays('2026-12-02', '2026-12-30'));

  expect(weeks.map(({ range }) => range)).toEqual([
    { startDate: '2026-12-01', endDate: '2026-12-06' },
    { startDate: '2026-12-28', endDate: '2026-12-31' },
  ]);
});

it('counts the check-ins and done tasks of a week', () => {
  const [week] = summarizeWeeks('2026-12-01', buildClosedDays('2026-12-02', '2026-12-06'));

  expect(week).toMatchObject({ daysCheckedIn: 2, tasksDone: 4, usualMood: 3 });
});

it.each([
  ['flagged', { safetyFlag: true }],
  ['bereaved', { moodNote: 'My dad died last night.' }],
])('never selects the carry line of a %s day', (_name, overrides) => {
  expect(selectCarryDays([buildClosedDay(overrides)])).toEqual([]);
});

it('selects a repeated carry line once', () => {
  expect(selectCarryDays(buildClosedDays('2026-12-02', '2026-12-03'))).toHaveLength(1);
});

it('selects the carry lines of the three highest moods in date order', () => {
  const days = ([3, 1, 5, 4] as const).map((mood, index) =>
    buildClosedDay({ date: `2026-12-0${index + 1}`, mood, eveningCarry: `Carry line ${mood}.` }),
  );

  expect(selectCarryDays(days).map(({ mood }) => mood)).toEqual([3, 5, 4]);
});
