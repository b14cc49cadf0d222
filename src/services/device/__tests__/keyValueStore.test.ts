import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceKeyValueStore } from '../keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('reads values in the order of the keys, with null for a missing key', async () => {
  await deviceKeyValueStore.writeValues([
    ['a', '1'],
    ['b', '2'],
  ]);
  expect(await deviceKeyValueStore.readValues(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

it('reads many keys in batches', async () => {
  const keys = Array.from({ length: 450 }, (_, index) => String(index));
  await deviceKeyValueStore.writeValues(keys.map((key) => [key, key]));
  expect(await deviceKeyValueStore.readValues(keys)).toEqual(keys);
  expect(AsyncStorage.multiGet).toHaveBeenCalledTimes(3);
});

it('lists the keys that were not removed', async () => {
  await deviceKeyValueStore.writeValues([
    ['a', '1'],
    ['b', '2'],
  ]);
  await deviceKeyValueStore.removeKeys(['a']);
  expect(await deviceKeyValueStore.listKeys()).toEqual(['b']);
});

it('does not pass an empty list to multiSet', async () => {
  await deviceKeyValueStore.writeValues([]);
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

it('rejects when a write fails', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));
  await expect(deviceKeyValueStore.writeValues([['a', '1']])).rejects.toThrow('Disk full');
});
