import { Platform } from 'react-native';
import Permissions from 'react-native-permissions';
import {
  checkPermission,
  openSettings,
  requestPermission,
} from '../../../src/device/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const STATUSES = ['granted', 'denied', 'blocked', 'unavailable'];

test('the camera request names the permission of the platform', async () => {
  await requestPermission('camera');

  expect(Permissions.request).toHaveBeenLastCalledWith(
    `${Platform.OS}.permission.CAMERA`,
  );
});

test.each(STATUSES)(
  'checkPermission returns the camera status %s',
  async status => {
    Permissions.check.mockResolvedValueOnce(status);

    expect(await checkPermission('camera')).toBe(status);
  },
);

test('a refused camera request resolves with blocked', async () => {
  Permissions.request.mockResolvedValueOnce('blocked');

  expect(await requestPermission('camera')).toBe('blocked');
});

test('checkPermission returns the notification status without its settings', async () => {
  Permissions.checkNotifications.mockResolvedValueOnce({
    status: 'denied',
    settings: {},
  });

  expect(await checkPermission('notifications')).toBe('denied');
});

test('a refused notification request resolves with blocked', async () => {
  Permissions.requestNotifications.mockResolvedValueOnce({
    status: 'blocked',
    settings: {},
  });

  expect(await requestPermission('notifications')).toBe('blocked');
});

test('openSettings opens the system settings of the app', async () => {
  await openSettings();

  expect(Permissions.openSettings).toHaveBeenCalledWith('application');
});
