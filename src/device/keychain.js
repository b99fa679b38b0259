import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.domelda.app.session';
const ACCOUNT_NAME = 'session';

export async function clearToken() {
  await resetGenericPassword({ service: SERVICE });
}

export async function getToken() {
  const credentials = await getGenericPassword({ service: SERVICE });
  return credentials ? credentials.password : null;
}

export async function setToken(token) {
  await setGenericPassword(ACCOUNT_NAME, token, {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}
