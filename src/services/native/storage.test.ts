import { nativeStorage } from './storage';

// In Jest, MMKV keeps its values in memory and needs no native module.
jest.mock('react-native-nitro-modules', () => ({}));

test('a missing key gives null', () => {
  expect(nativeStorage.cache.getItem('missing')).toBeNull();
});

test('clearing one store keeps the values of another', () => {
  nativeStorage.cache.setItem('key', 'cached');
  nativeStorage.preferences.setItem('key', 'preferred');

  nativeStorage.cache.clear();

  expect(nativeStorage.cache.getItem('key')).toBeNull();
  expect(nativeStorage.preferences.getItem('key')).toBe('preferred');
});
