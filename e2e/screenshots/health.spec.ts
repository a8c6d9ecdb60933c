import { captureState, emulateDevice } from '../support/capture-state';
import { expect, test } from '../support/test';

for (const device of ['regular', 'small'] as const) {
  test(`a day's health values on a ${device} phone`, async ({ phone }) => {
    async function openDay() {
      await phone.press('Calendar');
      await phone.press(/^Saturday 16 January,/);
    }

    await emulateDevice(phone, device);
    await phone.launchApp({ demoDayCount: 3 });
    await openDay();
    await captureState(phone, 'day-health-off');

    await phone.runControl('seedJournal', { profile: { healthEnabled: true } });
    await phone.press('Settings');
    await captureState(phone, 'settings-health-connect');
    await phone.press('Back');
    await openDay();
    await captureState(phone, 'day-health-connect');
    await phone.press('Connect');
    await expect(phone.getText('Daylight')).toBeVisible();
    await captureState(phone, 'day-health-full');

    for (const healthMode of ['partial', 'denied', 'slow'] as const) {
      await phone.runControl('setFakeSettings', { healthMode });
      await phone.runControl('relaunchApp');
      await openDay();
      await captureState(phone, `day-health-${healthMode === 'slow' ? 'loading' : healthMode}`);
    }
  });
}
