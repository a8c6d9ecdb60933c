import { screen } from '@testing-library/react-native';

import { formatLongDate } from '@/lib/day/dates';
import type { StoredDay } from '@/types/journal';

import type { TestDeviceOptions } from './create-test-device';
import { launchApp, press } from './launch-app';

/** Launches the app with `day`, which must be in the current month, and opens its detail. */
export async function openDayDetail(day: StoredDay, options: TestDeviceOptions = {}) {
  const device = await launchApp({ ...options, days: [day, ...(options.days ?? [])] });
  await press('Calendar');
  await press(new RegExp(`^${formatLongDate(day.date)},`));
  await screen.findByRole('button', { name: 'Delete this day' });
  return device;
}
