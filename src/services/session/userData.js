import { listStorageKeys } from '../recordStorage';

// The prefix of a user's storage keys, and the directory of their files.
export function getUserNamespace(userId) {
  return `users/${userId}`;
}

export function getCacheStorageKey(userId) {
  return `${getUserNamespace(userId)}/cache`;
}

export function deleteUserCache(device, userId) {
  return device.storage.removeItem(getCacheStorageKey(userId));
}

export async function deleteAllUserData(device, userId) {
  const namespace = getUserNamespace(userId);
  const keys = await listStorageKeys(device.storage, namespace);
  await Promise.all(keys.map(key => device.storage.removeItem(key)));
  await device.files.deleteFile(namespace);
}
