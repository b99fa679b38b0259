import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fastCheck from 'fast-check';
import { getItems } from '../helpers/apiClient.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  createThreadsFixture,
  getHistory,
  getMessages,
  getTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

// Written out here, so that the test does not depend on the tables that it checks.
const TICKET_TRANSITIONS = {
  new: ['in_progress', 'waiting_provider', 'closed'],
  in_progress: ['waiting_provider', 'resolved', 'closed'],
  waiting_provider: ['in_progress', 'closed'],
  resolved: ['in_progress', 'closed'],
};
const WORK_ORDER_TRANSITIONS = {
  pending: ['accepted', 'declined', 'done', 'cancelled'],
  accepted: ['declined', 'done', 'cancelled'],
};
const USER_NAMES = ['manager', 'resident', 'owner', 'providerUser'];

// Each action returns a request, which the server may refuse.
const ACTIONS = {
  changeStatus: (client, { ticket, ticketStatus }) =>
    client.patch(`/tickets/${ticket.id}`, { status: ticketStatus }),
  toggleAssignee: (client, { ticket, manager, index }) =>
    client.patch(`/tickets/${ticket.id}`, {
      assigneeId: index % 2 ? manager.id : null,
    }),
  forwardTicket: (client, { ticket, provider, kind }) =>
    client.post('/work-orders', {
      id: randomUUID(),
      ticketId: ticket.id,
      providerId: provider.id,
      kind,
    }),
  changeWorkOrder: (client, { workOrder, workOrderStatus }) =>
    client.patch(`/work-orders/${workOrder.id}`, {
      status: workOrderStatus,
      declineReason: '0',
    }),
  sendText: (client, { thread, index }) =>
    client.post(`/threads/${thread.id}/messages`, {
      id: randomUUID(),
      text: '1',
      answeredSequenceNumber: index,
    }),
  readThread: (client, { thread, index }) =>
    client.post(`/threads/${thread.id}/read`, { sequenceNumber: index }),
  dismissThread: (client, { thread, index }) =>
    client.patch(`/threads/${thread.id}`, { answeredSequenceNumber: index }),
};

// Repeated values are more likely: most steps should succeed, and few close the ticket.
const stepArbitrary = fastCheck.record({
  actionName: fastCheck.constantFrom(
    ...Object.keys(ACTIONS),
    'sendText',
    'changeStatus',
    'changeStatus',
  ),
  userName: fastCheck.constantFrom(...USER_NAMES, 'manager', 'manager'),
  ticketStatus: fastCheck.constantFrom(
    'in_progress',
    'in_progress',
    'in_progress',
    'resolved',
    'resolved',
    'waiting_provider',
    'new',
    'closed',
  ),
  workOrderStatus: fastCheck.constantFrom(
    'accepted',
    'declined',
    'done',
    'cancelled',
  ),
  kind: fastCheck.constantFrom('enquiry', 'order'),
  index: fastCheck.nat(4),
});

// Returns the thread and sequence number that a manager's successful step answers.
function getAnswer(step, thread, providerThread) {
  if (['sendText', 'dismissThread'].includes(step.actionName)) {
    return {
      threadId: thread.id,
      sequenceNumber: Math.min(step.index, thread.lastSequenceNumber),
    };
  }
  if (
    step.actionName === 'changeWorkOrder' &&
    step.workOrderStatus === 'declined'
  ) {
    return {
      threadId: providerThread.id,
      sequenceNumber: providerThread.readSequenceNumber,
    };
  }
  return null;
}

async function runStep(fixture, step, answers) {
  const { client, role } = fixture[step.userName];
  const query = { ticketId: fixture.ticket.id };
  const threads = await getItems(client.get('/threads', query));
  const workOrders = await getItems(
    fixture.manager.client.get('/work-orders', query),
  );
  const thread = threads[step.index % threads.length];
  const workOrder = workOrders[step.index % workOrders.length];

  const response = await ACTIONS[step.actionName](client, {
    ...fixture,
    ...step,
    thread,
    workOrder,
  });

  assert.ok(response.status < 500, response.text);
  if (response.ok && role === 'manager') {
    answers.push(
      getAnswer(
        step,
        thread,
        threads.find(({ kind }) => kind === 'provider'),
      ),
    );
  }
}

// Replays history events, checking each transition, and returns the final status.
function replayStatuses(initialStatus, historyEvents, transitions) {
  let status = initialStatus;
  for (const { from, to } of historyEvents) {
    assert.equal(from, status);
    assert.ok(
      transitions[from]?.includes(to),
      `${from} to ${to} is not allowed`,
    );
    status = to;
  }
  return status;
}

async function assertTicketInvariants({ manager, ticket: { id: ticketId } }) {
  const ticket = await getTicket(manager, ticketId);
  const history = await getHistory(manager, ticketId);
  const statusEvents = history.filter(({ type }) => type === 'status');
  assert.equal(
    replayStatuses('new', statusEvents, TICKET_TRANSITIONS),
    ticket.status,
  );
  assert.equal(
    history.findLast(({ type }) => type === 'assigned')?.to ?? null,
    ticket.assigneeId,
  );

  for (const { id, status } of await getItems(
    manager.client.get('/work-orders', { ticketId }),
  )) {
    const updates = history.filter(
      ({ type, workOrderId }) =>
        type === 'provider_update' && workOrderId === id,
    );
    assert.equal(
      replayStatuses('pending', updates, WORK_ORDER_TRANSITIONS),
      status,
    );
    if (['resolved', 'closed'].includes(ticket.status)) {
      assert.ok(
        !['pending', 'accepted'].includes(status),
        `A ${ticket.status} ticket has a ${status} work order`,
      );
    }
  }
}

async function assertThreadInvariants(user, ticketId, answers) {
  for (const thread of await getItems(
    user.client.get('/threads', { ticketId }),
  )) {
    const messages = await getMessages(user, thread.id);
    const listIncomingAfter = sequenceNumber =>
      messages
        .slice(sequenceNumber)
        .filter(({ authorId }) => authorId !== user.id);
    assert.equal(
      thread.unreadCount,
      listIncomingAfter(thread.readSequenceNumber).length,
    );

    if (user.role === 'manager') {
      const answeredNumbers = answers
        .filter(answer => answer?.threadId === thread.id)
        .map(({ sequenceNumber }) => sequenceNumber);
      const isTicketUnanswered =
        thread.isReporterThread && answeredNumbers.length === 0;
      const firstUnanswered = isTicketUnanswered
        ? await getTicket(user, ticketId)
        : listIncomingAfter(Math.max(0, ...answeredNumbers))[0];
      assert.equal(
        thread.needsReplySince,
        thread.readOnly ? null : (firstUnanswered?.createdAt ?? null),
      );
    }
  }
}

test('random actions by all roles keep a ticket consistent', async () => {
  const stepsArbitrary = fastCheck.array(stepArbitrary, {
    minLength: 20,
    maxLength: 25,
  });
  const property = fastCheck.asyncProperty(stepsArbitrary, async steps => {
    const fixture = await createThreadsFixture(server);
    const answers = [];
    for (const step of steps) {
      await runStep(fixture, step, answers);
      await assertTicketInvariants(fixture);
      await Promise.all(
        USER_NAMES.map(name =>
          assertThreadInvariants(fixture[name], fixture.ticket.id, answers),
        ),
      );
    }
  });

  await fastCheck.assert(property, { seed: 1042, numRuns: 8 });
});
