import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deleteDay } from '@/lib/day/delete-day';
import { buildDay } from '@/test/setup/build-day';
import { editAnswer } from '@/test/setup/edit-answer';
import { press, pressAndroidBack, setFakeSettings, typeText } from '@/test/setup/launch-app';
import { openDayDetail } from '@/test/setup/open-day-detail';

const DATE = '2027-01-17';
const QUESTION = 'What actually happened today?';
const ANSWER = 'A long walk.';
const FLAGGED_ANSWER = 'I want to end my life';

async function typeEveningAnswer(text = ANSWER) {
  const device = await openDayDetail(buildDay({ date: DATE }));
  await press(`${QUESTION} Add a few words`);
  await typeText(QUESTION, text);
  return device;
}

it('adds evening text to a lapsed day without changing its state', async () => {
  await typeEveningAnswer();

  await press('Save');

  await screen.findByRole('button', { name: `${QUESTION} ${ANSWER}` });
  expect(screen.getByText('Okay · Lapsed')).toBeVisible();
});

it('shows support after an answer that mentions self-harm, then the saved answer', async () => {
  await typeEveningAnswer(FLAGGED_ANSWER);

  await press('Save');
  await press('Continue when ready');

  expect(
    await screen.findByRole('button', { name: `${QUESTION} ${FLAGGED_ANSWER}` }),
  ).toBeVisible();
});

it('shows support for an answer that mentions self-harm even if the save fails', async () => {
  const device = await typeEveningAnswer(FLAGGED_ANSWER);
  await setFakeSettings(device, { databaseMode: 'writes_fail' });

  await press('Save');

  expect(await screen.findByText('That sounds like a lot to carry.')).toBeVisible();
});

it('closes without a question when only whitespace was typed', async () => {
  await typeEveningAnswer('  ');

  await press('Close');

  expect(await screen.findByText('Okay · Lapsed')).toBeVisible();
});

it('asks before going back, and keeps the text on Keep editing', async () => {
  await typeEveningAnswer();

  await (Platform.OS === 'android' ? pressAndroidBack() : press('Close'));
  await press('Keep editing');

  expect(await screen.findByDisplayValue(ANSWER)).toBeVisible();
});

it('leaves the answer unchanged on Discard changes', async () => {
  await typeEveningAnswer();

  await press('Close');
  await press('Discard changes');

  expect(await screen.findByRole('button', { name: `${QUESTION} Add a few words` })).toBeVisible();
});

it('keeps the text when the save fails', async () => {
  const device = await typeEveningAnswer();
  await setFakeSettings(device, { databaseMode: 'writes_fail' });

  await press('Save');

  await screen.findByText(/That didn't save/);
  expect(screen.getByDisplayValue(ANSWER)).toBeVisible();
});

it('keeps the text when the day was deleted on another device', async () => {
  const device = await typeEveningAnswer();
  await deleteDay(device.services, DATE);

  await press('Save');

  await screen.findByText(/This day was deleted on another device/);
  expect(screen.getByDisplayValue(ANSWER)).toBeVisible();
});

it('keeps an answer that arrived from another device during the edit', async () => {
  const device = await typeEveningAnswer();
  const arrivedAnswer = { field: 'eveningHappened', text: 'Rain all day.' } as const;
  await editAnswer(device.services, { date: DATE, ...arrivedAnswer });

  await press('Save');

  await screen.findByText('Also written on another device');
  expect(await device.findDay(DATE)).toMatchObject({
    eveningHappened: ANSWER,
    conflictAnswers: [arrivedAnswer],
  });
});
