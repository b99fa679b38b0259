import { DEFAULT_PAGE_SIZE } from '@domelda/domain';
import { useCounts } from '../../../src/hooks/useAccount';
import { useMessages } from '../../../src/hooks/useMessages';
import { useTicketRoom, useTickets } from '../../../src/hooks/useTickets';
import { refreshTicketQueries } from '../../../src/services/cache/ticketCache';
import { getBody } from '../../helpers/apiClient';
import { createResidentFixture } from '../../helpers/directoryFixtures';
import { waitForJobs } from '../../helpers/jobs';
import {
  createTicket,
  createTicketFixture,
  sendMessage,
} from '../../helpers/ticketFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import { setAppState } from '../support/appState';
import { failRequests } from '../support/failRequests';
import { server } from '../support/server';
import { delayNextResponse, recordRequests } from './support/interceptRequests';
import { enqueueMessage, waitForNoPendingEntry } from './support/queueActions';
import {
  renderDataHook,
  services,
  startSignedIn,
  waitForIdleQueries,
} from './support/runningServices';

const PAGE_REQUEST = /GET \/threads\/.*\/messages/;

// Opens the resident's thread, and waits for the refetch that follows the join.
async function openThread(messageCount) {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const { threadId } = ticket;
  for (let number = 1; number <= messageCount; number += 1) {
    await sendMessage(manager, threadId, String(number));
  }
  await waitForJobs(server);
  const pageRequests = recordRequests(PAGE_REQUEST);
  const device = await startSignedIn(resident);
  const { result } = renderDataHook(() => {
    useTicketRoom(ticket.id);
    return useMessages(threadId);
  });
  await waitUntil(() => pageRequests.length === 2 && !result.current.isPending);
  await waitForIdleQueries();
  await waitUntil(() => result.current.fetchStatus === 'idle');
  return { device, manager, resident, result, threadId };
}

function waitForMessageCount(result, expectedCount) {
  return waitUntil(() => result.current.items.length === expectedCount);
}

test('a message and then its translation appear in the open thread', async () => {
  const { manager, result, threadId } = await openThread(0);

  await sendMessage(manager, threadId, 'Wir kommen morgen vorbei');

  const translatedText = await waitUntil(
    () => result.current.items[0]?.translatedText,
  );
  expect(translatedText).toBe('[it] Wir kommen morgen vorbei');
});

test('a new message refetches no page of older ones', async () => {
  const { manager, result, threadId } = await openThread(1);
  const pageRequests = recordRequests(PAGE_REQUEST);

  await sendMessage(manager, threadId, 'Danke');
  await waitForMessageCount(result, 2);
  await enqueueMessage(threadId, { text: 'Grazie' });
  await waitForMessageCount(result, 3);

  expect(pageRequests).toEqual([]);
});

test('an older message keeps its identity when a new one arrives', async () => {
  const { manager, result, threadId } = await openThread(1);
  const [olderMessage] = result.current.items;

  await sendMessage(manager, threadId, 'Danke');
  await waitForMessageCount(result, 2);

  expect(result.current.items[1]).toBe(olderMessage);
});

test('messages that arrive while an older page loads leave no gap', async () => {
  const messageCount = DEFAULT_PAGE_SIZE + 1;
  const { manager, result, threadId } = await openThread(messageCount);
  const pageInFlight = delayNextResponse(PAGE_REQUEST);
  result.current.fetchNextPage();
  const releaseResponse = await pageInFlight;

  await sendMessage(manager, threadId, 'Danke');
  await enqueueMessage(threadId, { text: 'Grazie' });
  await waitForNoPendingEntry();
  releaseResponse();
  await waitForMessageCount(result, messageCount + 2);

  expect(
    result.current.items.map(item => item.sequenceNumber).reverse(),
  ).toEqual(
    Array.from({ length: messageCount + 2 }, (value, index) => index + 1),
  );
});

test("a late response to a send does not replace the message's translation", async () => {
  const { manager, result, threadId } = await openThread(0);
  const responseInFlight = delayNextResponse(/POST .*messages/);
  await enqueueMessage(threadId, { text: 'Grazie mille, a domani' });
  const releaseResponse = await responseInFlight;
  await waitUntil(() => result.current.items[0]?.translations.de);

  releaseResponse();
  await waitForNoPendingEntry();
  await sendMessage(manager, threadId, 'Danke');
  await waitForMessageCount(result, 2);

  expect(result.current.items[1].translationPending).toBe(false);
});

test('a message that cannot be fetched alone arrives with its page', async () => {
  const { manager, result, threadId } = await openThread(0);
  failRequests(/GET \/messages/, 503);

  await sendMessage(manager, threadId, 'Danke');
  await waitForMessageCount(result, 1);

  expect(result.current.items[0].text).toBe('Danke');
});

test('returning to the foreground fetches the messages that were missed', async () => {
  const { manager, result, threadId } = await openThread(0);
  setAppState('background');
  await sendMessage(manager, threadId, 'Danke');

  setAppState('active');
  await waitForMessageCount(result, 1);

  expect(result.current.items[0].text).toBe('Danke');
});

test('the room is joined again after the network returns', async () => {
  const { device, manager, result, threadId } = await openThread(0);
  const pageRequests = recordRequests(PAGE_REQUEST);
  device.controls.setOnline(false);
  device.controls.setOnline(true);
  await waitUntil(() => pageRequests.length === 2);
  await waitForIdleQueries();

  await sendMessage(manager, threadId, 'Danke');
  await waitForMessageCount(result, 1);

  expect(result.current.items[0].text).toBe('Danke');
});

test('the socket reconnects after the server has closed it', async () => {
  const { manager, resident, result, threadId } = await openThread(0);
  const [session] = await server
    .database('sessions')
    .where({ userId: resident.id });

  server.realtime.disconnectSession(session.id);
  await sendMessage(manager, threadId, 'Danke');
  await waitForMessageCount(result, 1);

  expect(result.current.items[0].text).toBe('Danke');
});

test("a change during a list's first fetch is not lost", async () => {
  const { manager, resident } = await createResidentFixture(server);
  await startSignedIn(manager);
  setAppState('background');
  const firstFetch = delayNextResponse(/GET \/tickets/);
  const { result } = renderDataHook(() => useTickets());
  const releaseResponse = await firstFetch;

  const { id } = await createTicket(resident);
  refreshTicketQueries(services.queryClient, [id]);
  releaseResponse();

  expect(await waitUntil(() => result.current.items[0])).toMatchObject({ id });
});

test('the unread count drops when the thread is read on another device', async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const { sequenceNumber } = await sendMessage(
    manager,
    ticket.threadId,
    'Danke',
  );
  await startSignedIn(resident);
  const { result } = renderDataHook(() => useCounts().data?.unreadThreadCount);
  await waitUntil(() => result.current === 1);

  await getBody(
    resident.client.post(`/threads/${ticket.threadId}/read`, {
      sequenceNumber,
    }),
  );
  await waitUntil(() => result.current !== 1);

  expect(result.current).toBe(0);
});
