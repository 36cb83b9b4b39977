import { settingsStorage } from '../settingsStorage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map();
  jest.requireActual('react-native').NativeModules.RNCAsyncStorage = {
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, values.get(key) ?? null]),
      ),
    multiSet: (entries, callback) => {
      entries.forEach(([key, value]) => values.set(key, value));
      callback(null);
    },
  };
  return jest.requireActual('@react-native-async-storage/async-storage');
});

it('returns a stored value', async () => {
  await settingsStorage.setItem('lastFetch', '42');

  expect(await settingsStorage.getItem('lastFetch')).toBe('42');
});

it('returns null for an unknown key', async () => {
  expect(await settingsStorage.getItem('unknown')).toBeNull();
});
