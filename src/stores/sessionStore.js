import { createStore } from 'zustand';

const NO_SESSION = { user: null, userServices: null, isExpired: false };

// `status` is 'restoring', 'signedOut' or 'signedIn'.
export function createSessionStore() {
  const store = createStore(() => ({ ...NO_SESSION, status: 'restoring' }));

  return {
    ...store,
    setSignedIn: ({ user, userServices }) =>
      store.setState({
        status: 'signedIn',
        user,
        userServices,
        isExpired: false,
      }),
    setSignedOut: ({ isExpired = false } = {}) =>
      store.setState({ ...NO_SESSION, status: 'signedOut', isExpired }),
    setUser: user => store.setState({ user }),
  };
}
