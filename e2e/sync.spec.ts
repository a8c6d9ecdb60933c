import type { Phone } from './support/phone';
import { createEmail, signIn } from './support/sign-in';
import { expect, test } from './support/test';

async function addRestArea(phone: Phone) {
  await phone.press(/Areas/);
  await phone.press('Rest', 'checkbox');
  await phone.press(/^Save/);
}

async function expectEmptyJournal(phone: Phone) {
  await expect(phone.getText(/Three small steps/)).toBeVisible();
  expect(await phone.runControl('listStoredDays')).toEqual([]);
}

test.beforeEach(async ({ phone, secondPhone }) => {
  const email = createEmail();
  await phone.launchApp({ demoDayCount: 3, profile: { areas: ['Body'] } });
  await secondPhone.launchApp();
  for (const device of [phone, secondPhone]) {
    await signIn(device, email);
    await device.press('Settings');
  }
});

test('a change appears on the other phone without any action', async ({ phone, secondPhone }) => {
  await addRestArea(phone);

  await expect(secondPhone.getText('Body, Rest')).toBeVisible();
});

test('an offline change reaches the other phone on reconnect', async ({ phone, secondPhone }) => {
  await phone.runControl('setFakeSettings', { isOffline: true });
  await addRestArea(phone);
  await expect(phone.getText('Waiting to back up')).toBeVisible();

  await phone.runControl('setFakeSettings', { isOffline: false });

  await expect(secondPhone.getText('Body, Rest')).toBeVisible();
});

test('Delete all data empties both phones', async ({ phone, secondPhone }) => {
  await phone.press('Delete all data');

  await phone.press('Delete everything');

  await expectEmptyJournal(phone);
  await expectEmptyJournal(secondPhone);
});

test('Delete account empties both phones', async ({ phone, secondPhone }) => {
  await phone.press('Delete account');

  await phone.press('Delete my account');

  await expectEmptyJournal(phone);
  await expectEmptyJournal(secondPhone);
});
