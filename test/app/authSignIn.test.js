import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { listSentEmails } from '../helpers/accountFixtures';
import {
  createProvider,
  createProviderUser,
  createResidentFixture,
} from '../helpers/directoryFixtures';
import { createTicketFixture, sendMessage } from '../helpers/ticketFixtures';
import { failRequests } from './support/failRequests';
import { fillField, pressButton, submitSignIn } from './support/formActions';
import { renderApp, renderSignedInApp, restartApp } from './support/renderApp';
import { server } from './support/server';

test.each([
  ['manager', 'Mehr'],
  ['resident', 'Home'],
  ['provider', 'Orders'],
])('a %s signs in to the tabs of that role', async (role, expectedTab) => {
  const { organisation, manager, resident } =
    await createResidentFixture(server);
  const provider = await createProviderUser(
    organisation,
    await createProvider(organisation),
    { language: 'en' },
  );
  renderApp();

  await submitSignIn({ manager, resident, provider }[role]);

  expect(await screen.findByLabelText(expectedTab)).toBeOnTheScreen();
});

test('case and surrounding spaces of the e-mail address are ignored', async () => {
  const { resident } = await createResidentFixture(server);
  renderApp();

  await submitSignIn({
    ...resident,
    email: ` ${resident.email.toUpperCase()} `,
  });

  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
});

test('a wrong password shows the reason and keeps the e-mail address', async () => {
  const { resident } = await createResidentFixture(server);
  renderApp();

  await submitSignIn({ ...resident, password: randomUUID() });

  await screen.findByText('The e-mail address or password is not correct.');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    resident.email,
  );
});

test('an unreachable server is reported', async () => {
  failRequests(/POST \/auth\/login/);
  renderApp();

  await submitSignIn({ email: 'mara@example.org', password: randomUUID() });

  expect(
    await screen.findByText(/The server cannot be reached/),
  ).toBeOnTheScreen();
});

test('the password can be revealed', async () => {
  renderApp();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('a sign-in link is requested without a password', async () => {
  const { resident } = await createResidentFixture(server);
  renderApp();

  await fillField('E-mail address', resident.email);
  await pressButton('E-mail me a sign-in link');

  await screen.findByText('Check your e-mail');
  expect(await listSentEmails(server, resident.email)).toHaveLength(1);
});

test('a sign-in link needs a valid e-mail address', async () => {
  renderApp();

  await fillField('E-mail address', 'mara');
  await pressButton('E-mail me a sign-in link');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('an ended session returns to Sign-in with a note', async () => {
  const { resident } = await createResidentFixture(server);
  const device = await renderSignedInApp(resident);
  await resident.client.post('/auth/logout');

  restartApp(device);

  expect(await screen.findByText(/La sessione è scaduta/)).toBeOnTheScreen();
});

test('the messages tab names the number of unread threads', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await sendMessage(manager, ticket.threadId, 'Wir kommen morgen.');

  await renderSignedInApp(resident);

  expect(
    await screen.findByLabelText('Messaggi, 1 non letto'),
  ).toBeOnTheScreen();
});
