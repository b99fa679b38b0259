import { getInterfaceLanguage } from '@domelda/domain';
import { render, screen } from '@testing-library/react-native';
import App from '../../../App';
import i18n from '../../../src/locales/i18n';
import { createStoredSession } from '../../../src/services/session/storedSession';
import { createFakeDevice } from '../../fakes/fakeDevice';
import { getBody } from '../../helpers/apiClient';
import { server } from './server';

// Returns the text of `key`, such as 'auth:signIn.submit', in the language on screen.
export function getText(key, options) {
  return i18n.t(key, options);
}

export function renderApp({ device = createFakeDevice() } = {}) {
  render(<App device={device} apiUrl={server.url} />);
  return device;
}

// Resolves with the device once the user's tabs are mounted, in the user's language.
export async function renderSignedInApp(
  user,
  { device = createFakeDevice() } = {},
) {
  const account = await getBody(user.client.get('/account'));
  await createStoredSession(device).saveSession({
    token: user.token,
    user: account,
  });
  renderApp({ device });
  const tabLabel = getText(
    user.role === 'manager' ? 'tabs.more' : 'tabs.settings',
    {
      lng: getInterfaceLanguage(user.language),
    },
  );
  await screen.findAllByText(tabLabel, { includeHiddenElements: true });
  return device;
}

// The device keeps its storage, keychain and files.
export function restartApp(device) {
  screen.unmount();
  renderApp({ device });
}
