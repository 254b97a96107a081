import * as Linking from 'expo-linking';

import { createDeepLinks } from 'services/createDeepLinks';

// Like the native module, the mock keeps the latest URL until it is cleared.
jest.mock('expo-linking', () => {
  const listeners = new Set();
  let latestUrl = null;
  return {
    getLinkingURL: () => latestUrl,
    clearInitialURL() {
      latestUrl = null;
    },
    addEventListener(type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    openURL(url) {
      latestUrl = url;
      listeners.forEach((listener) => listener({ url }));
    },
  };
});

it('delivers the URL that launched the app once', () => {
  const listener = jest.fn();
  Linking.openURL('sincedose://list');

  createDeepLinks().subscribe(listener)();
  createDeepLinks().subscribe(listener)();

  expect(listener.mock.calls).toEqual([['sincedose://list']]);
});

it('delivers each URL until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createDeepLinks().subscribe(listener);

  Linking.openURL('sincedose://log');
  unsubscribe();
  Linking.openURL('sincedose://list');

  expect(listener.mock.calls).toEqual([['sincedose://log']]);
});
