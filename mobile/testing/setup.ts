import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React Native's own versions of these can do less than Node's.
const { AbortController, AbortSignal } = jest.requireActual(
  'abort-controller/dist/abort-controller'
);
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  Headers,
  Request,
  Response,
});

// React's warnings and errors in the store's listeners are only logged, so a log fails the test.
const logged: string[] = [];
// This one says only that a test did not wait for all that it set off.
const HARMLESS = /not wrapped in act/;

function failOnLogged() {
  const errors = logged.splice(0).filter(text => !HARMLESS.test(text));
  if (errors.length > 0) throw new Error(errors.join('\n\n'));
}

console.error = (...parts) => void logged.push(format(...parts));
afterEach(failOnLogged);
afterAll(failOnLogged);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'UTC' }]),
  getLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]),
}));
// The app loads its fonts before it draws anything.
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  const valid = key => {
    if (!/^[\w.-]+$/.test(key))
      throw new Error(`Invalid SecureStore key ${key}`);
    return key;
  };
  return {
    getItemAsync: jest.fn(async key => values.get(valid(key)) ?? null),
    setItemAsync: jest.fn(
      async (key, value) => void values.set(valid(key), value)
    ),
    deleteItemAsync: jest.fn(async key => void values.delete(valid(key))),
  };
});
