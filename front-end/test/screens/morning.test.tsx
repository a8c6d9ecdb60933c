import { screen } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/labels';
import { readSettings } from '@/lib/profile/read-settings';
import { buildModelPlan, MODEL_USER } from '@/test/setup/build-model-plan';
import { openMorningQuestion2, pressTwice, sendAnswer } from '@/test/setup/daily-loop';
import {
  launchApp,
  moveClock,
  press,
  relaunchApp,
  setFakeSettings,
  typeText,
} from '@/test/setup/launch-app';

const DATE = '2027-01-19';

function listPlanRequests(device) {
  return device.server.requests.filter(({ url }) => url === '/plan');
}

it('adds a word with a suggestion chip', async () => {
  await launchApp();
  await press('Start morning');

  await press('Tired');

  expect(screen.getByLabelText(QUESTIONS.moodNote)).toHaveDisplayValue('Tired');
});

it('links to support at mood 1', async () => {
  await launchApp();
  await press('Start morning');

  await press(/^Heavy/, 'radio');

  expect(screen.getByRole('button', { name: 'Get support' })).toBeOnTheScreen();
});

it('stops an answer at its limit and shows the counter', async () => {
  await openMorningQuestion2();

  await typeText(QUESTIONS.planInput, 'x'.repeat(600));

  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
});

it('saves the edit of a sent answer', async () => {
  const device = await openMorningQuestion2();
  await press(/Slept badly/);
  await sendAnswer('moodNote', 'Slept well after all.');

  await sendAnswer('planInput', '');

  await screen.findByText('Go to Today');
  expect((await device.findDay(DATE)).moodNote).toBe('Slept well after all.');
});

it('changes the areas for today only', async () => {
  const device = await openMorningQuestion2({ profile: { areas: ['Body'] } });
  await press("Change today's areas");
  await press('Rest', 'checkbox');
  await press('Body', 'checkbox');
  await press('Use these today');

  await sendAnswer('planInput', '');

  await screen.findByText('Go to Today');
  expect((await device.findDay(DATE)).areasToday).toEqual(['Rest']);
  expect((await device.services.database.read(readSettings)).profile.areas).toEqual(['Body']);
});

it('restores both answers after the app is killed during question 2', async () => {
  const device = await openMorningQuestion2();
  await typeText(QUESTIONS.planInput, 'The review and');

  await relaunchApp(device);
  await press('Continue morning');

  expect(await screen.findByLabelText(QUESTIONS.planInput)).toHaveDisplayValue('The review and');
  expect(screen.getByText('Slept badly.')).toBeOnTheScreen();
});

it('keeps the text but cannot send it when the user types across 00:00', async () => {
  const device = await openMorningQuestion2({ now: '2027-01-19T23:50:00Z' });
  await typeText(QUESTIONS.planInput, 'Late start');

  await moveClock(device, '2027-01-20T00:00:00Z');

  expect(screen.getByText(/A new day opens at 04:00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(QUESTIONS.planInput)).toHaveDisplayValue('Late start');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('plans the next date from a draft that was unsent at midnight', async () => {
  const device = await openMorningQuestion2({ now: '2027-01-19T23:50:00Z' });
  await moveClock(device, '2027-01-20T07:00:00Z');

  await sendAnswer('planInput', '');

  await screen.findByText('Go to Today');
  expect((await device.findDay('2027-01-20')).moodNote).toBe('Slept badly.');
});

it('requests one plan on a double tap on send', async () => {
  const device = await openMorningQuestion2(MODEL_USER);
  device.server.setHandler('POST /plan', () => ({ data: buildModelPlan() }));

  await pressTwice('Skip');

  await screen.findByText('A line from the model.');
  expect(listPlanRequests(device)).toHaveLength(1);
});

it('says so and keeps the text when the save fails', async () => {
  const device = await openMorningQuestion2();
  await typeText(QUESTIONS.planInput, 'The review.');
  await setFakeSettings(device, { databaseMode: 'writes_fail' });

  await press('Send');

  expect(await screen.findByText(/That didn't save/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(QUESTIONS.planInput)).toHaveDisplayValue('The review.');
});

it('asks for consent before the first morning of a signed-in user', async () => {
  await launchApp({ isSignedIn: true });

  await press('Start morning');

  expect(await screen.findByRole('button', { name: 'Use AI plans' })).toBeOnTheScreen();
});

it('offers a quick plan while the model is slow', async () => {
  const device = await openMorningQuestion2(MODEL_USER);
  device.server.setHandler('POST /plan', () => new Promise(() => undefined));
  await sendAnswer('planInput', '');

  await press('Use a quick plan instead');

  expect(await screen.findByText('Go to Today')).toBeOnTheScreen();
});

it('gives a flagged plan when the support message is closed with its X', async () => {
  const device = await openMorningQuestion2();
  await sendAnswer('planInput', "I don't want to be alive anymore");
  await screen.findByText('That sounds like a lot to carry.');

  await press('Close');

  await screen.findByText('Go to Today');
  expect((await device.findDay(DATE)).safetyFlag).toBe(true);
});
