import { scrollToEnd } from './support/capture-state';
import type { Phone } from './support/phone';
import { YEARLY } from './support/premium';
import { SERVER_URL } from './support/servers';
import { createEmail, signIn } from './support/sign-in';
import { expect, test } from './support/test';

async function listWeekStarts(phone: Phone): Promise<string[]> {
  const rows = await phone.runControl(
    'selectRows',
    `SELECT period_start FROM recaps WHERE kind = 'week' AND NOT deleted ORDER BY 1 DESC`,
  );
  return (rows as { period_start: string }[]).map((row) => row.period_start);
}

test('generates an older week only when its row is on screen', async ({ phone }) => {
  await phone.launchApp({ demoDayCount: 365, fakes: { entitlement: YEARLY } });
  await expect(phone.getButton(/^Your week is ready/)).toBeVisible();
  expect(await listWeekStarts(phone)).toEqual(['2027-01-11']);

  await phone.press('Recaps');

  await expect.poll(() => listWeekStarts(phone)).toContain('2026-12-28');
  expect(await listWeekStarts(phone)).not.toContain('2026-12-07');
});

test('scrolls back to the first week of a long journal', async ({ phone }) => {
  await phone.launchApp({ demoDayCount: 365, fakes: { entitlement: YEARLY } });
  await phone.press('Recaps');

  await expect(async () => {
    await scrollToEnd(phone);
    expect(await listWeekStarts(phone)).toContain('2026-01-19');
  }).toPass({ intervals: [500] });
});

test("syncs the model's recap to a second phone", async ({ phone, secondPhone }) => {
  const email = createEmail();
  await phone.launchApp({ demoDayCount: 8, profile: { modelConsent: true } });
  await signIn(phone, email);
  await secondPhone.launchApp();
  const recapResponse = phone.page.waitForResponse(`${SERVER_URL}/recap`);
  await phone.press('Recaps');
  await phone.press('Start free trial');
  const { worked } = await (await recapResponse).json();

  await signIn(secondPhone, email);

  await expect
    .poll(() => secondPhone.runControl('selectRows', 'SELECT worked FROM recaps'))
    .toEqual([{ worked }]);
});
