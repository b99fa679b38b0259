import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/fakeDevice';
import {
  inviteUser,
  postAuth,
  postInviteAccept,
  requestMagicToken,
  waitForLinkToken,
} from '../helpers/accountFixtures';
import {
  createResident,
  createResidentFixture,
} from '../helpers/directoryFixtures';
import { createTicketFixture } from '../helpers/ticketFixtures';
import { failRequests, restoreRequests } from './support/failRequests';
import {
  chooseLanguage,
  fillField,
  pressButton,
  submitSignIn,
} from './support/formActions';
import {
  getText,
  renderApp,
  renderSignedInApp,
  restartApp,
} from './support/renderApp';
import { server } from './support/server';

function launchWithLink(path, deviceOptions) {
  return renderApp({
    device: createFakeDevice({
      initialUrl: `domelda://${path}`,
      ...deviceOptions,
    }),
  });
}

async function createInviteToken() {
  const { manager, unit } = await createResidentFixture(server);
  const { email } = await inviteUser(manager, { unitIds: [unit.id] });
  return waitForLinkToken(server, email, 'invite');
}

async function createMagicToken() {
  const { manager } = await createResidentFixture(server);
  return requestMagicToken(server, manager.email);
}

async function submitInvite(password) {
  await fillField(getText('auth:invite.password'), password);
  await pressButton(getText('auth:invite.submit'));
}

describe('an invite link', () => {
  test('signs in with the chosen language', async () => {
    launchWithLink(`invite/${await createInviteToken()}`);
    await screen.findByText('Welcome to Domelda');

    await chooseLanguage('Italiano');
    await submitInvite(randomUUID());

    expect(await screen.findByLabelText('Impostazioni')).toBeOnTheScreen();
  });

  test.each([
    ["the device's language, also one without screen texts", 'ro-RO', ''],
    [
      "the admin's choice instead of the device's language",
      'de-DE',
      '?language=ro',
    ],
    [
      "the device's language instead of an unknown one",
      'ro-RO',
      '?language=xx',
    ],
  ])('defaults to %s', async (description, languageTag, query) => {
    launchWithLink(`invite/${await createInviteToken()}${query}`, {
      languageTags: [languageTag],
    });
    await screen.findByLabelText('Language, Română');

    await submitInvite(randomUUID());

    fireEvent.press(await screen.findByLabelText('Settings'));
    expect(await screen.findByText('Română')).toBeOnTheScreen();
  });

  test('refuses a short password', async () => {
    launchWithLink(`invite/${await createInviteToken()}`);
    await screen.findByText('Welcome to Domelda');

    await submitInvite(randomUUID().slice(0, 9));

    expect(
      await screen.findByText('Enter at least 10 characters.'),
    ).toBeOnTheScreen();
  });

  test('says what to do when it was already used', async () => {
    const token = await createInviteToken();
    await postInviteAccept(server, token);
    launchWithLink(`invite/${token}`);
    await screen.findByText('Welcome to Domelda');

    await submitInvite(randomUUID());

    expect(await screen.findByText(/for a new invitation/)).toBeOnTheScreen();
  });

  test('is not opened again by the restart for a right-to-left language', async () => {
    const device = launchWithLink(`invite/${await createInviteToken()}`);
    await screen.findByText('Welcome to Domelda');
    await chooseLanguage('العربية');
    await submitInvite(randomUUID());
    await waitFor(() => expect(device.controls.getRestartCount()).toBe(1));

    restartApp(device);

    expect(
      await screen.findByLabelText(getText('tabs.settings')),
    ).toBeOnTheScreen();
  });
});

describe('a magic link', () => {
  test('signs in', async () => {
    launchWithLink(`magic/${await createMagicToken()}`);

    expect(await screen.findByLabelText('Mehr')).toBeOnTheScreen();
  });

  test('says what to do when it has expired', async () => {
    launchWithLink(`magic/${randomUUID()}`);

    expect(await screen.findByText(/request a new one/)).toBeOnTheScreen();
  });

  test('can be retried after a network error', async () => {
    const token = await createMagicToken();
    failRequests(/POST \/auth\/magic\/accept/);
    launchWithLink(`magic/${token}`);
    await screen.findByText('We could not sign you in');
    restoreRequests();

    await pressButton('Try again');

    expect(await screen.findByLabelText('Mehr')).toBeOnTheScreen();
  });
});

describe('a sign-in link opened while signed in', () => {
  let currentUser;
  let device;

  function openLink(path) {
    act(() => device.controls.openLink(`domelda://${path}`));
  }

  beforeEach(async () => {
    const { organisation, unit } = await createResidentFixture(server);
    currentUser = await createResident(organisation, unit, { language: 'en' });
    device = await renderSignedInApp(currentUser);
  });

  test('switches the account after a confirmation', async () => {
    openLink(`magic/${await createMagicToken()}`);

    await pressButton('Continue with this link');

    expect(await screen.findByLabelText('Mehr')).toBeOnTheScreen();
  });

  test('stays unused when the user declines', async () => {
    const token = await createMagicToken();
    openLink(`magic/${token}`);

    await pressButton('Stay signed in');

    const response = await postAuth(server, 'magic/accept', { token });
    expect(response.status).toBe(200);
  });

  test('returns to the tabs when it is for the same account', async () => {
    openLink(`magic/${await requestMagicToken(server, currentUser.email)}`);

    await pressButton('Continue with this link');

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });

  test('asks before showing an invite', async () => {
    openLink(`invite/${await createInviteToken()}`);

    expect(await screen.findByText('Switch account?')).toBeOnTheScreen();
  });
});

test('a thread link opened while signed out is followed after sign-in', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  launchWithLink(`threads/${ticket.threadId}`);

  await submitSignIn(resident);

  expect(await screen.findByRole('button', { name: 'Indietro' })).toBeTruthy();
});

test.each(['unknown/path', 'invite/', 'magic/%E0%A4%A'])(
  'the malformed link %s opens Sign-in',
  async path => {
    launchWithLink(path);

    expect(await screen.findByText('Sign in')).toBeOnTheScreen();
  },
);
