import { createEmail, signIn } from './support/sign-in';
import { expect, test } from './support/test';

test('signing in backs up the local history', async ({ phone }) => {
  await phone.launchApp({ demoDayCount: 10 });

  await signIn(phone, createEmail());

  const rows = await phone.runControl('selectRows', 'SELECT DISTINCT sync_state FROM days');
  expect(rows).toEqual([{ sync_state: 'synced' }]);
});
