import type { Phone } from './phone';

interface MorningInput {
  mood?: string;
  moodNote?: string;
  planInput?: string;
}

export const QUESTIONS = {
  moodNote: 'How are you, honestly?',
  planInput: "What's on your plate or mind today?",
  eveningHappened: 'What actually happened today?',
  eveningCarry: 'What do you want to carry into tomorrow?',
};

export async function pickMood(phone: Phone, moodLabel: string): Promise<void> {
  await phone.press(new RegExp(`^${moodLabel},`), 'radio');
}

export async function sendAnswer(phone: Phone, field: keyof typeof QUESTIONS, text: string) {
  await phone.typeText(QUESTIONS[field], text);
  await phone.press(text === '' ? 'Skip' : 'Send');
}

/** Answers both questions of an open morning conversation. */
export async function answerMorning(phone: Phone, input: MorningInput = {}): Promise<void> {
  await pickMood(phone, input.mood ?? 'Okay');
  await sendAnswer(phone, 'moodNote', input.moodNote ?? 'Slept badly. A bit wired, a bit flat.');
  await sendAnswer(
    phone,
    'planInput',
    input.planInput ?? 'The review is looming, and I keep meaning to call my sister.',
  );
}

/** Goes from an unstarted Today to a planned one. */
export async function completeMorning(phone: Phone, input?: MorningInput): Promise<void> {
  await phone.press('Start morning');
  await answerMorning(phone, input);
  await phone.press('Go to Today');
}

/** Answers both questions of an open evening conversation. */
export async function answerEvening(phone: Phone): Promise<void> {
  await sendAnswer(
    phone,
    'eveningHappened',
    'Got the notes done. The walk helped more than I expected.',
  );
  await sendAnswer(phone, 'eveningCarry', 'Go outside first.');
}

export async function markTask(phone: Phone, taskIndex: number, outcomeLabel: string) {
  await phone.page.getByRole('radio', { name: outcomeLabel }).nth(taskIndex).click();
}
