import { createSessionStore } from '../stores/sessionStore';
import { createQueryClient } from './cache/queryClient';
import { watchDeviceStatus } from './deviceStatus';
import { createHttpClient } from './httpClient';
import { createSessionManager } from './session/sessionManager';

// Builds the data layer of one <App> mount. Nothing runs before startServices().
export function createAppServices({ device, apiUrl, onRetryableError }) {
  const queryClient = createQueryClient({ onRetryableError });
  const sessionStore = createSessionStore();
  const sessionManager = createSessionManager({
    device,
    apiUrl,
    queryClient,
    sessionStore,
  });
  let stopWatchingDevice;

  return {
    device,
    queryClient,
    sessionStore,
    sessionManager,
    anonymousHttp: createHttpClient({ apiUrl }),

    startServices() {
      stopWatchingDevice = watchDeviceStatus(device);
      return sessionManager.restoreSession();
    },

    stopServices() {
      const lastWrites = sessionManager.suspendSession();
      stopWatchingDevice();
      queryClient.clear();
      return lastWrites;
    },
  };
}
