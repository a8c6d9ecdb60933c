// The Jest setups that the native libraries ship, and the device APIs that Jest lacks.
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet-mock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  useCalendars: jest.fn(() => [{ uses24hourClock: true, firstWeekday: 2 }]),
  useLocales: jest.fn(() => [{ regionCode: 'US', languageTag: 'en-US' }]),
}));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// The cache's garbage-collection timers would keep the Jest process alive for five minutes.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval,
});
