import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { clearToken, getToken, setToken } from '../../../src/device/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const credentialsByService = new Map();

beforeEach(() => {
  credentialsByService.clear();
  getGenericPassword.mockImplementation(
    async ({ service }) => credentialsByService.get(service) ?? false,
  );
  resetGenericPassword.mockImplementation(async ({ service }) =>
    credentialsByService.delete(service),
  );
  setGenericPassword.mockImplementation(
    async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
  );
});

test('getToken returns the stored token', async () => {
  await setToken('token-1');

  expect(await getToken()).toBe('token-1');
});

test('getToken returns null after clearToken', async () => {
  await setToken('token-1');

  await clearToken();

  expect(await getToken()).toBeNull();
});

test('setToken stores a device-bound item that needs no biometric prompt', async () => {
  await setToken('token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

test('setToken rejects when the keychain fails', async () => {
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(setToken('token-1')).rejects.toThrow('Keystore unavailable');
});
