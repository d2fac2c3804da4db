import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('getItem resolves with the value that setItem stored', async () => {
  await keyValueStorage.setItem('lastGroupId', 'group-1');

  await expect(keyValueStorage.getItem('lastGroupId')).resolves.toBe('group-1');
});

test('getItem resolves with null for an absent key', async () => {
  await expect(keyValueStorage.getItem('absentKey')).resolves.toBeNull();
});
