import { captureState, emulateDevice } from '../support/capture-state';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

/** The preview reports a hidden document as the background state. */
async function setVisibilityState({ page }: Phone, visibilityState: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

for (const device of ['regular', 'small'] as const) {
  test(`app lock on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp({ device: { appLockEnabled: true } });
    await phone.runControl('setFakeSettings', { authenticationResult: 'cancelled' });

    await setVisibilityState(phone, 'hidden');
    await expect(phone.getText('Morrow is locked')).toBeVisible();
    await captureState(phone, 'lock-locked');
    await setVisibilityState(phone, 'visible');
    await expect(phone.getButton('Unlock')).toBeVisible();
    await captureState(phone, 'lock-cancelled');

    await phone.runControl('setFakeSettings', { authenticationResult: 'unavailable' });
    await phone.press('Unlock');
    await captureState(phone, 'lock-passcode-removed');

    await phone.press('Settings');
    await phone.press('App lock', 'switch');
    await captureState(phone, 'lock-no-passcode');
  });
}
