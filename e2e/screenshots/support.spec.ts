import { captureState, emulateDevice } from '../support/capture-state';
import { answerMorning, sendAnswer, QUESTIONS } from '../support/daily-loop';
import { test } from '../support/test';

const FLAGGED_TEXT = "I don't want to be here anymore";

for (const device of ['regular', 'small'] as const) {
  test(`a flagged day on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp();
    await phone.press('Start morning');
    await answerMorning(phone, { mood: 'Heavy', moodNote: '', planInput: FLAGGED_TEXT });
    await captureState(phone, 'support-from-morning');
    await phone.press(/^Not in/);
    await captureState(phone, 'support-country-list');
    await phone.press(/^United States/);
    await phone.press('Continue to a gentle plan');
    await phone.press('Go to Today');
    await captureState(phone, 'today-flagged');

    await phone.press('Close the day early');
    await sendAnswer(phone, 'eveningHappened', FLAGGED_TEXT);
    await captureState(phone, 'support-from-evening');
    await phone.press('Continue when ready');
    await sendAnswer(phone, 'eveningCarry', '');
    await phone.press('Close day');
    await phone.press('Done');
    await captureState(phone, 'today-flagged-closed');

    await phone.press('See the whole day');
    await phone.press(/^How are you, honestly/);
    await phone.typeText(QUESTIONS.moodNote, FLAGGED_TEXT);
    await phone.press('Save');
    await captureState(phone, 'support-from-edit');
  });
}

test('support on a device that cannot place calls', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp();
  await phone.press('Settings');
  await phone.press('Get support');
  await captureState(phone, 'support-from-settings');
  // The browser's Linking opens an sms: URL through `window.open`, and rejects if that throws.
  await phone.page.evaluate("window.open = () => { throw new Error('no handler'); }");
  await phone.press(/^Text/);
  await captureState(phone, 'support-cannot-call');
});

test.describe('in a region with no listed line', () => {
  test.use({ locale: 'pt-BR' });

  test('support', async ({ phone }) => {
    await emulateDevice(phone, 'regular');
    await phone.launchApp();
    await phone.press('Settings');
    await phone.press('Get support');
    await captureState(phone, 'support-unknown-region');
  });
});
