import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { systemClock } from '../system-clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

function emitAppState(state: string) {
  AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-19T03:59:45Z') }));

it('reads the current time zone on each call', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);
  systemClock.getTimeZone();
  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);

  expect(systemClock.getTimeZone()).toBe('America/Los_Angeles');
});

it('ticks at each minute boundary', () => {
  const tickTimes = [];
  systemClock.addTickListener(() => tickTimes.push(systemClock.getNow()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual([new Date('2027-01-19T04:00Z'), new Date('2027-01-19T04:01Z')]);
});

it('ticks on return to the foreground', () => {
  const listener = jest.fn();
  systemClock.addTickListener(listener);

  emitAppState('background');
  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('leaves no timer after unsubscribing', () => {
  const unsubscribe = systemClock.addTickListener(jest.fn());
  emitAppState('active');

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
