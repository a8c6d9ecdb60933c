import { deleteAccount, deleteAllData } from '@/lib/account/deletion';
import { buildDay } from '@/test/setup/build-day';

import { DATE, DAY_MS, NEXT_DATE, saveRecap, writeInPast } from './support/journal';
import {
  createDevicePair,
  createNetworkError,
  createSignedInDevice,
  listDates,
} from './support/sync-device';

describe('Delete all data', () => {
  it('leaves nothing for a new phone to restore', async () => {
    const { email, first } = await createDevicePair(buildDay({ date: DATE }));

    await deleteAllData(first.services);

    const newDevice = await createSignedInDevice(email, { isNewInstall: true });
    expect(await listDates(newDevice)).toEqual([]);
    expect((await newDevice.readSettings()).profile).toBeNull();
  });

  it('returns this phone to onboarding, still signed in', async () => {
    const { first } = await createDevicePair(buildDay({ date: DATE }));

    await deleteAllData(first.services);

    expect(await first.readSettings()).toMatchObject({
      profile: null,
      device: { isOnboarded: false },
      session: { sessionState: 'signed_in' },
    });
  });

  it('returns another phone to onboarding', async () => {
    const { first, second } = await createDevicePair(buildDay({ date: DATE }));
    await deleteAllData(first.services);

    await second.syncJournal();

    expect(await second.readSettings()).toMatchObject({
      profile: null,
      device: { isOnboarded: false },
    });
  });

  it('keeps only the later days of a phone that reconnects 90 days afterwards', async () => {
    const { first, second } = await createDevicePair(buildDay({ date: '2020-01-01' }));
    await writeInPast(second, DAY_MS, () => second.saveDays(buildDay({ date: DATE })));
    await deleteAllData(first.services);
    second.settings.setState({ clockOffsetMs: 90 * DAY_MS });
    await second.saveDays(buildDay({ date: NEXT_DATE }));

    await second.syncJournal();
    await first.syncJournal();

    expect(await listDates(second)).toEqual([NEXT_DATE]);
    expect(await listDates(first)).toEqual([NEXT_DATE]);
  });

  it('removes a recap that an offline phone generates afterwards from the deleted days', async () => {
    const { first, second } = await createDevicePair(buildDay({ date: DATE }));
    await deleteAllData(first.services);
    second.settings.setState({ clockOffsetMs: DAY_MS });
    await saveRecap(second);

    await second.syncJournal();

    expect(await second.listRecaps()).toEqual([]);
  });

  it('removes an earlier pending day from a phone whose clock is a year ahead', async () => {
    const { first, second } = await createDevicePair();
    second.settings.setState({ clockOffsetMs: 365 * DAY_MS });
    await second.syncJournal();
    await writeInPast(second, 60_000, () => second.saveDays(buildDay({ date: DATE })));
    await deleteAllData(first.services);

    await second.syncJournal();

    expect(await listDates(second)).toEqual([]);
  });

  it('does not remove the history of a phone that signs in afterwards', async () => {
    const { email, first } = await createDevicePair();
    await deleteAllData(first.services);

    await createSignedInDevice(email, { days: [buildDay({ date: '2020-01-01' })] });

    await first.syncJournal();
    expect(await listDates(first)).toEqual(['2020-01-01']);
  });

  it('completes on the next sync when its response is lost', async () => {
    const { first } = await createDevicePair(buildDay({ date: DATE }));
    first.network.interceptor = async (route, sendRequest) => {
      const response = await sendRequest();
      if (route === 'DELETE /data') throw createNetworkError();
      return response;
    };
    await expect(deleteAllData(first.services)).rejects.toThrow('unreachable');

    await first.syncJournal();

    expect(await listDates(first)).toEqual([]);
  });
});

describe('Delete account', () => {
  it('removes the journal from another phone', async () => {
    const { first, second } = await createDevicePair(buildDay({ date: DATE }));
    await deleteAccount(first.services);

    await expect(second.syncJournal()).rejects.toThrow('account_deleted');

    expect(await listDates(second)).toEqual([]);
    expect((await second.readSettings()).session.sessionState).toBe('signed_out');
  });

  it('succeeds when another phone has already deleted the account', async () => {
    const { first, second } = await createDevicePair(buildDay({ date: DATE }));
    await deleteAccount(first.services);

    await deleteAccount(second.services);

    expect(await listDates(second)).toEqual([]);
  });
});
