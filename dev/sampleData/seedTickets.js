import { randomUUID } from 'node:crypto';
import { getBody, getItems } from '../../test/helpers/apiClient.js';
import {
  createWorkOrder,
  getInternalThread,
  getThread,
  markThreadRead,
  sendMessage,
  updateTicket,
  updateWorkOrder,
} from '../../test/helpers/ticketFixtures.js';
import { uploadSamplePdf } from './pdfFiles.js';
import { uploadSamplePhotos } from './photos.js';
import { TICKETS } from './tickets/index.js';
import { getDaysAgo, runBackdated } from './timestamps.js';

async function readThread(user, threadId) {
  const { lastSequenceNumber } = await getThread(user, threadId);
  await markThreadRead(user, threadId, lastSequenceNumber);
}

// Each handler gets the step, with `actor` resolved to a user and `text` in that user's language,
// and the ticket's state. threadIds and workOrderIds are keyed by party.
const STEP_HANDLERS = {
  async sendMessage({ actor, party, text, photos, pdf }, { threadIds }) {
    const message = await sendMessage(actor, threadIds[party], text, {
      photoKeys: await uploadSamplePhotos(actor, photos),
      fileKeys: pdf ? [await uploadSamplePdf(actor, pdf)] : [],
    });
    await markThreadRead(actor, message.threadId, message.sequenceNumber);
  },

  async startWork({ actor }, { ticketId }) {
    await updateTicket(actor, ticketId, {
      status: 'in_progress',
      assigneeId: actor.id,
    });
  },

  async setStatus({ actor, status }, { ticketId }) {
    await updateTicket(actor, ticketId, { status });
  },

  async createThread({ actor, party, text }, { ticketId, threadIds, users }) {
    threadIds[party] = randomUUID();
    await getBody(
      actor.client.post('/threads', {
        id: threadIds[party],
        ticketId,
        residentId: users[party].id,
        subject: text,
      }),
    );
  },

  async createWorkOrder({ actor, party, kind, text, dueDate }, state) {
    if (state.threadIds[party]) {
      await readThread(actor, state.threadIds[party]);
    }
    const workOrder = await createWorkOrder(
      actor,
      state.ticketId,
      state.providerIds[party],
      { kind, note: text, dueDate },
    );
    state.workOrderIds[party] = workOrder.id;
    state.threadIds[party] = workOrder.threadId;
  },

  async updateWorkOrder({ actor, party, status, text }, { workOrderIds }) {
    await updateWorkOrder(actor, workOrderIds[party], {
      status,
      declineReason: text,
    });
  },
};

// Returns the state that the ticket's steps share.
async function createSampleTicket(directory, sample) {
  const actor = directory.users[sample.actor];
  const ticket = await getBody(
    actor.client.post('/tickets', {
      id: randomUUID(),
      category: sample.category,
      title: sample.title[actor.readingLanguage],
      originalText: sample.text[actor.readingLanguage],
      photoKeys: await uploadSamplePhotos(actor, sample.photos),
      ...directory.getLocationIds(sample.location),
    }),
  );
  const internalThread = await getInternalThread(
    directory.users.anna,
    ticket.id,
  );
  return {
    ...directory,
    ticketId: ticket.id,
    threadIds: { [sample.actor]: ticket.threadId, internal: internalThread.id },
    workOrderIds: {},
  };
}

function runStep(step, state) {
  const actor = state.users[step.actor];
  const text = step.text?.[actor.readingLanguage];
  return STEP_HANDLERS[step.action]({ ...step, actor, text }, state);
}

// Leaves unread what needs a reply, and what has arrived since yesterday afternoon.
async function markOlderThreadsRead(user) {
  const cutoffTime = getDaysAgo(1, '15:00');
  const threads = await getItems(
    user.client.get('/threads', { filter: 'unread', limit: 100 }),
  );
  for (const {
    id,
    needsReplySince,
    lastActivityAt,
    lastSequenceNumber,
  } of threads) {
    if (!needsReplySince && new Date(lastActivityAt) < cutoffTime) {
      await markThreadRead(user, id, lastSequenceNumber);
    }
  }
}

export async function seedTickets(database, directory) {
  for (const sample of TICKETS) {
    const state = await runBackdated(database, sample.time, () =>
      createSampleTicket(directory, sample),
    );
    for (const step of sample.steps) {
      await runBackdated(database, step.time, () => runStep(step, state));
    }
  }
  for (const user of Object.values(directory.users)) {
    await markOlderThreadsRead(user);
  }
}
