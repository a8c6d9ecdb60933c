import { deleteDay } from '@/lib/day/delete-day';
import { closeDay } from '@/lib/day/evening';
import { generateRecap } from '@/lib/recap/generate-recap';
import { buildClosedDay, buildDay } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';
import { editAnswer } from '@/test/setup/edit-answer';
import {
  buildClosedDays,
  createModelDevice,
  findStoredRecap,
  listRecapRequests,
  MODEL_TEXT,
} from '@/test/setup/recap-fixtures';

const WEEK = { kind: 'week', periodStart: '2027-01-11' } as const;
const DAYS = buildClosedDays('2027-01-11', '2027-01-13', '2027-01-17');

const findWeekRecap = (device) => findStoredRecap(device, 'week', '2027-01-11');

it('counts a lapsed day as a check-in', async () => {
  const lapsedDay = buildDay({ date: '2027-01-12', mood: 5, outcomes: ['done', 'open', 'open'] });
  const device = await createTestDevice({ days: [...DAYS, lapsedDay] });

  await generateRecap(device.services, WEEK);

  expect(await findWeekRecap(device)).toMatchObject({
    periodEnd: '2027-01-17',
    daysCheckedIn: 4,
    tasksDone: 7,
    moodAvg: 3.5,
  });
});

it('covers both years of a week across New Year', async () => {
  const days = buildClosedDays('2026-12-27', '2026-12-31', '2027-01-03', '2027-01-04');
  const device = await createTestDevice({ days });

  await generateRecap(device.services, { kind: 'week', periodStart: '2026-12-28' });

  expect(await findStoredRecap(device, 'week', '2026-12-28')).toMatchObject({
    periodEnd: '2027-01-03',
    daysCheckedIn: 2,
  });
});

it('makes no request without consent', async () => {
  const device = await createModelDevice({ days: DAYS, profile: { modelConsent: false } });

  expect(await generateRecap(device.services, WEEK)).toBe('ready');
  expect(listRecapRequests(device)).toEqual([]);
});

it("saves the model's text with an account and consent", async () => {
  const device = await createModelDevice({ days: DAYS });

  await generateRecap(device.services, WEEK);

  expect(await findWeekRecap(device)).toMatchObject(MODEL_TEXT);
});

it('makes no second request for a period that has a recap', async () => {
  const device = await createModelDevice({ days: DAYS });

  await generateRecap(device.services, WEEK);
  await generateRecap(device.services, WEEK);

  expect(listRecapRequests(device)).toHaveLength(1);
});

it('sends no text of a flagged day', async () => {
  const flaggedDay = buildClosedDay({ date: '2027-01-10', safetyFlag: true });
  const device = await createModelDevice({ days: [...buildClosedDays('2027-01-04'), flaggedDay] });

  await generateRecap(device.services, { kind: 'week', periodStart: '2027-01-04' });

  expect(listRecapRequests(device)[0].body.days[1]).toEqual({
    date: '2027-01-10',
    mood: 3,
    areasToday: flaggedDay.areasToday,
    moodNote: '',
    planInput: '',
    eveningHappened: '',
    eveningCarry: '',
    tasks: [],
  });
});

it.each([
  ['a server error', { status: 500 }],
  ['blank text', { data: { worked: ' ', suggestion: '' } }],
])('saves nothing after %s', async (_name, response) => {
  const device = await createModelDevice({ days: DAYS });
  device.server.setHandler('POST /recap', () => response);

  expect(await generateRecap(device.services, WEEK)).toBe('failed');
  expect(await findWeekRecap(device)).toBeNull();
});

it.each([
  ['deleted', (services) => deleteDay(services, '2027-01-13')],
  [
    'edited',
    (services) => editAnswer(services, { date: '2027-01-13', field: 'moodNote', text: '' }),
  ],
])('discards the response when a day is %s during the request', async (_name, changeDay) => {
  const device = await createModelDevice({ days: DAYS });
  device.server.setHandler('POST /recap', async () => {
    await changeDay(device.services);
    return { data: MODEL_TEXT };
  });

  expect(await generateRecap(device.services, WEEK)).toBe('outdated');
  expect(await findWeekRecap(device)).toBeNull();
});

it('keeps a recap that was saved during the request', async () => {
  const device = await createModelDevice({ days: DAYS });
  device.server.setHandler('POST /recap', async () => {
    await generateRecap(device.services, { ...WEEK, skipsModel: true });
    return { data: MODEL_TEXT };
  });

  await generateRecap(device.services, WEEK);

  expect((await findWeekRecap(device))?.worked).not.toBe(MODEL_TEXT.worked);
});

it.each([
  ['week', '2026-12-07'],
  ['month', '2026-12-01'],
] as const)("removes a deleted day's words from its %s recap", async (kind, periodStart) => {
  const deletedDay = buildClosedDay({ date: '2026-12-13', eveningCarry: 'Ring the vet.' });
  const otherDays = buildClosedDays('2026-12-07', '2026-12-08', '2026-12-09', '2026-12-10');
  const device = await createModelDevice({ days: [...otherDays, deletedDay] });
  device.server.setHandler('POST /recap', ({ body }) => ({
    data: { ...MODEL_TEXT, worked: body.days.at(-1).eveningCarry },
  }));
  const generateWorkedText = async () => {
    await generateRecap(device.services, { kind, periodStart });
    return (await findStoredRecap(device, kind, periodStart))?.worked;
  };
  expect(await generateWorkedText()).toBe('Ring the vet.');

  await deleteDay(device.services, '2026-12-13');

  expect(await generateWorkedText()).toBe('Go outside first.');
});

it('includes the evening of a Sunday that is closed at 00:30 on Monday', async () => {
  const days = [...buildClosedDays('2027-01-11'), buildDay({ date: '2027-01-17' })];
  const device = await createModelDevice({ days, now: '2027-01-18T00:30:00Z' });
  await generateRecap(device.services, WEEK);

  await closeDay(device.services, {
    date: '2027-01-17',
    eveningHappened: 'A late supper.',
    eveningCarry: '',
  });
  await generateRecap(device.services, WEEK);

  expect(listRecapRequests(device)[1].body.days[1].eveningHappened).toBe('A late supper.');
});
