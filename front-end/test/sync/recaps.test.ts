import { deleteDay } from '@/lib/day/delete-day';
import { buildDay } from '@/test/setup/build-day';

import { DATE, saveRecap, writeInPast } from './support/journal';
import {
  createDevicePair,
  createEmail,
  createSignedInDevice,
  createSyncDevice,
  syncInOrder,
} from './support/sync-device';

it('restores a recap that was uploaded together with its days', async () => {
  const email = createEmail();
  const first = await createSyncDevice({ days: [buildDay({ date: DATE })] });
  await saveRecap(first);
  await first.signIn(email);
  await first.syncJournal();

  const second = await createSignedInDevice(email);

  expect(await second.listRecaps()).toMatchObject([{ worked: 'Walking helped.' }]);
});

it('deletes a pending recap when the deletion of one of its days is pulled', async () => {
  const { first, second } = await createDevicePair(buildDay({ date: DATE }));
  await saveRecap(second);
  await deleteDay(first.services, DATE);

  await syncInOrder(first, second);

  expect(await second.listRecaps()).toEqual([]);
});

it('deletes a pulled recap that quotes a day deleted on this phone', async () => {
  const { first, second } = await createDevicePair(buildDay({ date: DATE }));
  await deleteDay(first.services, DATE);
  await saveRecap(second);

  await syncInOrder(second, first);

  expect(await first.listRecaps()).toEqual([]);
});

it('deletes a newer recap that was generated without an earlier offline deletion', async () => {
  const { first, second } = await createDevicePair(buildDay({ date: DATE }));
  await saveRecap(first);
  await writeInPast(first, 60_000, () => deleteDay(first.services, DATE));
  await saveRecap(second);

  await syncInOrder(second, first);

  expect(await first.listRecaps()).toEqual([]);
});

it('deletes a recap generated during a push that the server merges', async () => {
  const { first, second } = await createDevicePair();
  await first.saveDays(buildDay({ date: DATE, moodNote: 'From the first.' }));
  await second.saveDays(buildDay({ date: DATE, moodNote: 'From the second.' }));
  second.network.interceptor = async (route, sendRequest) => {
    if (route === 'POST /sync') {
      second.network.interceptor = null;
      await saveRecap(second);
    }
    return sendRequest();
  };

  await syncInOrder(first, second);

  expect(await second.listRecaps()).toEqual([]);
});

it('settles on one recap when both phones generate it', async () => {
  const { first, second } = await createDevicePair(buildDay({ date: DATE }));
  await writeInPast(first, 60_000, () => saveRecap(first, 'Earlier.'));
  await saveRecap(second, 'Later.');

  await syncInOrder(first, second, first);

  expect(await first.listRecaps()).toMatchObject([{ worked: 'Later.' }]);
  expect([await first.hasPendingRecords(), await second.hasPendingRecords()]).not.toContain(true);
});
