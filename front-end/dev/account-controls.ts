import { startSession, type Session } from '@/lib/account/session';

import { devControls } from './dev-controls';
import { devServices } from './dev-services';

export const TEST_EMAIL = 'test@example.com';

export const STUB_MODES = ['normal', 'safety_flag', 'malformed', 'error', 'delay'] as const;
export type StubMode = (typeof STUB_MODES)[number];

const { httpClient } = devServices;

export async function signInWithoutCode(email: string): Promise<void> {
  const { data: session } = await httpClient.post<Session>('/dev/login', { email });
  await startSession(devServices, { session, journalChoice: 'keep' });
  devControls.relaunchApp();
}

export async function getLatestCode(email: string): Promise<string> {
  const { data } = await httpClient.get<{ code: string }>('/dev/mailbox', { params: { email } });
  return data.code;
}

export async function getStubMode(): Promise<StubMode> {
  const { data } = await httpClient.get<{ mode: StubMode }>('/dev/model');
  return data.mode;
}

export async function setStubMode(mode: StubMode): Promise<void> {
  await httpClient.put('/dev/model', { mode });
}
