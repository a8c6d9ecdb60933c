import { buildDay } from '@/test/setup/build-day';

import { captureState, emulateDevice } from '../support/capture-state';
import {
  answerEvening,
  answerMorning,
  completeMorning,
  pickMood,
  QUESTIONS,
} from '../support/daily-loop';
import { launchWithModel } from '../support/model-stub';
import { createEmail, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

for (const device of ['regular', 'small'] as const) {
  test(`a slow model on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await launchWithModel(phone, 'delay', { profile: { modelConsent: null } });
    await phone.press('Start morning');
    await captureState(phone, 'morning-consent');
    await phone.press('Use AI plans');
    await answerMorning(phone);
    await captureState(phone, 'morning-generating');
    await expect(phone.getButton('Use a quick plan instead')).toBeVisible();
    await captureState(phone, 'morning-slow');

    await phone.press('Use a quick plan instead');
    await phone.press('Go to Today');
    await phone.press('Close the day early');
    await answerEvening(phone);
    await phone.press('Close day');
    await captureState(phone, 'evening-reflection-loading');
  });
}

test('a morning planned on another device', async ({ phone, secondPhone }) => {
  const email = createEmail();
  await emulateDevice(phone, 'regular');
  for (const device of [phone, secondPhone]) {
    await device.launchApp({ profile: { modelConsent: false } });
    await signIn(device, email);
  }
  await phone.press('Start morning');
  await pickMood(phone, 'Good');
  await phone.typeText(QUESTIONS.moodNote, 'Better than yesterday');

  await completeMorning(secondPhone);

  await expect(phone.getButton('Add my words to today')).toBeVisible();
  await captureState(phone, 'morning-planned-elsewhere');
});

test('an evening closed on another device', async ({ phone, secondPhone }) => {
  const email = createEmail();
  await emulateDevice(phone, 'regular');
  await phone.launchApp({ days: [buildDay()] });
  await secondPhone.launchApp();
  for (const device of [phone, secondPhone]) await signIn(device, email);
  for (const device of [phone, secondPhone]) {
    await device.press('Close the day early');
    await answerEvening(device);
  }

  await secondPhone.press('Close day');

  await expect(phone.getButton('Add my words to the day')).toBeVisible();
  await captureState(phone, 'evening-closed-elsewhere');
});
