import type { LaunchOptions, Phone } from './phone';
import { SERVER_URL } from './servers';
import { createEmail, signIn } from './sign-in';

type StubMode = 'normal' | 'malformed' | 'delay' | 'error' | 'safety_flag';

/** Launches the app, signs in to a new account, and sets the model stub for that account. */
export async function launchWithModel(phone: Phone, mode: StubMode, options: LaunchOptions = {}) {
  await phone.launchApp({ profile: { modelConsent: true }, ...options });
  await signIn(phone, createEmail());
  const rows = await phone.runControl(
    'selectRows',
    'SELECT account_id AS accountId FROM sync_metadata',
  );
  const { accountId } = rows[0] as { accountId: string };
  await phone.page.request.put(`${SERVER_URL}/dev/model`, { data: { mode, accountId } });

  return {
    async countModelRequests(): Promise<number> {
      const response = await phone.page.request.get(`${SERVER_URL}/dev/model`, {
        params: { accountId },
      });
      return (await response.json()).requestCount;
    },
  };
}
