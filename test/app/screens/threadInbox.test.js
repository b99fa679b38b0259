import { fireEvent, screen } from '@testing-library/react-native';
import { waitForJobs } from '../../helpers/jobs';
import {
  createWorkOrderFixture,
  sendMessage,
} from '../../helpers/ticketFixtures';
import { pressTab, pressText } from '../support/formActions';
import { getText, renderSignedInApp } from '../support/renderApp';
import { server } from '../support/server';
import { getThreadText } from './support/threadActions';

const GERMAN_TEXT = 'Der Installateur kommt am Freitag.';

async function openInbox(user) {
  await renderSignedInApp(user);
  await pressTab(
    getText(user.role === 'manager' ? 'tabs.inbox' : 'tabs.messages'),
  );
}

test('a new message appears as a preview in the language of the reader', async () => {
  const { manager, resident, ticket } = await createWorkOrderFixture(server);
  await openInbox(resident);
  await screen.findByText(getThreadText('list.noMessages'));

  await sendMessage(manager, ticket.threadId, GERMAN_TEXT);

  expect(await screen.findByText(`[it] ${GERMAN_TEXT}`)).toBeOnTheScreen();
});

test('the Needs reply filter omits a thread that nobody waits in', async () => {
  const { manager, resident, provider } = await createWorkOrderFixture(server);
  await openInbox(manager);
  await screen.findByText(provider.companyName);

  fireEvent.press(
    await screen.findByText(`${getThreadText('inbox.filters.needsReply')} 1`),
  );

  await screen.findByText(resident.displayName);
  expect(screen.queryByText(provider.companyName)).not.toBeOnTheScreen();
});

test('a row of a provider opens the work order', async () => {
  const { providerUser, workOrder } = await createWorkOrderFixture(server, {
    note: GERMAN_TEXT,
  });
  await waitForJobs(server);
  await openInbox(providerUser);

  await pressText(`[pl] ${GERMAN_TEXT}`);

  await screen.findByTestId('message-list');
  expect(screen.getByText(workOrder.ticket.address)).toBeOnTheScreen();
});
