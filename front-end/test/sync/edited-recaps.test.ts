import { buildDay } from '@/test/setup/build-day';

import { DATE, editMoodNote, saveRecap, writeInPast } from './support/journal';
import {
  createDevicePair,
  createSignedInDevice,
  syncInOrder,
  syncUntilPushFails,
} from './support/sync-device';

const ORIGINAL_DAY = buildDay({ date: DATE, moodNote: 'Removed words.' });

/** `editor` has removed words from a day, and `generator` has since quoted them in a recap. */
async function createUnsyncedEditAndRecap() {
  const { email, first: editor, second: generator } = await createDevicePair(ORIGINAL_DAY);
  await writeInPast(editor, 60_000, () => editMoodNote(editor, 'Edited.'));
  await saveRecap(generator, 'Removed words.');
  return { email, editor, generator };
}

it('deletes the recap on both phones when the recap is pushed first', async () => {
  const { editor, generator } = await createUnsyncedEditAndRecap();

  await syncInOrder(generator, editor, generator);

  expect([await editor.listRecaps(), await generator.listRecaps()]).toEqual([[], []]);
});

it('deletes the recap on both phones when the edit is pushed first', async () => {
  const { editor, generator } = await createUnsyncedEditAndRecap();

  await syncInOrder(editor, generator, editor);

  expect([await editor.listRecaps(), await generator.listRecaps()]).toEqual([[], []]);
});

it('deletes the pulled recap although the edit cannot be pushed', async () => {
  const { editor, generator } = await createUnsyncedEditAndRecap();
  await generator.syncJournal();

  await syncUntilPushFails(editor, 0);

  expect(await editor.listRecaps()).toEqual([]);
});

it('does not restore the recap when the edit was pushed without its tombstone', async () => {
  const { email, editor, generator } = await createUnsyncedEditAndRecap();
  await generator.syncJournal();
  await syncUntilPushFails(editor, 1);

  const newDevice = await createSignedInDevice(email);

  expect(await newDevice.listRecaps()).toEqual([]);
});

it('deletes the recap when a third phone pushes an older tombstone after the edit', async () => {
  const { email, first: editor, second: generator } = await createDevicePair(ORIGINAL_DAY);
  await saveRecap(generator);
  await syncInOrder(generator, editor);
  const third = await createSignedInDevice(email);
  await writeInPast(third, 120_000, () => editMoodNote(third, 'Removed words. And more.'));
  await syncUntilPushFails(third, 1);
  await writeInPast(editor, 60_000, () => editMoodNote(editor, 'Edited.'));
  await generator.syncJournal();
  await saveRecap(generator, 'Removed words.');
  await generator.syncJournal();
  await syncUntilPushFails(editor, 1);

  await syncInOrder(third, editor);

  expect(await editor.listRecaps()).toEqual([]);
});
