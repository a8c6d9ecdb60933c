import { mergeAnswers } from '@/lib/day/answers';
import { deleteDay } from '@/lib/day/delete-day';
import { updateDay } from '@/lib/day/update-day';
import { buildDay } from '@/test/setup/build-day';

import { DATE, DAY_MS, editMoodNote, writeInPast } from './support/journal';
import { createDevicePair, syncInOrder } from './support/sync-device';

it('keeps both answers when both phones check in offline on one date', async () => {
  const { first, second } = await createDevicePair();
  await writeInPast(first, 60_000, () =>
    first.saveDays(buildDay({ date: DATE, moodNote: 'Earlier.' })),
  );
  await second.saveDays(buildDay({ date: DATE, moodNote: 'Later.' }));

  await syncInOrder(first, second, first);

  expect(await first.findDay(DATE)).toMatchObject({
    moodNote: 'Later.',
    conflictAnswers: [{ field: 'moodNote', text: 'Earlier.' }],
  });
  expect(await second.listDays()).toEqual(await first.listDays());
});

it('does not restore a deleted day from a phone that reconnects 90 days later', async () => {
  const { first, second } = await createDevicePair(buildDay({ date: DATE }));
  await writeInPast(second, 91 * DAY_MS, () => editMoodNote(second, 'Edited offline.'));
  await writeInPast(first, 90 * DAY_MS, () => deleteDay(first.services, DATE));

  await syncInOrder(first, second, first);

  expect([await first.findDay(DATE), await second.findDay(DATE)]).toEqual([null, null]);
});

it('lets a later edit win against a phone whose clock is a year ahead', async () => {
  const { first, second } = await createDevicePair(buildDay({ date: DATE }));
  first.settings.setState({ clockOffsetMs: 365 * DAY_MS });
  await writeInPast(first, 60_000, () => editMoodNote(first, 'Earlier.'));
  await editMoodNote(second, 'Later.');

  await syncInOrder(second, first);

  expect(await first.findDay(DATE)).toMatchObject({ moodNote: 'Later.' });
});

it('pushes an edit that was made while a push was in flight', async () => {
  const { first, second } = await createDevicePair();
  await first.saveDays(buildDay({ date: DATE }));
  first.network.interceptor = async (route, sendRequest) => {
    if (route === 'POST /sync') await editMoodNote(first, 'Typed meanwhile.');
    return sendRequest();
  };

  await syncInOrder(first, first, second);

  expect(await second.findDay(DATE)).toMatchObject({
    moodNote: 'Typed meanwhile.',
    conflictAnswers: [],
  });
});

it('pulls again when another phone pushes between its pull and its push', async () => {
  const { first, second } = await createDevicePair(buildDay({ date: DATE }));
  await editMoodNote(first, 'From the first.');
  await editMoodNote(second, 'From the second.');
  first.network.interceptor = async (route, sendRequest) => {
    if (route === 'POST /sync') await second.syncJournal();
    return sendRequest();
  };

  await first.syncJournal();

  expect((await first.findDay(DATE))?.conflictAnswers).toHaveLength(1);
});

it('reports a change when the server merges a pushed day', async () => {
  const { first, second } = await createDevicePair(buildDay({ date: DATE }));
  await editMoodNote(first, 'From the first.');
  await editMoodNote(second, 'From the second.');
  await first.syncJournal();
  const onChange = jest.fn();

  await second.syncJournal(onChange);

  expect(onChange).toHaveBeenCalledTimes(1);
});

it('reports no change when the server stores a pushed day as it is', async () => {
  const { first } = await createDevicePair(buildDay({ date: DATE }));
  await editMoodNote(first, 'From the first.');
  const onChange = jest.fn();

  await first.syncJournal(onChange);

  expect(onChange).not.toHaveBeenCalled();
});

it('pushes a day whose conflict answers exceed the limit after a local merge', async () => {
  const conflictAnswers = Array.from({ length: 200 }, (_, index) => ({
    field: 'moodNote' as const,
    text: `Answer ${index}.`,
  }));
  const { first, second } = await createDevicePair(
    buildDay({ date: DATE, moodNote: 'Current.', conflictAnswers }),
  );
  await updateDay(first.services, DATE, (day) => mergeAnswers(day, { moodNote: 'Latest.' }));

  await syncInOrder(first, second);

  expect((await second.findDay(DATE))?.conflictAnswers).toEqual([
    ...conflictAnswers.slice(1),
    { field: 'moodNote', text: 'Latest.' },
  ]);
});
