import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../../../src/hooks/useServices';
import { createAppServices } from '../../../../src/services/appServices';
import { createFakeDevice } from '../../../fakes/fakeDevice';
import { getBody } from '../../../helpers/apiClient';
import { waitUntil } from '../../../helpers/waitUntil';
import { server } from '../../support/server';

// The data layer of the app that is running, without its screens.
export let services = null;

export function getSession() {
  return services.sessionStore.getState();
}

export function getUserServices() {
  return getSession().userServices;
}

export async function stopServices() {
  await services?.stopServices();
  services = null;
}

// Stops the running services first, so the same `device` simulates a restart.
export async function startServices(device, onRetryableError = () => {}) {
  await stopServices();
  services = createAppServices({
    device,
    apiUrl: server.url,
    onRetryableError,
  });
  await services.startServices();
}

export async function signIn({ token, client }) {
  const user = await getBody(client.get('/account'));
  await services.sessionManager.signIn({ token, user });
}

// Resolves to the fake device.
export async function startSignedIn(
  user,
  { onRetryableError, ...deviceOptions } = {},
) {
  const device = createFakeDevice(deviceOptions);
  await startServices(device, onRetryableError);
  await signIn(user);
  return device;
}

export function waitForIdleQueries() {
  return waitUntil(() => services.queryClient.isFetching() === 0);
}

export function renderDataHook(useHook) {
  const ServicesWrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
  return renderHook(useHook, { wrapper: ServicesWrapper });
}

afterEach(stopServices);
