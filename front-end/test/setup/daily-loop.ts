import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/labels';
import type { AnswerField } from '@/types/journal';

import { buildDay } from './build-day';
import type { TestDeviceOptions } from './create-test-device';
import { launchApp, press, typeText } from './launch-app';

export async function sendAnswer(field: AnswerField, text: string) {
  await typeText(QUESTIONS[field], text);
  await press(text === '' ? 'Skip' : 'Send');
}

export async function openMorningQuestion2(options?: TestDeviceOptions) {
  const device = await launchApp(options);
  await press('Start morning');
  await press(/^Okay/, 'radio');
  await sendAnswer('moodNote', 'Slept badly.');
  return device;
}

export async function openEvening(options?: TestDeviceOptions) {
  const device = await launchApp({ now: '2027-01-19T21:00:00Z', days: [buildDay()], ...options });
  await press('Evening wrap-up');
  return device;
}

export async function openEveningReview(options?: TestDeviceOptions) {
  const device = await openEvening(options);
  await sendAnswer('eveningHappened', 'A long walk.');
  await sendAnswer('eveningCarry', 'Start early.');
  return device;
}

/** Presses a button twice before the app can render. */
export async function pressTwice(name: string) {
  const button = await screen.findByRole('button', { name });
  await waitFor(() => expect(button).toBeEnabled());
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
