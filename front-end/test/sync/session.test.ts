import { revokeSession } from '@/api/auth';
import { signOut } from '@/lib/account/session';
import { deleteDay } from '@/lib/day/delete-day';
import { updateSettings } from '@/lib/profile/update-settings';
import { buildDay } from '@/test/setup/build-day';
import { editAnswer } from '@/test/setup/edit-answer';

import { buildHistory, DATE, NEXT_DATE } from './support/journal';
import {
  createDevicePair,
  createEmail,
  createSignedInDevice,
  createSyncDevice,
  listDates,
  syncInOrder,
} from './support/sync-device';

it('uploads ten signed-out days on sign-in', async () => {
  const email = createEmail();
  const first = await createSignedInDevice(email, { days: buildHistory(10) });

  const second = await createSignedInDevice(email);

  expect(await second.listDays()).toHaveLength(10);
  expect(await second.listDays()).toEqual(await first.listDays());
});

it("keeps the account's profile when a newly onboarded phone signs in", async () => {
  const email = createEmail();
  const first = await createSignedInDevice(email, { profile: { areas: ['Rest'] } });

  const second = await createSignedInDevice(email, { profile: { areas: ['Money'] } });

  await first.syncJournal();
  expect((await first.readSettings()).profile?.areas).toEqual(['Rest']);
  expect((await second.readSettings()).profile?.areas).toEqual(['Rest']);
});

it('syncs a later change to the profile', async () => {
  const { first, second } = await createDevicePair();
  await updateSettings(second.services, { profile: { morningTime: '06:00' } });

  await syncInOrder(second, first);

  expect((await first.readSettings()).profile?.morningTime).toBe('06:00');
});

it('pushes a signed-out deletion after signing in to the same account', async () => {
  const { email, first, second } = await createDevicePair(buildDay({ date: DATE }));
  await signOut(first.services, 'keep');
  await deleteDay(first.services, DATE);

  await first.signIn(email);
  await syncInOrder(first, second);

  expect(await listDates(second)).toEqual([]);
});

it("adds this phone's days to a different account, without its tombstones", async () => {
  const other = await createDevicePair(buildDay({ date: DATE }));
  const { first } = await createDevicePair(buildDay({ date: DATE }), buildDay({ date: NEXT_DATE }));
  await deleteDay(first.services, DATE);
  await signOut(first.services, 'keep');

  await first.signIn(other.email, 'keep');
  await syncInOrder(first, other.first);

  expect(await listDates(other.first)).toEqual([DATE, NEXT_DATE]);
});

it("shows only the different account's days when this phone's are removed", async () => {
  const other = await createDevicePair(buildDay({ date: DATE }));
  const { first } = await createDevicePair(buildDay({ date: NEXT_DATE }));
  await signOut(first.services, 'keep');

  await first.signIn(other.email, 'remove');
  await first.syncJournal();

  expect(await listDates(first)).toEqual([DATE]);
});

it('merges with its own earlier records after a reinstall that kept the deviceId', async () => {
  const { email, first } = await createDevicePair(buildDay({ date: DATE, moodNote: 'Before.' }));
  const reinstalled = await createSyncDevice();
  const deviceId = await first.services.tokenStore.getItem('deviceId');
  await reinstalled.services.tokenStore.setItem('deviceId', deviceId!);
  await reinstalled.saveDays(buildDay({ date: DATE, moodNote: 'After.' }));

  await reinstalled.signIn(email);
  await reinstalled.syncJournal();

  expect((await reinstalled.findDay(DATE))?.conflictAnswers).toHaveLength(1);
});

it('revokes the token on sign-out', async () => {
  const { first } = await createDevicePair();
  const token = await first.services.tokenStore.getItem('sessionToken');

  await signOut(first.services, 'keep');

  await first.services.tokenStore.setItem('sessionToken', token!);
  await expect(revokeSession(first.services)).rejects.toThrow('unauthorized');
});

it('pushes an edit made during an expired session after the next sign-in', async () => {
  const { email, first, second } = await createDevicePair(buildDay({ date: DATE }));
  await revokeSession(first.services);
  await expect(first.syncJournal()).rejects.toThrow('unauthorized');
  await editAnswer(first.services, { date: DATE, field: 'moodNote', text: 'While expired.' });

  await first.signIn(email);
  await syncInOrder(first, second);

  expect(await second.findDay(DATE)).toMatchObject({ moodNote: 'While expired.' });
});

it('keeps two accounts apart when their days have the same ids', async () => {
  const day = buildDay({ date: DATE });
  const { second } = await createDevicePair({ ...day, moodNote: 'Mine.' });
  await createDevicePair({ ...day, moodNote: 'Theirs.' });

  await second.syncJournal();

  expect(await second.listDays()).toMatchObject([{ moodNote: 'Mine.' }]);
});
