import { findEveningDraft, saveEveningDraft } from '@/db/draft-repository';
import { buildClosedDay, buildDay, getOutcomes } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';

import { closeDay, saveExpiredDrafts } from '../evening';

const date = '2027-01-19';
const ANSWERS = { date, eveningHappened: 'A long walk.', eveningCarry: 'Start early.' };
const AFTER_CUTOFF = '2027-01-20T04:00:00Z';

async function createDeviceWithDraft(now, draft = {}) {
  const device = await createTestDevice({ now, days: [buildDay()] });
  await device.services.database.transact((connection) =>
    saveEveningDraft(connection, { ...ANSWERS, step: 'eveningCarry', ...draft }),
  );
  return device;
}

describe('closeDay', () => {
  it('marks the tasks that are still open as not_happened', async () => {
    const { services } = await createTestDevice({
      days: [buildDay({ outcomes: ['done', 'open', 'open'] })],
    });

    const closedDay = await closeDay(services, ANSWERS);

    expect(getOutcomes(closedDay)).toEqual(['done', 'not_happened', 'not_happened']);
  });

  it('closes the day at 03:59 on the next date', async () => {
    const { services } = await createTestDevice({
      now: '2027-01-20T03:59:00Z',
      days: [buildDay()],
    });

    expect((await closeDay(services, ANSWERS)).state).toBe('closed');
  });

  it('keeps the answers without closing the day at 04:00', async () => {
    const { services } = await createTestDevice({ now: AFTER_CUTOFF, days: [buildDay()] });

    expect(await closeDay(services, ANSWERS)).toMatchObject({ ...ANSWERS, state: 'morning_done' });
  });

  it('changes nothing when it runs a second time', async () => {
    const { services } = await createTestDevice({ days: [buildDay()] });

    const [firstResult, secondResult] = await Promise.all([
      closeDay(services, ANSWERS),
      closeDay(services, ANSWERS),
    ]);

    expect(secondResult).toEqual(firstResult);
  });

  it('keeps both texts when another device closed the day', async () => {
    const { services } = await createTestDevice({ days: [buildClosedDay({ eveningCarry: '' })] });

    expect(await closeDay(services, ANSWERS)).toMatchObject({
      eveningHappened: 'Got the notes done.',
      eveningCarry: 'Start early.',
      conflictAnswers: [{ field: 'eveningHappened', text: 'A long walk.' }],
    });
  });
});

describe('saveExpiredDrafts', () => {
  it('saves the draft as the answers of the lapsed day', async () => {
    const device = await createDeviceWithDraft(AFTER_CUTOFF);

    await saveExpiredDrafts(device.services);

    expect(await device.findDay(date)).toMatchObject({ ...ANSWERS, state: 'morning_done' });
  });

  it('leaves a draft alone before 04:00', async () => {
    const { services } = await createDeviceWithDraft('2027-01-20T03:59:00Z');

    await saveExpiredDrafts(services);

    expect(
      await services.database.read((connection) => findEveningDraft(connection, date)),
    ).not.toBeNull();
  });

  it('runs the safety check on the unsent answer', async () => {
    const device = await createDeviceWithDraft(AFTER_CUTOFF, { eveningCarry: 'I want to die' });

    expect(await saveExpiredDrafts(device.services)).toEqual({ requiresSupport: true });
    expect((await device.findDay(date)).safetyFlag).toBe(true);
  });
});
