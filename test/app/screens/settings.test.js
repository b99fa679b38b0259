import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/fakeDevice';
import {
  getAccountStatus,
  getSession,
  postAuth,
  postLogin,
  requestMagicToken,
} from '../../helpers/accountFixtures';
import { getBody } from '../../helpers/apiClient';
import {
  createManager,
  createOrganisation,
  createProvider,
  createProviderUser,
} from '../../helpers/directoryFixtures';
import { setAppState } from '../support/appState';
import { failRequests } from '../support/failRequests';
import {
  chooseLanguage,
  fillField,
  isSwitchOn,
  pressButton,
  pressTab,
  pressText,
} from '../support/formActions';
import { renderSignedInApp } from '../support/renderApp';
import {
  createRequestFixture,
  openConfirmationStep,
} from '../support/requestActions';
import { server } from '../support/server';
import { openScreen } from './support/documentActions';

function waitForAccount(user, expectedFields) {
  return waitFor(async () => {
    expect(await getBody(user.client.get('/account'))).toMatchObject(
      expectedFields,
    );
  });
}

async function openSettingsWithPermission(status, requestResult) {
  const { resident } = await createRequestFixture();
  const device = createFakeDevice();
  device.controls.setPermission('notifications', status, requestResult);
  return openScreen(resident, 'Settings', { device });
}

test('a provider changes their name and phone number', async () => {
  const organisation = await createOrganisation(server);
  const provider = await createProvider(organisation, { language: 'en' });
  await openScreen(
    await createProviderUser(organisation, provider),
    'Settings',
  );

  await pressButton(/Name and phone/);
  await fillField('Name', 'Piotr Kowalski');
  await fillField('Phone (optional)', '+48 22 123456');
  await pressButton('Save');

  expect(
    await screen.findByText('Piotr Kowalski · +48 22 123456'),
  ).toBeOnTheScreen();
});

test('choosing a language changes the account and the screens', async () => {
  const { resident } = await createRequestFixture();
  await openScreen(resident, 'Settings');

  await chooseLanguage('Italiano');

  expect(await screen.findByText('Nome e telefono')).toBeOnTheScreen();
  await waitForAccount(resident, { language: 'it' });
});

test("a manager is told that tickets are in the organisation's language", async () => {
  const organisation = await createOrganisation(server);
  const manager = await createManager(organisation, { language: 'en' });

  await openScreen(manager, 'Settings');

  expect(
    await screen.findByText(/organisation’s language: German/),
  ).toBeOnTheScreen();
});

test.each([
  ['Push notifications', { notifyByPush: false, notifyByEmail: true }],
  ['E-mail notifications', { notifyByPush: true, notifyByEmail: false }],
])(
  'a press on the row "%s" turns only that channel off',
  async (title, expectedFields) => {
    const { resident } = await createRequestFixture();
    await openScreen(resident, 'Settings');

    await pressText(title);

    await waitForAccount(resident, expectedFields);
  },
);

test('a notification switch reverts when the save fails', async () => {
  const { resident } = await createRequestFixture();
  await openScreen(resident, 'Settings');
  failRequests(/^PATCH \/account/);

  await pressText('Push notifications');

  await screen.findByText(/cannot be reached/);
  await waitFor(() => expect(isSwitchOn('Push notifications')).toBe(true));
});

test('a refused permission request offers the system settings', async () => {
  const device = await openSettingsWithPermission('denied', 'blocked');

  await pressButton(/Allow notifications/);
  await pressButton(/Open device settings/);

  expect(device.controls.getSettingsOpenCount()).toBe(1);
});

test('the permission state is refreshed on return from the system settings', async () => {
  const device = await openSettingsWithPermission('blocked');
  await screen.findByText('Turned off in this device’s settings');

  device.controls.setPermission('notifications', 'granted');
  setAppState('active');

  expect(await screen.findByText('Allowed on this device')).toBeOnTheScreen();
});

test('a changed password signs in', async () => {
  const { resident } = await createRequestFixture();
  const password = randomUUID();
  await openScreen(resident, 'Settings');

  await pressButton(/Change password/);
  await fillField('Current password', resident.password);
  await fillField('New password', password);
  await pressButton('Save');

  await screen.findByText('Your password has been changed.');
  const response = await postLogin(server, { email: resident.email, password });
  expect(response.status).toBe(200);
});

test('after a magic link, the password changes without the current one', async () => {
  const { resident } = await createRequestFixture();
  const linkToken = await requestMagicToken(server, resident.email);
  const { token, client } = await getSession(
    server,
    postAuth(server, 'magic/accept', { token: linkToken }),
  );
  await openScreen({ ...resident, token, client }, 'Settings');

  await pressButton(/Change password/);
  await fillField('New password', randomUUID());
  const currentPasswordField = screen.queryByLabelText('Current password');
  await pressButton('Save');

  expect(
    await screen.findByText('Your password has been changed.'),
  ).toBeOnTheScreen();
  expect(currentPasswordField).toBeNull();
});

test("the privacy row opens the organisation's address", async () => {
  const { manager, resident } = await createRequestFixture();
  const privacyUrl = 'https://example.org/privacy';
  await getBody(manager.client.patch('/organisation', { privacyUrl }));
  const device = await openScreen(resident, 'Settings');

  await pressText('Privacy policy');

  expect(device.controls.getOpenedUrls()).toEqual([privacyUrl]);
});

test('signing out warns about an unsent request', async () => {
  const { resident } = await createRequestFixture();
  const device = await renderSignedInApp(resident);
  act(() => device.controls.setOnline(false));
  await openConfirmationStep();
  await pressButton('Send request');
  await screen.findByText('Pending');
  await pressButton('Back');
  await pressTab('Settings');

  await pressButton(/Sign out/);

  expect(
    await screen.findByText(/^1 request or message has not been sent/),
  ).toBeOnTheScreen();
});

test('signing out works offline', async () => {
  const { resident } = await createRequestFixture();
  const device = await openScreen(resident, 'Settings');
  act(() => device.controls.setOnline(false));

  await pressButton(/Sign out/);
  await pressButton('Sign out now');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('deleting the account says what stays, then ends the session', async () => {
  const { resident } = await createRequestFixture();
  await openScreen(resident, 'Settings');

  await pressButton(/Delete account/);
  await screen.findByText(/Weber Hausverwaltung keeps your tickets/);
  await pressButton('Delete my account');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await getAccountStatus(resident)).toBe(401);
});
