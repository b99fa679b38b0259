import { MAX_DOCUMENT_BYTES, MESSAGE_LENGTH } from '@domelda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as bubbleModule from '../../../src/components/threads/Bubble';
import { createProvider } from '../../helpers/directoryFixtures';
import {
  createTicketFixture,
  createWorkOrder,
  getMessages,
  sendMessage,
  updateTicket,
} from '../../helpers/ticketFixtures';
import { failRequests, restoreRequests } from '../support/failRequests';
import { pressButton } from '../support/formActions';
import { getText, restartApp } from '../support/renderApp';
import { server } from '../support/server';
import {
  findCaption,
  getComposerInput,
  getThreadText,
  openThread,
  pressThreadButton,
  pressSend,
  typeAndSend,
} from './support/threadActions';

const MESSAGE_TEXT = 'Sono a casa domani mattina.';

async function openResidentThread() {
  const fixture = await createTicketFixture(server);
  const device = await openThread(fixture.resident, fixture.ticket.threadId);
  return { ...fixture, device };
}

// Queues a message offline, and closes the ticket before the device reconnects.
async function createFailedEntry() {
  const { manager, ticket, device } = await openResidentThread();
  act(() => device.controls.setOnline(false));
  typeAndSend(MESSAGE_TEXT);
  await screen.findByText(getThreadText('delivery.pending'));
  await updateTicket(manager, ticket.id, { status: 'closed' });
  act(() => device.controls.setOnline(true));
  await screen.findByText(getText('errors:codes.ticket_closed'));
  return device;
}

test('the composer says that a provider without an account is reached by e-mail', async () => {
  const { organisation, manager, ticket } = await createTicketFixture(server);
  const provider = await createProvider(organisation, { language: 'pl' });
  const workOrder = await createWorkOrder(manager, ticket.id, provider.id);

  await openThread(manager, workOrder.threadId);

  expect(
    screen.getByText('An Nowak Sanitär · per E-Mail · übersetzt auf Polnisch'),
  ).toBeOnTheScreen();
});

test('a double tap sends one message', async () => {
  const { resident, ticket } = await openResidentThread();

  typeAndSend(MESSAGE_TEXT);
  pressSend();

  await findCaption('delivery.sent');
  expect(screen.getAllByText(MESSAGE_TEXT)).toHaveLength(1);
  expect(await getMessages(resident, ticket.threadId)).toHaveLength(1);
});

test('a text over the limit stays in the composer with the reason', async () => {
  await openResidentThread();
  const longText = 'a'.repeat(MESSAGE_LENGTH.max + 1);

  typeAndSend(longText);

  await screen.findByText(
    getText('errors:fields.too_long', { count: MESSAGE_LENGTH.max }),
  );
  expect(getComposerInput()).toHaveDisplayValue(longText);
});

test('a full storage keeps the text in the composer', async () => {
  const { device } = await openResidentThread();
  device.controls.setStorageFull(true);

  typeAndSend(MESSAGE_TEXT);

  await screen.findByText(getText('errors:codes.storage_full'));
  expect(getComposerInput()).toHaveDisplayValue(MESSAGE_TEXT);
});

test('a draft survives a restart', async () => {
  const { device } = await openResidentThread();
  await act(async () => fireEvent.changeText(getComposerInput(), MESSAGE_TEXT));

  restartApp(device);

  expect(await screen.findByDisplayValue(MESSAGE_TEXT)).toBeOnTheScreen();
});

test('typing re-renders no message', async () => {
  const renderBubble = jest.spyOn(bubbleModule, 'default');
  const { resident, ticket } = await createTicketFixture(server);
  await sendMessage(resident, ticket.threadId, MESSAGE_TEXT);
  await openThread(resident, ticket.threadId);
  await waitFor(() => expect(renderBubble).toHaveBeenCalled());
  renderBubble.mockClear();

  fireEvent.changeText(getComposerInput(), 'Grazie');

  expect(getComposerInput()).toHaveDisplayValue('Grazie');
  expect(renderBubble).not.toHaveBeenCalled();
});

test('a PDF is sent without a text', async () => {
  const { resident, ticket, device } = await openResidentThread();
  device.controls.setNextDocument(
    device.controls.createPdf({ name: 'Preventivo.pdf' }),
  );
  await pressThreadButton('files.attach');
  await screen.findByText('Preventivo.pdf');

  pressSend();

  await findCaption('delivery.sent');
  const [message] = await getMessages(resident, ticket.threadId);
  expect(message.files).toMatchObject([{ fileName: 'Preventivo.pdf' }]);
});

test('a PDF over the size limit is refused before it is stored', async () => {
  const { device } = await openResidentThread();
  device.controls.setNextDocument(
    device.controls.createPdf({ sizeBytes: MAX_DOCUMENT_BYTES + 1 }),
  );

  await pressThreadButton('files.attach');

  await screen.findByText(
    getThreadText('files.tooLarge', { maxSize: '20 MB' }),
  );
  expect(device.controls.getStoredPaths()).toEqual([]);
});

test('the text of a failed message can be copied', async () => {
  const device = await createFailedEntry();

  await pressThreadButton('actions.copy');

  expect(device.controls.getClipboardText()).toBe(MESSAGE_TEXT);
});

test('a failed message is sent by a retry', async () => {
  await openResidentThread();
  failRequests(/^POST .*\/messages$/, 400);
  typeAndSend(MESSAGE_TEXT);
  await findCaption('delivery.failed');
  restoreRequests();

  await pressButton(getText('actions.retry'));

  expect(
    await screen.findByText(`· ${getThreadText('delivery.sent')}`, {
      exact: false,
    }),
  ).toBeOnTheScreen();
});

test('a failed message is discarded after a confirmation', async () => {
  await createFailedEntry();

  fireEvent.press(screen.getByText(getText('actions.discard')));
  await pressThreadButton('discard.confirm');

  await waitFor(() =>
    expect(screen.queryAllByText(MESSAGE_TEXT).length).toBe(0),
  );
});

test('a closed ticket has no composer', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  await updateTicket(manager, ticket.id, { status: 'closed' });

  await openThread(resident, ticket.threadId);

  expect(screen.getByText(getThreadText('readOnly.notice'))).toBeOnTheScreen();
  expect(
    screen.queryByLabelText(getThreadText('composer.label')),
  ).not.toBeOnTheScreen();
});
