import { buildClosedDay, buildDay, getOutcomes } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';

import { setTaskOutcome, swapTask } from '../tasks';

const date = '2027-01-19';

it('keeps the first swap when a slot is swapped twice', async () => {
  const day = buildDay();
  const [firstOption, secondOption] = day.tasks[1].swapOptions;
  const { services } = await createTestDevice({ days: [day] });
  await swapTask(services, { date, slot: 2, optionId: firstOption.id });

  const savedDay = await swapTask(services, { date, slot: 2, optionId: secondOption.id });

  expect(savedDay.tasks[1]).toMatchObject({ text: firstOption.text, swapped: true });
});

it('does not swap a done task', async () => {
  const day = buildDay({ outcomes: ['open', 'done', 'open'] });
  const { services } = await createTestDevice({ days: [day] });

  const savedDay = await swapTask(services, {
    date,
    slot: 2,
    optionId: day.tasks[1].swapOptions[0].id,
  });

  expect(savedDay).toEqual(day);
});

it('keeps each of three concurrent outcomes', async () => {
  const { services, findDay } = await createTestDevice({ days: [buildDay()] });

  await Promise.all(
    [1, 2, 3].map((slot) => setTaskOutcome(services, { date, slot, outcome: 'done' })),
  );

  expect(getOutcomes(await findDay(date))).toEqual(['done', 'done', 'done']);
});

it('never reopens a task of a closed day', async () => {
  const { services } = await createTestDevice({ days: [buildClosedDay()] });

  const savedDay = await setTaskOutcome(services, { date, slot: 1, outcome: 'open' });

  expect(savedDay.tasks[0].outcome).toBe('not_happened');
});
