import { captureState, emulateDevice } from '../support/capture-state';
import { test } from '../support/test';

for (const device of ['regular', 'small'] as const) {
  test(`onboarding on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp({ isNewInstall: true, fakes: { reminderPermission: 'denied' } });
    await captureState(phone, 'welcome');

    await phone.press('Keep it on this phone');
    await captureState(phone, 'areas-none-picked');
    for (const area of ['Body', 'Work', 'People']) await phone.press(area, 'checkbox');
    await captureState(phone, 'areas-picked');
    for (const area of ['Mind', 'Home']) await phone.press(area, 'checkbox');
    await captureState(phone, 'areas-fifth-blocked');

    await phone.press('Continue');
    await captureState(phone, 'reminders-setup');
    await phone.press(/^Morning check-in/);
    await captureState(phone, 'reminders-picker');
    await phone.press('Set time');
    await phone.press('Turn on reminders');
    await captureState(phone, 'reminders-denied');
  });
}
