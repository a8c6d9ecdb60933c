import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Phone } from './phone';
import { SERVER_URL } from './servers';

/** Returns an address that has no account and no rate-limit history. */
export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts on the email step, ends on the code step, and returns the mailed code. */
export async function requestCode(phone: Phone, email: string): Promise<string> {
  await phone.typeText('Email', email);
  await phone.press('Send code');
  await expect(phone.getText('Check your email')).toBeVisible();
  const response = await phone.page.request.get(`${SERVER_URL}/dev/mailbox`, { params: { email } });
  return (await response.json()).code;
}

/** Starts on the email step and submits the mailed code. */
export async function submitEmailAndCode(phone: Phone, email: string): Promise<void> {
  await phone.typeText('Six-digit code', await requestCode(phone, email));
}

/** Starts on Today, and ends there once the first sync has finished. */
export async function signIn(phone: Phone, email: string): Promise<void> {
  await phone.press('Settings');
  await phone.press('Sign in');
  await submitEmailAndCode(phone, email);
  await expect(phone.getText('Backed up just now')).toBeVisible({ timeout: 60_000 });
  await phone.press('Back');
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
}
