import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/types/services';

const listeners = new Set<(isOnline: boolean) => void>();
let isOnline = true;

// By default NetInfo polls a third-party host, and a signed-out app must make no request.
NetInfo.configure({ reachabilityShouldRun: () => false });

NetInfo.addEventListener(({ isConnected }) => {
  // `isConnected` is null while the state is unknown.
  const isNowOnline = isConnected !== false;
  if (isNowOnline === isOnline) return;
  isOnline = isNowOnline;
  listeners.forEach((listener) => listener(isNowOnline));
});

export const networkMonitor: NetworkMonitor = {
  isOnline: () => isOnline,
  addChangeListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
