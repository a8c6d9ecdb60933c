import { buildClosedDay, buildDay } from '@/test/setup/build-day';

import { buildLongText, captureState, emulateDevice, scrollToEnd } from '../support/capture-state';
import { answerEvening, markTask, pickMood, QUESTIONS, sendAnswer } from '../support/daily-loop';
import { test } from '../support/test';

const YESTERDAY = buildClosedDay({
  date: '2027-01-18',
  eveningCarry: 'Start before I feel ready.',
});

for (const device of ['regular', 'large'] as const) {
  test(`a whole day on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp({ days: [YESTERDAY] });
    await captureState(phone, 'today-empty');

    await phone.press('Start morning');
    await captureState(phone, 'morning-no-mood');
    await pickMood(phone, 'Okay');
    await captureState(phone, 'morning-question-1');
    await sendAnswer(phone, 'moodNote', 'Slept badly. A bit wired, a bit flat.');
    await phone.typeText(
      QUESTIONS.planInput,
      'The review is looming, and I keep meaning to call my sister.',
    );
    await captureState(phone, 'morning-question-2');
    await phone.press('Send');
    await phone.page.waitForTimeout(1500);
    await captureState(phone, 'morning-plan');

    await phone.press('Go to Today');
    await phone.runControl('setClock', '2027-01-19T11:00:00Z');
    await phone.page.getByRole('checkbox').first().click();
    await captureState(phone, 'today-before-15');
    await phone
      .getButton(/^Swap:/)
      .first()
      .click();
    await captureState(phone, 'swap-sheet');
    await phone.page.getByRole('dialog').getByRole('button').first().click();
    await phone.runControl('setClock', '2027-01-19T18:00:00Z');
    await captureState(phone, 'today-swapped-after-15');

    await phone.press('Evening wrap-up');
    await captureState(phone, 'evening-question-1');
    await answerEvening(phone);
    await markTask(phone, 1, 'Done');
    await markTask(phone, 2, "Didn't happen");
    await captureState(phone, 'evening-review');
    await phone.press('Close day');
    await captureState(phone, 'evening-reflection');
    await phone.press('Done');
    await captureState(phone, 'today-closed');
  });
}

test('Today before a check-in', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp();
  await captureState(phone, 'today-first-day');
  await phone.runControl('seedJournal', { days: [buildDay({ date: '2027-01-18' })] });
  await captureState(phone, 'today-yesterday-lapsed');
  await phone.runControl('setClock', '2027-01-20T19:00:00Z');
  await captureState(phone, 'today-empty-evening');
  await phone.runControl('setClock', '2027-01-21T00:30:00Z');
  await captureState(phone, 'today-after-midnight');
  await phone.runControl('seedJournal', { days: [YESTERDAY] });
  await phone.runControl('setClock', '2027-02-21T10:00:00Z');
  await captureState(phone, 'today-after-time-away');
});

test('morning drafts', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp();
  await phone.press('Start morning');
  await pickMood(phone, 'Heavy');
  await phone.typeText(QUESTIONS.moodNote, buildLongText(480));
  await captureState(phone, 'morning-near-limit');
  await sendAnswer(phone, 'moodNote', 'Tired, scattered');
  await phone.press("Change today's areas");
  await captureState(phone, 'areas-today-only');
  await phone.press('Use these today');
  await phone.typeText(QUESTIONS.planInput, 'Two bills and the');
  await phone.press('Close');
  await captureState(phone, 'today-draft-waiting');
  await phone.press('Continue morning');
  await captureState(phone, 'morning-resumed');
  await phone.runControl('setClock', '2027-01-20T00:01:00Z');
  await captureState(phone, 'morning-past-midnight');
  await phone.runControl('setClock', '2027-01-20T08:00:00Z');
  await phone.press(/Tired, scattered/);
  await captureState(phone, 'morning-editing');
  await phone.press('Send');
  await phone.runControl('setFakeSettings', { databaseMode: 'writes_fail' });
  await phone.press('Send');
  await captureState(phone, 'morning-save-failed');
});

test('evening drafts', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp({ now: '2027-01-19T21:30:00Z', days: [buildDay()] });
  await phone.press('Evening wrap-up');
  await sendAnswer(phone, 'eveningHappened', '');
  await sendAnswer(phone, 'eveningCarry', '');
  await captureState(phone, 'evening-skipped-unmarked');
  await phone.getButton('Skipped').first().click();
  await phone.typeText(QUESTIONS.eveningHappened, 'A long one. The review went fine in the end');
  await captureState(phone, 'evening-editing');
  await phone.restartApp();
  for (const checkboxIndex of [0, 1, 2])
    await phone.page.getByRole('checkbox').nth(checkboxIndex).click();
  await captureState(phone, 'today-all-done');
  await phone.press('Continue wrap-up');
  await captureState(phone, 'evening-resumed');
  await phone.runControl('setClock', '2027-01-20T04:00:00Z');
  await captureState(phone, 'evening-past-04');
});

test('the daily loop on a small phone with maximum-length text', async ({ phone }) => {
  await emulateDevice(phone, 'small');
  await phone.launchApp({
    profile: { areas: ['Creativity', 'People', 'Money', 'Body'] },
    days: [{ ...YESTERDAY, eveningCarry: buildLongText(500) }],
  });
  await captureState(phone, 'today-empty');
  await phone.press('Start morning');
  await pickMood(phone, 'Bright');
  await phone.typeText(QUESTIONS.moodNote, buildLongText(500));
  await captureState(phone, 'morning-question-1');
  await phone.press('Send');
  await phone.typeText(QUESTIONS.planInput, buildLongText(500));
  await captureState(phone, 'morning-question-2');
  await phone.press('Send');
  await captureState(phone, 'morning-plan');

  const day = buildDay({ dayLine: buildLongText(140) });
  const longContent = {
    text: buildLongText(120),
    reason: buildLongText(160),
    area: 'Creativity' as const,
  };
  day.tasks = day.tasks.map((task) => ({
    ...task,
    ...longContent,
    swapOptions: task.swapOptions.map((option) => ({ ...option, ...longContent })),
  }));
  await phone.runControl('seedJournal', { days: [day] });
  await captureState(phone, 'today-before-15');
  await scrollToEnd(phone);
  await captureState(phone, 'today-before-15-end');
  await phone
    .getButton(/^Swap:/)
    .last()
    .click();
  await captureState(phone, 'swap-sheet');
  await phone.press('Keep the one I have');
  await phone.press('Close the day early');
  await sendAnswer(phone, 'eveningHappened', buildLongText(1000));
  await sendAnswer(phone, 'eveningCarry', buildLongText(500));
  await captureState(phone, 'evening-review');
  await phone.runControl('seedJournal', {
    days: [{ ...buildClosedDay(), dayLine: day.dayLine, reflection: buildLongText(300) }],
  });
  await captureState(phone, 'today-closed');
});
