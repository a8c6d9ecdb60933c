import { buildDemoHistory } from '@/dev/demo/build-demo-history';

import { captureState, emulateDevice, scrollToEnd } from '../support/capture-state';
import type { LaunchOptions, Phone } from '../support/phone';
import { expect, test } from '../support/test';

const HEALTH_CONNECTED = {
  profile: { healthEnabled: true },
  device: { healthPermissionRequested: true },
};

async function openPatterns(phone: Phone, options: LaunchOptions) {
  await phone.launchApp(options);
  await phone.press('Patterns', 'tab');
}

for (const device of ['regular', 'small'] as const) {
  test(`each pattern range on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    const days = buildDemoHistory({ endDate: '2027-01-19', dayCount: 400 });
    await openPatterns(phone, { ...HEALTH_CONNECTED, days });
    await expect(phone.getText('Sleep and mood')).toBeVisible();
    await captureState(phone, 'patterns-weeks');
    await phone.press('3 months', 'radio');
    await captureState(phone, 'patterns-months');
    await phone.press('Year', 'radio');
    await captureState(phone, 'patterns-year');
    await scrollToEnd(phone);
    await captureState(phone, 'patterns-health');
    await phone.press('Earlier');
    await captureState(phone, 'patterns-earlier-year');
  });

  test(`a new journal's patterns on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await openPatterns(phone, {});
    await captureState(phone, 'patterns-empty');

    await phone.runControl('loadDemoHistory', 3);
    await phone.press('Patterns', 'tab');
    await captureState(phone, 'patterns-sparse');
    await phone.press('Health data', 'switch');
    await captureState(phone, 'patterns-health-too-few-days');
  });
}

test('patterns without health data', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await openPatterns(phone, {
    profile: { healthEnabled: true },
    demoDayCount: 42,
    fakes: { healthMode: 'denied' },
  });
  await expect(phone.getButton('Connect')).toBeVisible();
  await scrollToEnd(phone);
  await captureState(phone, 'patterns-health-connect');
  await phone.press('Connect');
  await expect(phone.getText(/^Nothing shared for these days/)).toBeVisible();
  await captureState(phone, 'patterns-no-health-data');

  await phone.runControl('setFakeSettings', { healthMode: 'slow' });
  await phone.press('3 months', 'radio');
  await scrollToEnd(phone);
  await captureState(phone, 'patterns-health-loading');

  await phone.runControl('setClock', '2027-03-19T08:00:00Z');
  await phone.press('4 weeks', 'radio');
  await captureState(phone, 'patterns-after-time-away');
});
