import { MODEL_DEADLINE_MS } from '@/lib/model/call-model';
import { buildClosedDay, buildDay } from '@/test/setup/build-day';
import { buildModelPlan, buildModelTask, MODEL_USER } from '@/test/setup/build-model-plan';
import { createTestDevice } from '@/test/setup/create-test-device';

import { planMorning } from '../plan-morning';

const SUBMISSION = {
  mood: 3,
  moodNote: 'Tired.',
  planInput: 'A review.',
  areasToday: ['Work'],
  safetyFlag: false,
};
const MODEL_LINE = buildModelPlan().dayLine;

async function createDevice(responses, options = {}) {
  const device = await createTestDevice({ ...MODEL_USER, ...options });
  device.server.setHandler('POST /plan', () => responses.shift());
  return device;
}

function replaceFirstTask(overrides) {
  return { tasks: [buildModelTask(1, overrides), buildModelTask(2), buildModelTask(3)] };
}

afterEach(() => jest.useRealTimers());

it('saves a valid model plan with its alternates', async () => {
  const { services } = await createDevice([{ data: buildModelPlan() }]);

  const { day } = await planMorning(services, SUBMISSION);

  expect(day).toMatchObject({ state: 'morning_done', dayLine: MODEL_LINE });
  expect(day.tasks.map((task) => task.swapOptions.length)).toEqual([0, 2, 2]);
});

it('accepts a plan without the two optional fields', async () => {
  const plan = buildModelPlan({
    ...replaceFirstTask({ durationMinutes: undefined }),
    safetyFlag: undefined,
  });
  const { services } = await createDevice([{ data: plan }]);

  expect((await planMorning(services, SUBMISSION)).day.dayLine).toBe(MODEL_LINE);
});

it('sends only the answers and the unflagged carry lines of the last three closed days', async () => {
  const days = [15, 16, 17, 18].map((dayOfMonth) =>
    buildClosedDay({
      date: `2027-01-${dayOfMonth}`,
      eveningCarry: `Carry ${dayOfMonth}`,
      safetyFlag: dayOfMonth === 17,
    }),
  );
  const { services, server } = await createDevice([{ data: buildModelPlan() }], { days });

  await planMorning(services, SUBMISSION);

  const { safetyFlag: _safetyFlag, ...answers } = SUBMISSION;
  expect(server.requests[0].body).toEqual({ ...answers, carryLines: ['Carry 18', 'Carry 16'] });
});

it.each([
  ['two tasks', { data: buildModelPlan({ tasks: [buildModelTask(1), buildModelTask(2)] }) }],
  ['a long day line', { data: buildModelPlan({ dayLine: 'x'.repeat(141) }) }],
  ['an area outside areasToday', { data: buildModelPlan(replaceFirstTask({ area: 'Money' })) }],
  ['a repeated task', { data: buildModelPlan(replaceFirstTask({ text: 'model task 7' })) }],
  ['a 16-minute task', { data: buildModelPlan(replaceFirstTask({ durationMinutes: 16 })) }],
  ['an HTML body', { data: '<html>' }],
  ['invalid_model_output', { status: 502, data: { code: 'invalid_model_output' } }],
])('retries once and then uses the library after %s', async (_case, response) => {
  const { services, server } = await createDevice([response, response, { data: buildModelPlan() }]);

  const { day } = await planMorning(services, SUBMISSION);

  expect(server.requests).toHaveLength(2);
  expect(day.tasks[0].text).not.toMatch(/model task/i);
});

it.each([401, 429, 500, 503])('uses the library with no retry after status %i', async (status) => {
  const { services, server } = await createDevice([{ status }, { data: buildModelPlan() }]);

  const { day } = await planMorning(services, SUBMISSION);

  expect(server.requests).toHaveLength(1);
  expect(day.dayLine).not.toBe(MODEL_LINE);
});

it('applies one deadline to the request and its retry', async () => {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  const slowInvalidResponse = new Promise((resolve) =>
    setTimeout(() => resolve({ data: {} }), 15_000),
  );
  const { services, findDay } = await createDevice([
    slowInvalidResponse,
    new Promise(() => undefined),
  ]);

  void planMorning(services, SUBMISSION);
  await jest.advanceTimersByTimeAsync(MODEL_DEADLINE_MS);

  expect((await findDay('2027-01-19')).tasks).toHaveLength(3);
});

it.each([
  ['signed out', { isSignedIn: false }, {}],
  ['without consent', { profile: { modelConsent: false } }, {}],
  ['offline', { fakes: { isOffline: true } }, {}],
  ['with a flagged answer', {}, { planInput: 'I want to kill myself' }],
])('makes no request %s', async (_case, options, answers) => {
  const { services, server } = await createDevice([{ data: buildModelPlan() }], options);

  await planMorning(services, { ...SUBMISSION, ...answers });

  expect(server.requests).toEqual([]);
});

it('replaces a plan that the model flagged, even an invalid one', async () => {
  const { services } = await createDevice([
    { data: buildModelPlan({ safetyFlag: true, tasks: [] }) },
  ]);

  const { day, isFlaggedByModel } = await planMorning(services, SUBMISSION);

  expect([isFlaggedByModel, day.safetyFlag]).toEqual([true, true]);
  expect(day.dayLine).not.toBe(MODEL_LINE);
});

it('never replaces a saved plan', async () => {
  const savedDay = buildDay();
  const { services } = await createDevice([{ data: buildModelPlan() }], { days: [savedDay] });

  expect((await planMorning(services, SUBMISSION)).day.tasks).toEqual(savedDay.tasks);
});

it('rejects a morning after midnight', async () => {
  const { services } = await createTestDevice({ now: '2027-01-20T00:00:00Z' });

  await expect(planMorning(services, SUBMISSION)).rejects.toThrow('hour must be 4..23, got 0');
});
