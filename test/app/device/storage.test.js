import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from '../../../src/device/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => createAsyncStorage('app').clear());

test('getItem returns the stored text', async () => {
  const storage = createStorage('app');

  await storage.setItem('draft', 'Heizung <5 Grad 🥶');

  expect(await storage.getItem('draft')).toBe('Heizung <5 Grad 🥶');
});

test('getItem returns null after removeItem', async () => {
  const storage = createStorage('app');
  await storage.setItem('draft', 'text');

  await storage.removeItem('draft');

  expect(await storage.getItem('draft')).toBeNull();
});

test('getAllKeys omits the keys of other databases', async () => {
  const storage = createStorage('app');
  await storage.setItem('draft', 'text');
  await createStorage('other').setItem('flag', 'true');

  expect(await storage.getAllKeys()).toEqual(['draft']);
});

test('setItem rejects when the disk is full', async () => {
  jest
    .spyOn(createAsyncStorage('app'), 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(createStorage('app').setItem('draft', 'text')).rejects.toThrow(
    'SQLITE_FULL',
  );
});
