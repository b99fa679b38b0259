import { DEFAULT_PAGE_SIZE } from '@domelda/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createResident } from '../../helpers/directoryFixtures';
import { waitForJobs } from '../../helpers/jobs';
import { uploadPdf } from '../../helpers/mediaFixtures';
import {
  createThreadsFixture,
  createTicketFixture,
  getThread,
  markThreadRead,
  sendMessage,
} from '../../helpers/ticketFixtures';
import { pressText } from '../support/formActions';
import { server } from '../support/server';
import {
  findCaption,
  getComposerInput,
  getThreadText,
  openThread,
  pressThreadButton,
  setViewableRows,
  typeAndSend,
} from './support/threadActions';

const REPLY_TEXT = 'Wir kümmern uns heute darum.';

// The manager opens the reporter's thread, which has messageCount unread messages.
async function openUnreadThread(messageCount) {
  const { manager, resident, ticket } = await createTicketFixture(server);
  for (let index = 1; index <= messageCount; index += 1) {
    await sendMessage(resident, ticket.threadId, `(${index})`);
  }
  await openThread(manager, ticket.threadId);
  await screen.findByText(getThreadText('list.firstUnread'));
  return { manager, threadId: ticket.threadId };
}

test('the first unread message is loaded from beyond the first page', async () => {
  await openUnreadThread(DEFAULT_PAGE_SIZE + 2);

  expect(screen.getByText('(1)')).toBeOnTheScreen();
});

test('an unread thread that fits the screen is shown without a scroll', async () => {
  await openUnreadThread(1);
  const list = screen.getByTestId('message-list');

  fireEvent(list, 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  fireEvent(list, 'contentSizeChange', 390, 500);

  expect(screen.getByText('(1)')).toBeVisible();
});

test('the read marker moves only to the newest message on screen', async () => {
  const { manager, threadId } = await openUnreadThread(3);

  setViewableRows({ hiddenRowCount: 1 });

  await waitFor(async () =>
    expect(await getThread(manager, threadId)).toMatchObject({
      readSequenceNumber: 2,
    }),
  );
});

test('the read marker stays while the app is in the background', async () => {
  const { manager, threadId } = await openUnreadThread(1);
  AppState.currentState = 'background';

  setViewableRows();

  // The reply's round trip ends after that of any read request.
  typeAndSend(REPLY_TEXT);
  await findCaption('delivery.sent');
  expect(await getThread(manager, threadId)).toMatchObject({
    readSequenceNumber: 0,
  });
});

test('a reply does not answer a message that was not on screen', async () => {
  const { manager, threadId } = await openUnreadThread(2);
  setViewableRows({ hiddenRowCount: 1 });

  typeAndSend(REPLY_TEXT);

  await findCaption('delivery.sent');
  expect((await getThread(manager, threadId)).needsReplySince).not.toBeNull();
});

test('"No reply needed" answers the messages on screen', async () => {
  const { manager, threadId } = await openUnreadThread(2);
  setViewableRows();

  await pressThreadButton('needsReply.dismiss');

  await waitFor(async () =>
    expect(await getThread(manager, threadId)).toMatchObject({
      needsReplySince: null,
    }),
  );
});

test('an own message changes from Sent to Read', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const message = await sendMessage(manager, ticket.threadId, REPLY_TEXT);
  await openThread(manager, ticket.threadId);
  await findCaption('delivery.sent');

  await markThreadRead(resident, ticket.threadId, message.sequenceNumber);

  expect(await findCaption('delivery.read')).toBeOnTheScreen();
});

test('a message shows that its e-mail was refused', async () => {
  const { manager, workOrder } = await createThreadsFixture(server);
  const { id } = await sendMessage(manager, workOrder.threadId, REPLY_TEXT);
  await server.database('messages').where({ id }).update({ emailFailed: true });

  await openThread(manager, workOrder.threadId);

  expect(await findCaption('delivery.emailFailed')).toBeOnTheScreen();
});

test('a phone number in a message can be called', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  await sendMessage(
    resident,
    ticket.threadId,
    'Il mio numero è 0171 3920001, grazie.',
  );
  const device = await openThread(resident, ticket.threadId);

  fireEvent.press(await screen.findByRole('link', { name: '0171 3920001' }));

  expect(device.controls.getOpenedUrls()).toEqual(['tel:01713920001']);
});

test('forwarding appends the translated text and the PDF to a draft', async () => {
  const { manager, providerUser, workOrder, ownerThread } =
    await createThreadsFixture(server);
  const quoteText = 'Nowy syfon kosztuje 85 euro, oferta jest w załączniku.';
  await sendMessage(providerUser, workOrder.threadId, quoteText, {
    fileKeys: [await uploadPdf(providerUser, 'Oferta.pdf')],
  });
  await waitForJobs(server);
  await openThread(manager, ownerThread.id);
  fireEvent.changeText(getComposerInput(), 'Das Angebot:');
  fireEvent.press(await screen.findByRole('tab', { name: /Nowak Sanitär/ }));

  await pressThreadButton('actions.title');
  await pressThreadButton('actions.forward');
  fireEvent.press(await screen.findByRole('button', { name: /Oliver Hayes/ }));

  expect(
    await screen.findByDisplayValue(`Das Angebot:\n\n[de] ${quoteText}`),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      getThreadText('files.remove', { name: 'Oferta.pdf' }),
    ),
  ).toBeOnTheScreen();
});

test('bringing in a resident opens a thread with them', async () => {
  const { organisation, manager, unit, ticket } =
    await createTicketFixture(server);
  await createResident(organisation, unit, {
    displayName: 'Oliver Hayes',
    isOwner: true,
  });
  await openThread(manager, ticket.threadId);

  await pressThreadButton('addResident.title');
  fireEvent.press(
    await screen.findByLabelText(getThreadText('addResident.resident'), {
      exact: false,
    }),
  );
  await pressText('Oliver Hayes');
  fireEvent.changeText(
    await screen.findByLabelText(getThreadText('addResident.subject')),
    'Freigabe der Reparatur',
  );
  await pressThreadButton('addResident.submit');

  expect(
    await screen.findByRole('tab', { name: 'Oliver Hayes', selected: true }),
  ).toBeOnTheScreen();
});

test('a resident who is not the reporter sees the translated subject', async () => {
  const { owner, ownerThread } = await createThreadsFixture(server);

  await openThread(owner, ownerThread.id);

  expect(
    await screen.findByText(`[en] ${ownerThread.subject}`),
  ).toBeOnTheScreen();
});
