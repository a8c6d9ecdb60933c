import { screen } from '@testing-library/react-native';

import { deleteDay } from '@/lib/day/delete-day';
import { buildClosedDay, buildDay, getOutcomes } from '@/test/setup/build-day';
import { press, setFakeSettings } from '@/test/setup/launch-app';
import { openDayDetail } from '@/test/setup/open-day-detail';

const DATE = '2027-01-17';
const conflictAnswers = [{ field: 'moodNote', text: 'Tired but fine.' }];

it('shows the line, answers, tasks, reasons and reflection of a closed day', async () => {
  const day = buildClosedDay({ date: DATE });

  await openDayDetail(day);

  const answers = [day.moodNote, day.planInput, day.eveningHappened, day.eveningCarry];
  const taskTexts = day.tasks.flatMap((task) => [task.text, task.reason]);
  for (const text of [day.dayLine, ...answers, ...taskTexts, day.reflection]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('shows the open tasks of a lapsed day as not happened', async () => {
  await openDayDetail(buildDay({ date: DATE }));

  expect(screen.getAllByText(/^Didn't happen/)).toHaveLength(3);
});

it('corrects a done task of a closed day to not_happened', async () => {
  const device = await openDayDetail(buildClosedDay({ date: DATE }));

  await press(/Write three bullet points/, 'checkbox');

  await screen.findByText("Didn't happen · Work");
  expect(getOutcomes(await device.findDay(DATE))).toEqual(['not_happened', 'done', 'not_happened']);
});

it('links to the nearest earlier check-in', async () => {
  const days = [buildClosedDay({ date: '2027-01-12', dayLine: 'Begin small.' })];
  await openDayDetail(buildClosedDay({ date: DATE }), { days });

  await press('Previous day, Tue 12 January');

  expect(await screen.findByText('Begin small.')).toBeVisible();
});

it('removes a deleted day from the calendar', async () => {
  await openDayDetail(buildClosedDay({ date: DATE }));

  await press('Delete this day');
  await press('Delete day');

  expect(await screen.findByRole('button', { name: 'Sunday 17 January' })).toBeVisible();
});

it('shows no check-in when a day deleted here is opened again', async () => {
  await openDayDetail(buildClosedDay({ date: DATE }));
  await press('Delete this day');
  await press('Delete day');

  await press('Sunday 17 January');

  expect(await screen.findByText('No check-in')).toBeVisible();
});

it('keeps the day when the deletion is cancelled', async () => {
  const device = await openDayDetail(buildClosedDay({ date: DATE }));

  await press('Delete this day');
  await press('Keep it');

  expect(await device.findDay(DATE)).not.toBeNull();
});

it('offers the deletion again after it fails', async () => {
  const device = await openDayDetail(buildClosedDay({ date: DATE }));
  await setFakeSettings(device, { databaseMode: 'writes_fail' });

  await press('Delete this day');
  await press('Delete day');

  await screen.findByText(/That didn't save/);
  expect(await screen.findByRole('button', { name: 'Delete day', disabled: false })).toBeVisible();
});

it('explains that the open day was deleted on another device', async () => {
  const device = await openDayDetail(buildClosedDay({ date: DATE }));
  await deleteDay(device.services, DATE);

  await press(/Write three bullet points/, 'checkbox');

  expect(await screen.findByText('Deleted on another device')).toBeVisible();
});

it('keeps the replaced answer on screen after Use this', async () => {
  await openDayDetail(buildClosedDay({ date: DATE, conflictAnswers }));

  await press('Use this');

  await screen.findByRole('button', { name: 'How are you, honestly? Tired but fine.' });
  expect(screen.getByText('Slept badly.')).toBeVisible();
});

it('removes a conflict answer once Dismiss is confirmed', async () => {
  const device = await openDayDetail(buildClosedDay({ date: DATE, conflictAnswers }));

  await press('Dismiss');
  await press('Remove it');

  await screen.findByRole('button', { name: 'Delete this day' });
  expect((await device.findDay(DATE)).conflictAnswers).toEqual([]);
});
