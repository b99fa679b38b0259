import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createStorage } from './storage';

const SERVICE = 'com.domelda.app.session';
const ACCOUNT_NAME = 'session';
const HAS_STORED_TOKEN_KEY = 'hasStoredToken';

// The iOS keychain survives an uninstall and this database does not. It is
// separate from device.storage, which the app clears on sign-out.
const installationStorage = createStorage('installation');

export async function clearToken() {
  await resetGenericPassword({ service: SERVICE });
}

// Deletes a token that an earlier installation stored, and returns null for it.
export async function getToken() {
  if ((await installationStorage.getItem(HAS_STORED_TOKEN_KEY)) === null) {
    await clearToken();
    return null;
  }
  const credentials = await getGenericPassword({ service: SERVICE });
  return credentials ? credentials.password : null;
}

export async function setToken(token) {
  await setGenericPassword(ACCOUNT_NAME, token, {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  await installationStorage.setItem(HAS_STORED_TOKEN_KEY, 'true');
}
