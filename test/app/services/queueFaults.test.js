import fc from 'fast-check';
import { getItems } from '../../helpers/apiClient';
import {
  createTicket,
  createTicketFixture,
  getMessages,
  getTicket,
  updateTicket,
} from '../../helpers/ticketFixtures';
import { waitUntil } from '../../helpers/waitUntil';
import { createNetworkError, interceptRequests } from '../support/failRequests';
import { server } from '../support/server';
import {
  enqueueMessage,
  enqueueTicket,
  getEntries,
  storePhoto,
} from './support/queueActions';
import {
  getSession,
  getUserServices,
  signIn,
  startServices,
  startSignedIn,
} from './support/runningServices';

const SEED = 20270107;
const RUN_COUNT = 15;

const photoCount = fc.nat(2);
const messageAction = fc.record({
  type: fc.constant('message'),
  ticketIndex: fc.nat(1),
  photoCount,
});
const action = fc.oneof(
  { weight: 6, arbitrary: messageAction },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('ticket'), photoCount }),
  },
  fc.constant({ type: 'closeTicket' }),
);
// Each batch is queued offline and then sent.
const batches = fc.array(fc.array(action, { minLength: 2, maxLength: 6 }), {
  minLength: 1,
  maxLength: 2,
});
// One fault for each write request, in order. Later requests succeed.
const faults = fc.array(
  fc.constantFrom(
    'none',
    'lostRequest',
    'lostResponse',
    'serverError',
    'gatewayTimeout',
    'unauthorized',
    'restart',
  ),
  { minLength: 4, maxLength: 14 },
);

// Returns an array that collects the responses that wait for a restart of the app.
function injectFaults(faultNames) {
  const remainingFaultNames = [...faultNames];
  const suspendedResponses = [];
  const handlersByFaultName = {
    none: forwardRequest => forwardRequest(),
    lostRequest: () => Promise.reject(createNetworkError()),
    async lostResponse(forwardRequest) {
      await forwardRequest();
      throw createNetworkError();
    },
    serverError: () => new Response('', { status: 500 }),
    async gatewayTimeout(forwardRequest) {
      await forwardRequest();
      return new Response('', { status: 504 });
    },
    unauthorized: () => new Response('', { status: 401 }),
    async restart(forwardRequest) {
      const response = await forwardRequest();
      await new Promise(resolve => suspendedResponses.push({ resolve }));
      return response;
    },
  };
  interceptRequests(/POST \/(media|tickets|threads)/, forwardRequest =>
    handlersByFaultName[remainingFaultNames.shift() ?? 'none'](forwardRequest),
  );
  return suspendedResponses;
}

// Restarts the app and signs in again as the faults require, and skips the backoff.
async function sendPendingEntries({ device, resident, suspendedResponses }) {
  device.controls.setOnline(true);
  await waitUntil(async () => {
    const responses = suspendedResponses.splice(0);
    if (responses.length > 0) {
      await startServices(device);
      responses.forEach(({ resolve }) => resolve());
    }
    if (getSession().status === 'signedOut') {
      await signIn(resident);
      return false;
    }
    getUserServices().offlineQueue.flushQueue();
    return getEntries().every(({ status }) => status === 'failed');
  });
  device.controls.setOnline(false);
}

// Returns what the user sent as { threadId, text, photoCount }; a new ticket has no threadId.
async function runBatches(fixture, actionBatches) {
  const { manager, tickets, unit } = fixture;
  const submissions = [];
  let isTicketClosed = false;
  for (const actions of actionBatches) {
    const batchSubmissions = [];
    for (const { type, ticketIndex, photoCount: length } of actions) {
      if (type !== 'closeTicket') {
        const text = `Testo numero ${submissions.length + batchSubmissions.length}`;
        const threadId = tickets[ticketIndex]?.threadId;
        const photos = await Promise.all(Array.from({ length }, storePhoto));
        await (threadId
          ? enqueueMessage(threadId, { text, photos })
          : enqueueTicket(unit, { originalText: text, photos }));
        batchSubmissions.push({ threadId, text, photoCount: length });
      } else if (!isTicketClosed) {
        await updateTicket(manager, tickets[0].id, { status: 'closed' });
        isTicketClosed = true;
      }
    }
    await sendPendingEntries(fixture);
    for (const submission of batchSubmissions) {
      const isRefused =
        isTicketClosed && submission.threadId === tickets[0].threadId;
      submissions.push({ ...submission, isRefused });
    }
  }
  return submissions;
}

function getExpectedRecords(submissions, threadId) {
  return submissions
    .filter(
      submission => submission.threadId === threadId && !submission.isRefused,
    )
    .map(submission => [submission.text, submission.photoCount]);
}

async function getNewTickets({ resident, tickets }) {
  const summaries = await getItems(resident.client.get('/tickets'));
  const newSummaries = summaries.filter(({ id }) =>
    tickets.every(ticket => ticket.id !== id),
  );
  return Promise.all(newSummaries.map(({ id }) => getTicket(resident, id)));
}

async function assertDelivery(actionBatches, faultNames) {
  const { manager, resident, ticket, unit } = await createTicketFixture(server);
  const tickets = [ticket, await createTicket(resident)];
  const device = await startSignedIn(resident, { isOnline: false });
  const suspendedResponses = injectFaults(faultNames);
  const fixture = {
    device,
    manager,
    resident,
    suspendedResponses,
    tickets,
    unit,
  };

  const submissions = await runBatches(fixture, actionBatches);

  for (const { threadId } of tickets) {
    const messages = await getMessages(resident, threadId);
    expect(
      messages.map(({ text, photoKeys }) => [text, photoKeys.length]),
    ).toEqual(getExpectedRecords(submissions, threadId));
  }
  const newTickets = await getNewTickets(fixture);
  expect(
    newTickets
      .map(({ originalText, photoKeys }) => [originalText, photoKeys.length])
      .sort(),
  ).toEqual(getExpectedRecords(submissions, undefined).sort());
  expect(
    getEntries().map(({ body, error }) => [body.text, error.code]),
  ).toEqual(
    submissions
      .filter(({ isRefused }) => isRefused)
      .map(({ text }) => [text, 'ticket_closed']),
  );
}

test('every entry arrives once, in order and with its photos, or fails with its text', async () => {
  await fc.assert(fc.asyncProperty(batches, faults, assertDelivery), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
});
