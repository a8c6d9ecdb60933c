import { setAnswer } from '@/lib/day/answers';
import { updateDay } from '@/lib/day/update-day';
import { buildClosedDay } from '@/test/setup/build-day';
import { MODEL_USER } from '@/test/setup/build-model-plan';
import { createTestDevice } from '@/test/setup/create-test-device';

import { reflectOnDay } from '../reflect-on-day';

const DAY = buildClosedDay();
const MODEL_OUTPUT = { reflection: 'From the model.', safetyFlag: false };

async function reflectWith(handleRequest, day = DAY) {
  const device = await createTestDevice({ ...MODEL_USER, days: [day] });
  device.server.setHandler('POST /reflect', () => handleRequest(device));
  await reflectOnDay(device.services, day);
  return device.findDay(day.date);
}

it('saves the reflection of the model', async () => {
  expect((await reflectWith(() => ({ data: MODEL_OUTPUT }))).reflection).toBe('From the model.');
});

it('keeps the library reflection when the model fails', async () => {
  expect(await reflectWith(() => ({ status: 503 }))).toEqual(DAY);
});

it('does not send a flagged day to the model', async () => {
  const handleRequest = jest.fn();

  await reflectWith(handleRequest, buildClosedDay({ safetyFlag: true }));

  expect(handleRequest).not.toHaveBeenCalled();
});

it('flags the day and drops the text when the model flags it', async () => {
  const savedDay = await reflectWith(() => ({ data: { ...MODEL_OUTPUT, safetyFlag: true } }));

  expect(savedDay.safetyFlag).toBe(true);
  expect([MODEL_OUTPUT.reflection, DAY.reflection]).not.toContain(savedDay.reflection);
});

it('drops a reflection on an answer that was edited meanwhile', async () => {
  const savedDay = await reflectWith(async ({ services }) => {
    await updateDay(services, DAY.date, (day) => setAnswer(day, 'eveningHappened', ''));
    return { data: MODEL_OUTPUT };
  });

  expect(savedDay.reflection).toBe(DAY.reflection);
});
