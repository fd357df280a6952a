import '@/locales/i18n';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The preset has no app manifest, from which expo-linking reads the scheme.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `sporlabac://${path}`,
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
// The preset's mock returns no random values and an empty digest.
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm: string, data: string, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(data).digest(encoding),
  };
});
jest.mock('react-native-webview', () => jest.requireActual('./webViewMock'));

// A phone has this `navigator`. Without it, a library that expects a browser's would pass here.
Object.defineProperty(globalThis, 'navigator', {
  value: { product: 'ReactNative' },
  configurable: true,
  writable: true,
});

// The tab navigator, Animated and React Query set state from timers. A real one fires outside `act`.
jest.useFakeTimers();
setUpTests();
// A cold Babel cache compiles a lazily loaded screen while a query waits for it.
configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;
