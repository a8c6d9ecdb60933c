import { answerEvening, completeMorning, pickMood, QUESTIONS } from './support/daily-loop';
import type { Phone } from './support/phone';
import { APP_PORT } from './support/servers';
import { expect, test } from './support/test';

async function runWholeDay(phone: Phone) {
  await phone.launchApp({ isNewInstall: true });
  await phone.press('Keep it on this phone');
  await phone.press('Work', 'checkbox');
  await phone.press('Continue');
  await phone.press('Turn on reminders');
  await completeMorning(phone);
  await phone.press('Close the day early');
  await answerEvening(phone);
  await phone.press('Close day');
  await phone.press('Done');
}

test('a whole day survives a restart', async ({ phone }) => {
  await runWholeDay(phone);
  const [day] = await phone.runControl('listStoredDays');

  await phone.restartApp();

  await expect(phone.getText(day!.reflection)).toBeVisible();
});

test('a signed-out day makes no request', async ({ phone }) => {
  const urls: string[] = [];
  phone.page.on('request', (request) => urls.push(request.url()));
  phone.page.on('websocket', (socket) => urls.push(socket.url()));

  await runWholeDay(phone);

  expect(urls.filter((url) => !url.includes(`localhost:${APP_PORT}`))).toEqual([]);
});

test('a double tap on send does not skip the next question', async ({ phone }) => {
  await phone.launchApp();
  await phone.press('Start morning');
  await pickMood(phone, 'Good');

  await phone.getButton('Skip').dblclick();

  await expect(phone.getButton('Skip')).toBeEnabled();
  await expect(phone.page.getByRole('textbox', { name: QUESTIONS.planInput })).toBeVisible();
});
