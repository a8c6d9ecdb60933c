import { buildDay } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';

import { dismissConflictAnswer, applyConflictAnswer } from '../conflict-answers';

const DATE = '2027-01-19';
const CONFLICT_ANSWER = { field: 'moodNote', text: 'Tired but fine.' } as const;
const EDIT = { date: DATE, ...CONFLICT_ANSWER };

async function createServices(overrides = {}) {
  const days = [buildDay({ conflictAnswers: [CONFLICT_ANSWER], ...overrides })];
  return (await createTestDevice({ days })).services;
}

describe('applyConflictAnswer', () => {
  it('exchanges the conflict answer and the current answer', async () => {
    const day = await applyConflictAnswer(await createServices({ moodNote: 'Slept badly.' }), EDIT);

    expect(day).toMatchObject({
      moodNote: 'Tired but fine.',
      conflictAnswers: [{ field: 'moodNote', text: 'Slept badly.' }],
    });
  });

  it.each(['', 'Tired'])(
    'drops the replaced answer %p, a prefix of the new one',
    async (moodNote) => {
      const day = await applyConflictAnswer(await createServices({ moodNote }), EDIT);

      expect(day.conflictAnswers).toEqual([]);
    },
  );

  it('keeps a replaced answer that extends the new one', async () => {
    const moodNote = 'Tired but fine. Then the sun came out.';

    const day = await applyConflictAnswer(await createServices({ moodNote }), EDIT);

    expect(day.conflictAnswers).toEqual([{ field: 'moodNote', text: moodNote }]);
  });

  it('changes nothing when it is repeated', async () => {
    const services = await createServices();
    const expectedDay = await applyConflictAnswer(services, EDIT);

    expect(await applyConflictAnswer(services, EDIT)).toEqual(expectedDay);
  });

  it('runs the safety check on the new answer', async () => {
    const day = await applyConflictAnswer(await createServices(), {
      ...EDIT,
      text: 'I want to die',
    });

    expect(day.safetyFlag).toBe(true);
  });
});

describe('dismissConflictAnswer', () => {
  it('keeps the same text in another field', async () => {
    const otherAnswer = { ...CONFLICT_ANSWER, field: 'planInput' };
    const services = await createServices({ conflictAnswers: [CONFLICT_ANSWER, otherAnswer] });

    const day = await dismissConflictAnswer(services, EDIT);

    expect(day.conflictAnswers).toEqual([otherAnswer]);
  });
});
