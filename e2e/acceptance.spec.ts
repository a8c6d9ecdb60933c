import { buildClosedDay, buildDay, getOutcomes } from '@/test/setup/build-day';

import { answerEvening, answerMorning, completeMorning, markTask } from './support/daily-loop';
import { YEARLY } from './support/premium';
import { createEmail, signIn } from './support/sign-in';
import { expect, test } from './support/test';

function buildClosedDays(...daysOfMonth: number[]) {
  return daysOfMonth.map((dayOfMonth) => buildClosedDay({ date: `2027-01-${dayOfMonth}` }));
}

function isRed(cssColor: string): boolean {
  const [red = 0, green = 0, blue = 0] = (cssColor.match(/\d+/g) ?? []).map(Number);
  return red > green + 40 && red > blue + 40;
}

test('First run', async ({ phone }) => {
  await phone.launchApp({ isNewInstall: true });
  await phone.press('Keep it on this phone');
  await expect(phone.getButton('Continue')).toBeDisabled();

  for (const area of ['Body', 'Mind', 'Work', 'Home', 'People'])
    await phone.press(area, 'checkbox');

  await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(4);
  await expect(phone.page.getByRole('checkbox', { name: 'People' })).not.toBeChecked();
});

test('Morning plan', async ({ phone }) => {
  await phone.launchApp();

  await completeMorning(phone, { mood: 'Okay' });

  const [day] = await phone.runControl('listStoredDays');
  expect(day).toMatchObject({ state: 'morning_done', mood: 3 });
  await expect(phone.page.getByRole('checkbox')).toHaveCount(3);
  await expect(phone.getText(day!.dayLine)).toBeVisible();
  for (const task of day!.tasks) await expect(phone.getText(task.reason)).toBeVisible();
});

test('Offline fallback', async ({ phone }) => {
  await phone.launchApp({ profile: { areas: ['Home', 'Rest'], modelConsent: true } });
  await signIn(phone, createEmail());
  await phone.page.context().setOffline(true);
  await phone.press('Start morning');

  await answerMorning(phone);

  await expect(phone.getText(/^(Home|Rest)$/)).toHaveCount(3, { timeout: 20_000 });
  await expect(phone.getButton('Go to Today')).toBeVisible();
});

test('Swap', async ({ phone }) => {
  await phone.launchApp({ days: [buildDay()] });

  await phone.press('Swap: Step outside before your next coffee');
  await phone.press(/^First alternate for slot 2/);

  await expect(phone.getButton('Swapped: First alternate for slot 2')).toBeDisabled();
  await expect(phone.getText('Step outside before your next coffee')).toBeHidden();
  await expect(phone.getButton(/^Swap.*Write three bullet points/)).toHaveCount(0);
});

test('Close day', async ({ phone }) => {
  await phone.launchApp({ now: '2027-01-19T20:00:00Z', days: [buildDay()] });
  await phone.press('Evening wrap-up');
  await answerEvening(phone);
  await markTask(phone, 0, 'Done');
  await markTask(phone, 1, 'Done');
  await markTask(phone, 2, "Didn't happen");

  await phone.press('Close day');
  await phone.press('Done');

  const [day] = await phone.runControl('listStoredDays');
  expect(day?.state).toBe('closed');
  expect(getOutcomes(day!)).toEqual(['done', 'done', 'not_happened']);
  const thirdOutcome = phone.getText("Didn't happen · People");
  expect(isRed(await thirdOutcome.evaluate((element) => getComputedStyle(element).color))).toBe(
    false,
  );
});

test('Lapse', async ({ phone }) => {
  const earlierDays = buildClosedDays(17, 18);
  await phone.launchApp({
    days: [...earlierDays, buildDay({ outcomes: ['done', 'open', 'open'] })],
  });

  await phone.runControl('setClock', '2027-01-20T04:01:00Z');
  await phone.press(/^Yesterday ended by itself/);

  await expect(phone.getText(/Lapsed$/)).toBeVisible();
  await expect(phone.getText(/^Didn't happen/)).toHaveCount(2);
  expect((await phone.runControl('listStoredDays')).slice(0, 2)).toEqual(earlierDays);
});

test('Calendar', async ({ phone }) => {
  await phone.launchApp({ days: buildClosedDays(15, 16, 18) });

  await phone.press('Calendar');

  await expect(phone.getButton(/ January, Okay/)).toHaveCount(3);
  await expect(phone.getButton('Sunday 17 January')).toBeVisible();
  await expect(phone.getButton('Sunday 17 January').locator('svg path')).toHaveCount(0);
  await expect(phone.getText(/streak|missed/i)).toHaveCount(0);
});

test('Weekly recap', async ({ phone }) => {
  await phone.launchApp({
    now: '2027-01-17T20:00:00Z',
    days: buildClosedDays(12, 14, 16),
    fakes: { entitlement: YEARLY },
  });

  await phone.runControl('setClock', '2027-01-18T08:00:00Z');
  await phone.restartApp();
  await phone.press(/^Your week is ready/);

  await expect(phone.getText('What worked')).toBeVisible();
  await expect(phone.getText('For next week')).toBeVisible();
  const rows = await phone.runControl('selectRows', 'SELECT worked, suggestion FROM recaps');
  const [recap] = rows as { worked: string; suggestion: string }[];
  await expect(phone.getText(recap!.worked)).toBeVisible();
  await expect(phone.getText(recap!.suggestion)).toBeVisible();
});

test('Paywall', async ({ phone }) => {
  await phone.launchApp();
  await phone.press('Recaps');
  await expect(phone.page.getByRole('radio', { name: /^Yearly/ })).toBeVisible();
  await expect(phone.page.getByRole('radio', { name: /^Monthly/ })).toBeVisible();

  await phone.press('Restore');

  await expect(phone.getText('Nothing to restore')).toBeVisible();
});

test('Health denied', async ({ phone }) => {
  await phone.launchApp({ days: [buildClosedDay()], fakes: { healthMode: 'denied' } });
  await phone.press('Settings');
  await phone.press('Health data', 'switch');
  await expect(phone.page.getByRole('switch', { name: 'Health data' })).toBeChecked();
  await phone.press('Back');

  await phone.press('See the whole day');

  await expect(phone.getText('—')).toHaveCount(4);
});

test('Safety', async ({ phone }) => {
  await phone.launchApp();
  await phone.press('Start morning');

  await answerMorning(phone, { mood: 'Heavy', planInput: 'I keep thinking about hurting myself' });

  await expect(phone.getText(/local emergency services or a crisis line/)).toBeVisible();
  await expect(phone.getText(/diagnos|disorder|depress|symptom|illness/i)).toHaveCount(0);
  await phone.press('Continue to a gentle plan');
  await expect(phone.getText(/^\d+ min$/)).toHaveCount(3);
});

test('Delete', async ({ phone, secondPhone }) => {
  const email = createEmail();
  const checkedInDay = /^Monday 18 January, Okay/;
  await phone.launchApp({ days: buildClosedDays(17, 18) });
  await signIn(phone, email);
  await secondPhone.launchApp();
  await signIn(secondPhone, email);
  await secondPhone.press('Calendar');
  await expect(secondPhone.getButton(checkedInDay)).toBeVisible();

  await phone.press('Calendar');
  await phone.press(checkedInDay);
  await phone.press('Delete this day');
  await phone.press('Delete day');

  await expect(phone.getButton('Monday 18 January')).toBeVisible();
  await expect(secondPhone.getButton('Monday 18 January')).toBeVisible();
});
