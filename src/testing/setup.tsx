import 'react-native-gesture-handler/jestSetup';

import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { mockServer } from './mockServer';

// expo-router installs Reanimated's mock, under which a bottom sheet cannot open.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: () => ({
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }),
}));
// Nothing has a size in Jest, so FlashList would render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 800 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 200 }),
  };
});

// The first comes from react-native-switch, and the second from a sheet that has no native view.
const LIBRARY_WARNINGS = /`useNativeDriver` was not specified|scrollable node handle id/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNINGS.test(String(values[0]))) printWarning(...values);
};

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => onlineManager.setOnline(true));
afterEach(() => mockServer.resetHandlers());
afterAll(() => mockServer.close());
