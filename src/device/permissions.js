import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings as openSystemSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  android: PERMISSIONS.ANDROID.CAMERA,
  ios: PERMISSIONS.IOS.CAMERA,
});
const NOTIFICATION_OPTIONS = ['alert', 'badge', 'sound'];

const PERMISSION_HANDLERS = {
  camera: {
    checkStatus: () => check(CAMERA_PERMISSION),
    requestStatus: () => request(CAMERA_PERMISSION),
  },
  notifications: {
    checkStatus: async () => (await checkNotifications()).status,
    requestStatus: async () =>
      (await requestNotifications(NOTIFICATION_OPTIONS)).status,
  },
};

// On Android only requestPermission can distinguish 'blocked' from 'denied'.
export function checkPermission(name) {
  return PERMISSION_HANDLERS[name].checkStatus();
}

export function requestPermission(name) {
  return PERMISSION_HANDLERS[name].requestStatus();
}

export function openSettings() {
  return openSystemSettings('application');
}
