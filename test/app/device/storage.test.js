import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from '../../../src/device/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => createAsyncStorage('app').clear());

test('getItem returns the stored text', async () => {
  const storage = createStorage();

  await storage.setItem('draft', 'Heizung <5 Grad 🥶');

  expect(await storage.getItem('draft')).toBe('Heizung <5 Grad 🥶');
});

test('getItem returns null after removeItem', async () => {
  const storage = createStorage();
  await storage.setItem('draft', 'text');

  await storage.removeItem('draft');

  expect(await storage.getItem('draft')).toBeNull();
});

test('getAllKeys returns the stored keys', async () => {
  const storage = createStorage();
  await storage.setItem('draft', 'text');

  expect(await storage.getAllKeys()).toEqual(['draft']);
});

test('setItem rejects when the disk is full', async () => {
  jest
    .spyOn(createAsyncStorage('app'), 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(createStorage().setItem('draft', 'text')).rejects.toThrow(
    'SQLITE_FULL',
  );
});
