import { SERVER_URL } from './support/servers';
import { createEmail, requestCode, signIn, submitEmailAndCode } from './support/sign-in';
import { expect, test } from './support/test';

test('a session survives a restart', async ({ phone }) => {
  await phone.launchApp();
  await signIn(phone, createEmail());

  await phone.restartApp();

  await phone.press('Settings');
  await expect(phone.getText('Signed in')).toBeVisible();
});

test('the mailed code works after an incorrect one', async ({ phone }) => {
  await phone.launchApp({ isNewInstall: true });
  await phone.press('Continue with email');
  const code = await requestCode(phone, createEmail());
  await phone.typeText('Six-digit code', code === '000000' ? '111111' : '000000');
  await expect(phone.getText(/doesn't match/)).toBeVisible();

  await phone.typeText('Six-digit code', code);

  await expect(phone.getText('Pick at least one')).toBeVisible();
});

test('a new phone restores the journal and prefills onboarding', async ({ phone, secondPhone }) => {
  const email = createEmail();
  await phone.launchApp({ demoDayCount: 250, profile: { areas: ['Rest'] } });
  await signIn(phone, email);
  await secondPhone.launchApp({ isNewInstall: true });

  await secondPhone.press('Continue with email');
  await submitEmailAndCode(secondPhone, email);

  await expect(secondPhone.page.getByRole('checkbox', { name: 'Rest' })).toBeChecked();
  expect(await secondPhone.runControl('listStoredDays')).toEqual(
    await phone.runControl('listStoredDays'),
  );
});

test('a revoked session signs the phone out and keeps its days', async ({ phone, request }) => {
  await phone.launchApp({ demoDayCount: 3 });
  await signIn(phone, createEmail());
  const token = await phone.page.evaluate(() => localStorage.getItem('sessionToken'));
  const headers = { Authorization: `Bearer ${token}` };
  await request.post(`${SERVER_URL}/auth/sign-out`, { headers });

  await phone.restartApp();

  await phone.press('Settings');
  await expect(phone.getText('Sign-in expired')).toBeVisible();
  expect(await phone.runControl('listStoredDays')).toHaveLength(3);
});

test('the developer menu signs in with one tap', async ({ phone }) => {
  await phone.launchApp();
  await phone.press('Developer menu');
  await phone.typeText('Test address', createEmail());

  await phone.press('Test login');

  await expect(phone.getButton('Test login')).toBeHidden();
  await phone.press('Settings');
  await expect(phone.getText('Backed up just now')).toBeVisible();
});
