import { ignoreError } from '../asyncTasks';
import { createRecordStorage } from '../recordStorage';

const SESSION_FORMAT_VERSION = 1;
const ACCOUNT_RECORD_ID = 'account';

// Keeps the token in the keychain and the account record in storage.
export function createStoredSession({ keychain, storage }) {
  const records = createRecordStorage({
    storage,
    namespace: 'session',
    version: SESSION_FORMAT_VERSION,
  });

  // A full disk must not prevent a sign-in, which queued entries may wait for.
  function saveUser(user) {
    return records.saveRecord(ACCOUNT_RECORD_ID, user).catch(ignoreError);
  }

  return {
    saveUser,

    // Resolves to { token, user }, or to null when nobody is signed in.
    async loadSession() {
      const user = await records.loadRecord(ACCOUNT_RECORD_ID);
      if (!user) {
        // On iOS the keychain survives an uninstall, and storage does not.
        await keychain.clearToken();
        return null;
      }
      const token = await keychain.getToken();
      return token ? { token, user } : null;
    },

    // In this order, a crash cannot pair the token with another user's record.
    async saveSession({ token, user }) {
      await records.removeRecord(ACCOUNT_RECORD_ID);
      await keychain.setToken(token);
      await saveUser(user);
    },

    async clearSession() {
      await records.removeRecord(ACCOUNT_RECORD_ID);
      await keychain.clearToken();
    },
  };
}
