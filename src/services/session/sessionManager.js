import { revokeSession } from '../api/authApi';
import { createSerialExecutor, ignoreError } from '../asyncTasks';
import { createHttpClient } from '../httpClient';
import { createStoredSession } from './storedSession';
import { deleteAllUserData, deleteUserCache } from './userData';
import { createUserServices } from './userServices';

// Opens and closes sessions, one transition at a time.
export function createSessionManager({
  device,
  apiUrl,
  queryClient,
  sessionStore,
}) {
  const storedSession = createStoredSession(device);
  const runSerially = createSerialExecutor();
  let currentSession = null;
  let isAppMounted = false;

  // Not awaited, so that signing out works offline. The token then expires unused.
  function revokeToken(token) {
    revokeSession(createHttpClient({ apiUrl, token })).catch(ignoreError);
  }

  function handleUserChange(user) {
    sessionStore.setUser(user);
    storedSession.saveUser(user);
  }

  async function openSession({ token, user }) {
    const userServices = createUserServices({
      device,
      apiUrl,
      queryClient,
      token,
      user,
      onUserChange: handleUserChange,
      onUnauthorized: () =>
        runTransition(() => expireSession(token)).catch(ignoreError),
    });
    await userServices.loadStoredData();
    if (!isAppMounted) {
      await userServices.stopServices();
      return;
    }
    currentSession = { token, userId: user.id, userServices };
    userServices.startServices();
    sessionStore.setSignedIn({ user, userServices });
  }

  async function closeSession() {
    const session = currentSession;
    currentSession = null;
    await session.userServices.stopServices();
    return session;
  }

  // Keeps the queue, the drafts and their files for this user's next sign-in.
  async function expireSession(token) {
    if (currentSession?.token !== token) {
      return;
    }
    sessionStore.setSignedOut({ isExpired: true });
    const { userId } = await closeSession();
    await storedSession.clearSession();
    await deleteUserCache(device, userId);
  }

  // A sign-in link can replace a session without the sign-out warning, so the
  // previous user's unsent entries are kept.
  async function replaceSession(credentials) {
    if (currentSession) {
      const { token, userId } = await closeSession();
      revokeToken(token);
      await deleteUserCache(device, userId);
    }
    await storedSession.saveSession(credentials);
    await openSession(credentials);
  }

  async function deleteSession() {
    sessionStore.setSignedOut();
    if (currentSession) {
      const { token, userId } = await closeSession();
      revokeToken(token);
      await storedSession.clearSession();
      await deleteAllUserData(device, userId);
    }
  }

  async function openStoredSession() {
    const credentials = await storedSession.loadSession();
    if (credentials) {
      await openSession(credentials);
    } else {
      sessionStore.setSignedOut();
    }
  }

  // A transition that fails on the keychain or on storage ends at Sign-in.
  function runTransition(transition) {
    return runSerially(() =>
      transition().catch(error => {
        sessionStore.setSignedOut();
        throw error;
      }),
    );
  }

  return {
    signIn: credentials => runTransition(() => replaceSession(credentials)),
    signOut: () => runTransition(deleteSession),

    // `sendRequest` ends the session on the server. Running both as one
    // transition keeps the resulting 401 from being handled as an expiry.
    signOutAfter: sendRequest =>
      runSerially(async () => {
        await sendRequest();
        await deleteSession();
      }),

    restoreSession() {
      isAppMounted = true;
      return runTransition(openStoredSession).catch(ignoreError);
    },

    // Stops the session's timers and socket, and keeps what is stored.
    async suspendSession() {
      isAppMounted = false;
      if (currentSession) {
        await closeSession();
      }
    },
  };
}
