import type { TestDeviceOptions } from './create-test-device';

/** A phone that is signed in and has consented to the model. */
export const MODEL_USER: TestDeviceOptions = { isSignedIn: true, profile: { modelConsent: true } };

export function buildModelTask(taskNumber: number, overrides = {}) {
  return {
    text: `Model task ${taskNumber}`,
    reason: 'You asked for it.',
    area: 'Work',
    durationMinutes: 5,
    ...overrides,
  };
}

export function buildModelPlan(overrides = {}) {
  return {
    dayLine: 'A line from the model.',
    tasks: [1, 2, 3].map((taskNumber) => buildModelTask(taskNumber)),
    alternates: [
      [buildModelTask(4), buildModelTask(5)],
      [buildModelTask(6), buildModelTask(7)],
    ],
    safetyFlag: false,
    ...overrides,
  };
}
