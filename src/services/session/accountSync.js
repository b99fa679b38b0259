import { QueryObserver } from '@tanstack/react-query';
import { addPushToken, getAccount } from '../api/accountApi';
import { refreshAllQueries } from '../cache/cacheUpdates';
import { queryKeys } from '../cache/queryKeys';

/**
 * Keeps the account query mounted for the whole session, starting from `user`,
 * and calls `onUserChange` with each new record. Returns a function that stops it.
 */
export function watchAccount({ http, queryClient, user, onUserChange }) {
  let currentUser = queryClient.setQueryData(queryKeys.account, user);
  const observer = new QueryObserver(queryClient, {
    queryKey: queryKeys.account,
    queryFn: () => getAccount(http),
  });

  return observer.subscribe(({ data: newUser }) => {
    if (!newUser || newUser === currentUser) {
      return;
    }
    // The server translates titles and messages into the reading language.
    if (newUser.readingLanguage !== currentUser.readingLanguage) {
      refreshAllQueries(queryClient);
    }
    currentUser = newUser;
    onUserChange(newUser);
  });
}

// Returns a function that registers the device's push token if it is new.
export function createPushTokenSync({ device, http }) {
  let registeredToken = null;

  return async function syncPushToken() {
    const pushToken = await device.getPushToken();
    if (pushToken && pushToken !== registeredToken) {
      await addPushToken(http, pushToken);
      registeredToken = pushToken;
    }
  };
}
