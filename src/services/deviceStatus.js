import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

function addNoListener() {}

/**
 * Feeds react-query's onlineManager and focusManager, which the queries, the
 * socket and the offline queue all follow. Returns a function that stops it.
 */
export function watchDeviceStatus(device) {
  // The device reports its first network status asynchronously.
  onlineManager.setOnline(true);
  onlineManager.setEventListener(device.network.addStatusListener);

  focusManager.setFocused(true);
  focusManager.setEventListener(setFocused => {
    // iOS is 'inactive' under a system dialog, where the socket stays open.
    const subscription = AppState.addEventListener('change', appState =>
      setFocused(appState !== 'background'),
    );
    return () => subscription.remove();
  });

  return function stopWatching() {
    onlineManager.setEventListener(addNoListener);
    focusManager.setEventListener(addNoListener);
  };
}

export function isOnlineInForeground() {
  return onlineManager.isOnline() && focusManager.isFocused();
}

export function addDeviceStatusListener(listener) {
  const unsubscribeFromNetwork = onlineManager.subscribe(listener);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return function removeListener() {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}
