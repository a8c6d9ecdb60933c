import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import { App } from '@/app';
import type { FakeSettings } from '@/dev/fakes/fake-settings';
import { TypedTimePicker } from '@/dev/fakes/typed-time-picker';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './create-test-device';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<() => boolean>();

function recordListeners(listeners: Set<Function>) {
  return (_eventName: string, listener: Function) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation(recordListeners(appStateListeners));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(recordListeners(backListeners));
});

/** Renders the real app on `device`, and waits until it shows a first screen. */
export async function renderApp(device: TestDevice) {
  render(<App services={{ ...device.services, timePicker: TypedTimePicker }} />);
  await screen.findAllByRole('button');
}

export async function launchApp(options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  await renderApp(device);
  return device;
}

/** Kills the app and launches it again with the same stored data. */
export async function relaunchApp(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
}

export async function moveClock(device: TestDevice, instant: string) {
  await act(async () => device.setClock(instant));
}

export async function setFakeSettings(device: TestDevice, changes: Partial<FakeSettings>) {
  await act(async () => device.settings.setState(changes));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

/** Waits for an enabled control with this name and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await waitFor(() => expect(control).toBeEnabled());
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
