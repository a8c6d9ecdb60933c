import { captureState, emulateDevice } from '../support/capture-state';
import type { Phone } from '../support/phone';
import { SERVER_URL } from '../support/servers';
import { createEmail, requestCode, signIn, submitEmailAndCode } from '../support/sign-in';
import { expect, test } from '../support/test';

/** Holds the matching requests until the returned function is called. */
async function holdRequests({ page }: Phone, pathPattern: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(`${SERVER_URL}${pathPattern}`, async (route) => {
    await released;
    await route.continue();
  });
  return release;
}

function setOffline(phone: Phone, isOffline: boolean) {
  return phone.runControl('setFakeSettings', { isOffline });
}

for (const device of ['regular', 'small'] as const) {
  test(`sign-in on a ${device} phone`, async ({ phone }) => {
    const prefix = device === 'small' ? 'a.long.address.that.needs.more.than.one.line.' : '';
    const email = prefix + createEmail();
    await emulateDevice(phone, device);
    await phone.launchApp({ isNewInstall: true, fakes: { isOffline: true } });
    await phone.press('Continue with email');
    await captureState(phone, 'sign-in-email');
    await phone.typeText('Email', 'name@example');
    await phone.press('Send code');
    await captureState(phone, 'sign-in-invalid-address');
    await phone.typeText('Email', email);
    await phone.press('Send code');
    await captureState(phone, 'sign-in-unreachable');

    await setOffline(phone, false);
    const releaseCodeRequest = await holdRequests(phone, '/auth/request');
    await phone.press('Send code');
    await captureState(phone, 'sign-in-sending');
    releaseCodeRequest();
    await phone.typeText('Six-digit code', '4817');
    await captureState(phone, 'sign-in-code-cooldown');
    await phone.typeText('Six-digit code', '481726');
    await expect(phone.getText(/doesn't match/)).toBeVisible();
    await captureState(phone, 'sign-in-code-incorrect');
  });

  test(`restore on a ${device} phone`, async ({ phone, secondPhone }) => {
    const email = createEmail();
    await secondPhone.launchApp({ demoDayCount: 450 });
    await signIn(secondPhone, email);
    await emulateDevice(phone, device);
    await phone.launchApp({ isNewInstall: true });
    await phone.press('Continue with email');
    const code = await requestCode(phone, email);
    const releasePages = await holdRequests(phone, '/sync?since=1*');
    await phone.typeText('Six-digit code', code);
    await expect(phone.getText(/days so far/)).toBeVisible();
    await captureState(phone, 'sign-in-restoring');

    await setOffline(phone, true);
    releasePages();
    await expect(phone.getButton('Try again')).toBeVisible();
    await captureState(phone, 'sign-in-restore-interrupted');
  });

  test(`account states on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp({ demoDayCount: 3 });
    await signIn(phone, createEmail());
    await phone.press('Settings');
    await captureState(phone, 'account-backed-up');

    const releaseSync = await holdRequests(phone, '/sync*');
    await phone.runControl('loadDemoHistory', 12);
    await phone.press('Settings');
    await captureState(phone, 'account-backing-up');
    await setOffline(phone, true);
    releaseSync();
    await phone.press('Sign out');
    await captureState(phone, 'account-sign-out');
    await setOffline(phone, false);
    const releaseSignOut = await holdRequests(phone, '/auth/sign-out');
    await phone.press('Keep it on this phone');
    await captureState(phone, 'account-sign-out-progress');
    releaseSignOut();
    await expect(phone.getText('Only on this phone')).toBeVisible();
    await captureState(phone, 'account-signed-out');

    await phone.press('Sign in');
    await submitEmailAndCode(phone, createEmail());
    await expect(phone.getText('A different account')).toBeVisible();
    await captureState(phone, 'sign-in-different-account');
    await phone.press('Add to this account');
    await expect(phone.getText('Backed up just now')).toBeVisible();

    await phone.page.evaluate(() => localStorage.setItem('sessionToken', 'expired'));
    await phone.restartApp();
    await phone.press('Settings');
    await expect(phone.getText('Sign-in expired')).toBeVisible();
    await captureState(phone, 'account-expired');
  });

  test(`a failed sign-out on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp({ demoDayCount: 3 });
    await signIn(phone, createEmail());
    await phone.press('Settings');
    await phone.press('Sign out');
    await phone.runControl('setFakeSettings', { databaseMode: 'writes_fail' });
    await phone.press('Keep it on this phone');
    await expect(phone.getText(/^That didn't save/)).toBeInViewport();
    await captureState(phone, 'account-sign-out-failure');
  });

  for (const [resource, rowLabel, confirmLabel] of [
    ['data', 'Delete all data', 'Delete everything'],
    ['account', 'Delete account', 'Delete my account'],
  ] as const) {
    test(`${rowLabel} on a ${device} phone`, async ({ phone }) => {
      await emulateDevice(phone, device);
      await phone.launchApp({ demoDayCount: 3 });
      await signIn(phone, createEmail());
      await phone.press('Settings');
      await phone.press(rowLabel);
      await captureState(phone, `delete-${resource}-confirmation`);
      await setOffline(phone, true);
      await phone.press(confirmLabel);
      await captureState(phone, `delete-${resource}-failure`);

      await setOffline(phone, false);
      const releaseDeletion = await holdRequests(phone, `/${resource}*`);
      await phone.press(confirmLabel);
      await captureState(phone, `delete-${resource}-progress`);
      releaseDeletion();
      await expect(phone.getText(/Three small steps/)).toBeVisible();
      await captureState(phone, `delete-${resource}-done`);
    });
  }
}
