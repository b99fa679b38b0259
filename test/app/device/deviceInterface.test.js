import { browserDevice } from '../../../dev/preview/device/browserDevice';
import { createNativeDevice } from '../../../src/device/createNativeDevice';
import { createFakeDevice } from '../../fakes/fakeDevice';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-picker/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-restart', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

const nativeDevice = createNativeDevice({
  apiUrl: 'https://domelda.example.org',
});

// Replaces each leaf with its type: { files: { storeFile: 'function' } }.
function describeInterface(value) {
  if (typeof value !== 'object') {
    return typeof value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, member]) => [
      name,
      describeInterface(member),
    ]),
  );
}

test('the fake device has the interface of the native device', () => {
  const { controls, ...fakeDevice } = createFakeDevice();

  expect(describeInterface(fakeDevice)).toEqual(
    describeInterface(nativeDevice),
  );
});

test('the browser device has the interface of the native device', () => {
  expect(describeInterface(browserDevice)).toEqual(
    describeInterface(nativeDevice),
  );
});

test('the native device has no push token', async () => {
  expect(await nativeDevice.getPushToken()).toBeNull();
});
