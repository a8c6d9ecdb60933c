import { screen, waitFor } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/labels';
import { MODEL_USER } from '@/test/setup/build-model-plan';
import { openEvening, openEveningReview, pressTwice, sendAnswer } from '@/test/setup/daily-loop';
import { moveClock, press, relaunchApp, setFakeSettings, typeText } from '@/test/setup/launch-app';

const DATE = '2027-01-19';

it('saves the day before the reflection arrives', async () => {
  const device = await openEveningReview(MODEL_USER);
  let resolveResponse;
  device.server.setHandler(
    'POST /reflect',
    () => new Promise((resolve) => (resolveResponse = resolve)),
  );

  await press('Close day');

  await screen.findByLabelText('Writing your reflection');
  expect((await device.findDay(DATE)).state).toBe('closed');
  resolveResponse({ data: { reflection: 'From the model.' } });
  expect(await screen.findByText('From the model.')).toBeOnTheScreen();
});

it('requests one reflection on a double tap on Close day', async () => {
  const device = await openEveningReview(MODEL_USER);
  device.server.setHandler('POST /reflect', () => ({ data: { reflection: 'From the model.' } }));

  await pressTwice('Close day');

  await screen.findByText('From the model.');
  expect(device.server.requests.filter(({ url }) => url === '/reflect')).toHaveLength(1);
});

it('returns to the tasks after an edit of the first answer', async () => {
  await openEveningReview();
  await press('A long walk.');

  await sendAnswer('eveningHappened', 'A short walk.');

  expect(await screen.findByRole('button', { name: 'Close day' })).toBeOnTheScreen();
});

it('restores the text after the app is killed', async () => {
  const device = await openEvening();
  await typeText(QUESTIONS.eveningHappened, 'A long');

  await relaunchApp(device);
  await press('Continue wrap-up');

  expect(await screen.findByLabelText(QUESTIONS.eveningHappened)).toHaveDisplayValue('A long');
});

it('closes the same day when the user types across 00:00', async () => {
  const device = await openEveningReview();
  await moveClock(device, '2027-01-20T00:10:00Z');

  await press('Close day');

  await screen.findByText('Tue 19 January · Closed');
  expect((await device.findDay(DATE)).eveningCarry).toBe('Start early.');
});

it('saves the text with the lapsed day when the user types across 04:00', async () => {
  const device = await openEvening({ now: '2027-01-20T03:50:00Z' });
  await typeText(QUESTIONS.eveningHappened, 'Half a thought');

  await moveClock(device, '2027-01-20T04:00:00Z');

  expect(screen.getByText(/Your words are saved with it/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await device.findDay(DATE)).eveningHappened).toBe('Half a thought'),
  );
});

it('says so and keeps the answers when Close day fails', async () => {
  const device = await openEveningReview();
  await setFakeSettings(device, { databaseMode: 'writes_fail' });

  await press('Close day');

  expect(await screen.findByText(/That didn't save/)).toBeOnTheScreen();
  expect(screen.getByText('A long walk.')).toBeOnTheScreen();
});

it('does not quote the carry line after a flagged answer', async () => {
  await openEvening();
  await sendAnswer('eveningHappened', 'I thought about ending my life');
  await press('Continue when ready');
  await sendAnswer('eveningCarry', 'Start early.');

  await press('Close day');

  await screen.findByRole('button', { name: 'Get support' });
  expect(screen.queryByText('Start early.')).toBeNull();
});
