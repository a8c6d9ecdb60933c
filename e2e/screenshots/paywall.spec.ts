import { captureState, emulateDevice, scrollToEnd } from '../support/capture-state';
import { expect, test } from '../support/test';

for (const device of ['regular', 'small'] as const) {
  test(`paywall plans and problems on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp();
    await phone.press('Recaps');
    await captureState(phone, 'paywall-yearly');
    await phone.press(/^Monthly/, 'radio');
    await scrollToEnd(phone);
    await captureState(phone, 'paywall-monthly');

    for (const [billingMode, name] of [
      ['fail', 'paywall-failed'],
      ['unavailable', 'paywall-unavailable'],
      ['cancel', 'paywall-cancelled'],
    ] as const) {
      await phone.runControl('setFakeSettings', { billingMode });
      await phone.press('Subscribe');
      await captureState(phone, name);
    }

    await phone.press('Restore');
    await captureState(phone, 'paywall-nothing-to-restore');
    await expect(phone.getText('Nothing to restore')).not.toBeInViewport();
    await phone.runControl('setFakeSettings', { billingMode: 'timeout' });
    await phone.press('Subscribe');
    await captureState(phone, 'paywall-purchasing');
  });
}

test('paywall success', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp({ demoDayCount: 42 });
  await phone.press('Recaps');
  await phone.press('Start free trial');
  await captureState(phone, 'paywall-success');
  await phone.press('Back');
  await phone.press('Settings');
  await expect(phone.getText('Your free trial has started.')).not.toBeInViewport();
  await captureState(phone, 'subscription-trial');
});

test('paywall restore from Settings', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp({ fakes: { hasEarlierPurchase: true } });
  await phone.press('Settings');
  await captureState(phone, 'subscription-free');
  await phone.press(/^Free plan/);
  await phone.press('Restore');
  await captureState(phone, 'paywall-restored');
  await expect(phone.getText('Premium is restored.')).not.toBeInViewport();
  await captureState(phone, 'subscription-paid');
});
