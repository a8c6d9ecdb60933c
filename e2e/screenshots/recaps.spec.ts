import { TextLimits } from '@/constants/limits';
import { buildDemoHistory } from '@/dev/demo/build-demo-history';

import { buildLongText, captureState, emulateDevice, scrollToEnd } from '../support/capture-state';
import type { LaunchOptions, Phone } from '../support/phone';
import { YEARLY } from '../support/premium';
import { SERVER_URL } from '../support/servers';
import { createEmail, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const RECAP_URL = `${SERVER_URL}/recap`;

async function launchPremiumApp(phone: Phone, options: LaunchOptions = {}) {
  await phone.launchApp({ fakes: { entitlement: YEARLY }, ...options });
}

async function captureMonth(phone: Phone) {
  await phone.press('Months', 'radio');
  await captureState(phone, 'recaps-months');
  await phone.press(/^December 2026/);
  await captureState(phone, 'recap-month');
  await phone.getText('For next month').evaluate((title) => title.scrollIntoView());
  await captureState(phone, 'recap-month-middle');
  await scrollToEnd(phone);
  await captureState(phone, 'recap-month-end');
}

test('weekly and monthly recaps', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await launchPremiumApp(phone, { demoDayCount: 120 });
  await expect(phone.getButton(/^Your week is ready/)).toBeVisible();
  await phone.press('Recaps');
  await expect(phone.getText('Next:').nth(2)).toBeVisible();
  await captureState(phone, 'recaps-weeks');
  await phone.press(/^11 – 17 January/);
  await captureState(phone, 'recap-week');
  await phone.press('Back');
  await captureMonth(phone);
});

test('recaps with too few days', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await launchPremiumApp(phone);
  await phone.press('Recaps');
  await captureState(phone, 'recaps-none-yet');

  const dates = ['2026-12-02', '2026-12-29', '2027-01-02', '2027-01-13'];
  const history = buildDemoHistory({ endDate: '2027-01-13', dayCount: 50, hasSkippedDates: false });
  const days = history.filter(({ date }) => dates.includes(date));
  await phone.runControl('seedJournal', { days });
  await phone.press('Recaps');
  await expect(phone.getText('Next:')).toBeVisible();
  await captureState(phone, 'recaps-not-enough-days');
});

test('recaps that wait for the model', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp({ demoDayCount: 42, profile: { modelConsent: true } });
  await signIn(phone, createEmail());
  await phone.page.route(RECAP_URL, () => undefined);
  await phone.runControl('setFakeSettings', { entitlement: YEARLY });
  await phone.runControl('relaunchApp');
  await phone.press('Recaps');
  await captureState(phone, 'recaps-generating');
  await phone.press(/^11 – 17 January/);
  await captureState(phone, 'recap-generating');

  await phone.page.route(RECAP_URL, (route) => route.abort());
  await phone.restartApp();
  await phone.press('Recaps');
  await expect(phone.getText('Waiting to retry').nth(1)).toBeVisible();
  await captureState(phone, 'recaps-waiting-to-retry');
  await phone.press(/^11 – 17 January/);
  await captureState(phone, 'recap-waiting-to-retry');
});

test('recaps of maximum length on a small phone', async ({ phone }) => {
  await emulateDevice(phone, 'small');
  await phone.launchApp({ demoDayCount: 60, profile: { modelConsent: true } });
  await signIn(phone, createEmail());
  const json = {
    worked: buildLongText(TextLimits.recapWorked),
    suggestion: buildLongText(TextLimits.recapSuggestion),
  };
  await phone.page.route(RECAP_URL, (route) => route.fulfill({ json }));
  await phone.runControl('setFakeSettings', { entitlement: YEARLY });
  await phone.runControl('relaunchApp');
  await phone.press('Recaps');
  await expect(phone.getText('Next:').nth(1)).toBeVisible();
  await captureState(phone, 'recaps-weeks');
  await phone.press(/^28 December – 3 January/);
  await captureState(phone, 'recap-week');
  await scrollToEnd(phone);
  await captureState(phone, 'recap-week-end');
  await phone.press('Back');
  await captureMonth(phone);
});
