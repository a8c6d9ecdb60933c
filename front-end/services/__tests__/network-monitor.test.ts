import NetInfo from '@react-native-community/netinfo';

import { networkMonitor } from '../network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitConnectionState(isConnected: boolean | null) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
}

beforeEach(() => emitConnectionState(true));

it('disables the reachability request before NetInfo starts', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
  emitConnectionState(isConnected);

  expect(networkMonitor.isOnline()).toBe(isOnline);
});

it('notifies a listener only of changes', () => {
  const listener = jest.fn();
  networkMonitor.addChangeListener(listener);

  [true, false, false, true].forEach(emitConnectionState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
