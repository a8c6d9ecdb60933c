import { exportBackup, FIXTURE_TEXT, pickBackup } from '../support/backup-file';
import { captureState, emulateDevice, scrollToEnd } from '../support/capture-state';
import { delayDatabase } from '../support/delay-database';
import type { Phone } from '../support/phone';
import { createEmail, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

async function captureProgress(phone: Phone, name: string) {
  await expect(phone.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/, {
    timeout: 60_000,
  });
  await captureState(phone, name);
}

for (const device of ['regular', 'small'] as const) {
  test(`settings on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp({
      profile: { areas: ['People', 'Money', 'Creativity', 'Rest'] },
      device: { remindersEnabled: true },
    });
    await phone.press('Settings');
    await captureState(phone, 'settings');

    await phone.press(/^Areas/);
    await captureState(phone, 'settings-areas');
    await phone.press('Back');

    await phone.press(/^Reminders/);
    await captureState(phone, 'reminders-on');
    await phone.press('Remind me', 'switch');
    await captureState(phone, 'reminders-off');
    await phone.press('Back');
    await phone.runControl('setFakeSettings', { reminderPermission: 'blocked' });
    await phone.press(/^Reminders/);
    await captureState(phone, 'reminders-blocked');
    await phone.press('Back');

    await scrollToEnd(phone);
    await captureState(phone, 'settings-not-medical-notice');
    for (const name of ['Terms', 'Privacy']) {
      await phone.press(name);
      await captureState(phone, name.toLowerCase());
      await scrollToEnd(phone);
      await captureState(phone, `${name.toLowerCase()}-end`);
      await phone.press('Back');
    }
  });

  test(`export and import on a ${device} phone`, async ({ phone }) => {
    await emulateDevice(phone, device);
    await phone.launchApp();
    await phone.press('Settings');
    await phone.press('Export JSON');
    await captureState(phone, 'export-empty');
    await phone.press('Cancel');

    await pickBackup(phone, FIXTURE_TEXT.replace('"mood": 2', '"mood": 9'));
    await captureState(phone, 'import-rejected');
    await pickBackup(phone, FIXTURE_TEXT, 'Choose another file');
    await captureState(phone, 'import-confirmation');
    await phone.runControl('setFakeSettings', { databaseMode: 'writes_fail' });
    await phone.press('Add 3 days');
    await captureState(phone, 'import-failure');
    await phone.runControl('setFakeSettings', { databaseMode: 'normal' });
    await phone.press('Add 3 days');
    await captureState(phone, 'import-done');
    await expect(phone.getText('3 days added to your journal.')).not.toBeInViewport();
    await pickBackup(phone, FIXTURE_TEXT);
    await captureState(phone, 'import-nothing-new');
    await phone.press('Close');

    await phone.press('Export JSON');
    await captureState(phone, 'export-confirmation');
    await phone.runControl('setFakeSettings', { databaseMode: 'reads_fail' });
    await phone.press('Save or share');
    await captureState(phone, 'export-failure');
    await phone.runControl('setFakeSettings', { databaseMode: 'normal' });
    await phone.press('Cancel');

    await phone.page.evaluate(() => {
      File.prototype.text = () => new Promise(() => undefined);
    });
    await pickBackup(phone, FIXTURE_TEXT);
    await captureState(phone, 'import-reading');
  });
}

test('settings when signed in', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp({
    profile: { modelConsent: true, healthEnabled: true },
    device: { remindersEnabled: true, healthPermissionRequested: true },
  });
  await signIn(phone, createEmail());
  await phone.press('Settings');
  await captureState(phone, 'settings-all-on');
});

test('export and import of ten years', async ({ phone, secondPhone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp({ demoDayCount: 3650 });
  await phone.press('Settings');
  const text = await exportBackup(phone);
  await phone.press('Export JSON');
  await delayDatabase(phone, 100);
  await phone.press('Save or share');
  await captureProgress(phone, 'export-progress');

  await emulateDevice(secondPhone, 'regular');
  await secondPhone.launchApp({ demoDayCount: 7 });
  await secondPhone.press('Settings');
  await pickBackup(secondPhone, text);
  await expect(secondPhone.getText('3,643 new days')).toBeVisible();
  await delayDatabase(secondPhone, 30);
  await secondPhone.press('Add 3,643 days');
  await captureProgress(secondPhone, 'import-progress');
});
