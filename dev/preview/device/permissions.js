// To try a refusal, set `permission:camera` to 'blocked' in the browser's localStorage.
const PERMISSION_PREFIX = 'permission:';

async function getPermissionStatus(name) {
  return localStorage.getItem(PERMISSION_PREFIX + name) ?? 'granted';
}

export const permissions = {
  checkPermission: getPermissionStatus,
  requestPermission: getPermissionStatus,
  openSettings: async () => {
    window.alert('On a phone, this opens the system settings.');
  },
};
