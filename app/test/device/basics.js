// Every file in this folder stands in for a part of the phone, and is loaded before each test file.
const { runInThisContext } = require('node:vm');
const { Linking } = require('react-native');

require('react-native-gesture-handler/jestSetup');

// The preset's fetch and WebSocket lead to native code; these reach the test's server.
global.fetch = runInThisContext('fetch');
global.WebSocket = class extends require('ws') {
  constructor(url, protocols, options) {
    super(url, protocols ?? [], options);
  }
};

Linking.getInitialURL.mockResolvedValue(null);
Linking.openURL.mockResolvedValue(true);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-config', () => ({}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]) }));

jest.mock('expo-image', () => {
  const { createElement } = require('react');
  const Image = props => createElement('ExpoImage', props);
  Image.clearMemoryCache = jest.fn(async () => true);
  Image.clearDiskCache = jest.fn(async () => true);
  return { Image };
});

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => entries.delete(service)),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(390, 844),
    measureFirstChildLayout: measure(390, 844),
    measureItemLayout: measure(100, 100),
  };
});
