import { useSubmitTicket } from '../../../src/hooks/useOfflineQueue';
import { getItems } from '../../helpers/apiClient';
import { createResidentFixture } from '../../helpers/directoryFixtures';
import {
  buildTicketInput,
  createTicket,
  createTicketFixture,
  updateTicket,
} from '../../helpers/ticketFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import {
  failRequests,
  interceptRequests,
  restoreRequests,
} from '../support/failRequests';
import { server } from '../support/server';
import { dropNextResponse } from './support/interceptRequests';
import {
  enqueueMessage,
  enqueueTicket,
  getEntries,
  getSentTexts,
  storePhoto,
  waitForNoPendingEntry,
} from './support/queueActions';
import {
  getUserServices,
  renderDataHook,
  startServices,
  startSignedIn,
} from './support/runningServices';

test('a double tap on Send creates one message', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  await startSignedIn(resident);
  const { draftStore, offlineQueue } = getUserServices();
  draftStore.updateDraft(ticket.threadId, { text: 'Grazie' });

  await Promise.all([
    offlineQueue.sendDraft(ticket.threadId),
    offlineQueue.sendDraft(ticket.threadId),
  ]);
  await waitForNoPendingEntry();

  expect(await getSentTexts(resident, ticket.threadId)).toEqual(['Grazie']);
});

test('a double tap on Submit creates one ticket', async () => {
  const { resident, unit } = await createResidentFixture(server);
  await startSignedIn(resident);
  const submitTicket = renderDataHook(useSubmitTicket).result.current;
  const { id, ...fields } = buildTicketInput(unit);

  await Promise.all([submitTicket(fields), submitTicket(fields)]);
  await waitForNoPendingEntry();

  expect(await getItems(resident.client.get('/tickets'))).toHaveLength(1);
});

test('a message whose response was lost is stored once and leaves the queue', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  await startSignedIn(resident);
  dropNextResponse(/POST .*messages/);

  await enqueueMessage(ticket.threadId, { text: 'Grazie' });
  await waitForNoPendingEntry();

  expect(await getSentTexts(resident, ticket.threadId)).toEqual(['Grazie']);
  expect(getEntries()).toEqual([]);
});

test('a message with photos arrives before the short one that followed it', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  const device = await startSignedIn(resident, { isOnline: false });
  const photos = [await storePhoto(), await storePhoto()];
  await enqueueMessage(ticket.threadId, { text: 'Ecco le foto', photos });
  await enqueueMessage(ticket.threadId, { text: 'Grazie' });

  device.controls.setOnline(true);
  await waitForNoPendingEntry();

  expect(await getSentTexts(resident, ticket.threadId)).toEqual([
    'Ecco le foto',
    'Grazie',
  ]);
});

test('a ticket that was submitted offline is sent after a restart', async () => {
  const { resident, unit } = await createResidentFixture(server);
  const device = await startSignedIn(resident, { isOnline: false });
  const id = await enqueueTicket(unit);

  await startServices(device);
  device.controls.setOnline(true);
  await waitForNoPendingEntry();

  expect(await getItems(resident.client.get('/tickets'))).toMatchObject([
    { id },
  ]);
});

test.each([429, 500, 503])(
  'status %i is retried automatically',
  async status => {
    const { resident, ticket } = await createTicketFixture(server);
    await startSignedIn(resident);
    const statuses = [status, status];
    interceptRequests(/POST .*messages/, forwardRequest =>
      statuses.length > 0
        ? new Response('', { status: statuses.pop() })
        : forwardRequest(),
    );

    await enqueueMessage(ticket.threadId, { text: 'Grazie' });
    await waitForNoPendingEntry();

    expect(await getSentTexts(resident, ticket.threadId)).toEqual(['Grazie']);
  },
);

test('a thread that keeps failing does not delay another thread', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  const { threadId: otherThreadId } = await createTicket(resident);
  await startSignedIn(resident);
  failRequests(new RegExp(`POST /threads/${ticket.threadId}`), 500);

  await enqueueMessage(ticket.threadId, { text: 'Primo' });
  await enqueueMessage(otherThreadId, { text: 'Secondo' });
  await waitUntil(() => getEntries().length === 1);

  expect(await getSentTexts(resident, otherThreadId)).toEqual(['Secondo']);
});

test('a message for a ticket that was closed fails with the reason and its text', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const device = await startSignedIn(resident, { isOnline: false });
  await enqueueMessage(ticket.threadId, { text: 'Perde ancora' });
  await updateTicket(manager, ticket.id, { status: 'closed' });

  device.controls.setOnline(true);
  await waitForNoPendingEntry();

  expect(getEntries()).toMatchObject([
    {
      status: 'failed',
      error: { status: 409, code: 'ticket_closed' },
      body: { text: 'Perde ancora' },
    },
  ]);
});

test('a failed message does not block the next one in its thread', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  await startSignedIn(resident);

  await enqueueMessage(ticket.threadId, { text: 'a'.repeat(4001) });
  await enqueueMessage(ticket.threadId, { text: 'Grazie' });
  await waitForNoPendingEntry();

  expect(await getSentTexts(resident, ticket.threadId)).toEqual(['Grazie']);
});

test('retryEntry sends a failed message', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  await startSignedIn(resident);
  failRequests(/POST .*messages/, 403);
  await enqueueMessage(ticket.threadId, { text: 'Grazie' });
  await waitForNoPendingEntry();
  restoreRequests();

  getUserServices().offlineQueue.retryEntry(getEntries()[0].id);
  await waitForNoPendingEntry();

  expect(await getSentTexts(resident, ticket.threadId)).toEqual(['Grazie']);
});

test('a discarded entry does not return after a restart', async () => {
  const { resident, unit } = await createResidentFixture(server);
  const device = await startSignedIn(resident, { isOnline: false });
  const id = await enqueueTicket(unit);

  await getUserServices().offlineQueue.discardEntry(id);
  await startServices(device);

  expect(getEntries()).toEqual([]);
});

test('with full storage, sending rejects and keeps the draft', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  const device = await startSignedIn(resident);
  device.controls.setStorageFull(true);

  const result = enqueueMessage(ticket.threadId, { text: 'Grazie' });

  await expect(result).rejects.toMatchObject({ code: 'storage_full' });
  expect(getUserServices().draftStore.getDraft(ticket.threadId).text).toBe(
    'Grazie',
  );
});

test('an entry is still sent when the storage fills up after it was queued', async () => {
  const { resident, ticket } = await createTicketFixture(server);
  const device = await startSignedIn(resident, { isOnline: false });
  await enqueueMessage(ticket.threadId, {
    text: 'Foto',
    photos: [await storePhoto()],
  });

  device.controls.setStorageFull(true);
  device.controls.setOnline(true);
  await waitForNoPendingEntry();

  expect(await getSentTexts(resident, ticket.threadId)).toEqual(['Foto']);
});
