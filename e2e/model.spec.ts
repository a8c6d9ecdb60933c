import { buildDay } from '@/test/setup/build-day';

import { answerEvening, answerMorning } from './support/daily-loop';
import { launchWithModel } from './support/model-stub';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

// The app's deadline is 19.5 s; the unit tests check it on fake timers. The rest is CI margin.
const PLAN_TIMEOUT_MS = 25_000;

async function expectThreeTasks(phone: Phone) {
  await expect(phone.getText(/^\d+ min$/)).toHaveCount(3, { timeout: PLAN_TIMEOUT_MS });
}

test('the model writes the plan after consent', async ({ phone }) => {
  await launchWithModel(phone, 'normal', { profile: { modelConsent: null } });
  await phone.press('Start morning');
  await phone.press('Use AI plans');
  const response = phone.page.waitForResponse((candidate) => candidate.url().endsWith('/plan'));

  await answerMorning(phone);

  const plan = await (await response).json();
  await expect(phone.getText(plan.tasks[0].reason)).toBeVisible();
});

test('the model writes the reflection', async ({ phone }) => {
  await launchWithModel(phone, 'normal', { days: [buildDay()] });
  await phone.press('Close the day early');
  await answerEvening(phone);
  const response = phone.page.waitForResponse((candidate) => candidate.url().endsWith('/reflect'));

  await phone.press('Close day');

  await expect(phone.getText((await (await response).json()).reflection)).toBeVisible();
});

for (const [mode, expectedRequestCount] of [
  ['malformed', 2],
  ['error', 1],
  ['delay', 1],
] as const) {
  test(`three tasks appear when the model's mode is ${mode}`, async ({ phone }) => {
    const { countModelRequests } = await launchWithModel(phone, mode);
    await phone.press('Start morning');

    await answerMorning(phone);

    await expectThreeTasks(phone);
    expect(await countModelRequests()).toBe(expectedRequestCount);
  });
}

test('three tasks appear when the server never answers', async ({ phone }) => {
  await launchWithModel(phone, 'normal');
  await phone.page.route('**/plan', () => undefined);
  await phone.press('Start morning');

  await answerMorning(phone);

  await expectThreeTasks(phone);
});

test("the support message comes before the plan on the model's flag", async ({ phone }) => {
  await launchWithModel(phone, 'safety_flag');
  await phone.press('Start morning');

  await answerMorning(phone);

  await phone.press('Continue to a gentle plan');
  await expectThreeTasks(phone);
});
