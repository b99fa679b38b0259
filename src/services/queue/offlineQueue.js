import { v4 as createUuid } from 'uuid';
import { NEW_TICKET_DRAFT_KEY, hasContent } from '../../stores/draftStore';
import { addSentTicket } from '../cache/ticketCache';
import { createEntryDelivery } from './entryDelivery';
import { createQueueScheduler } from './queueScheduler';

// The only send path for new tickets and messages. See docs/offline.md.
export function createOfflineQueue({
  http,
  queryClient,
  messageCache,
  queueStore,
  draftStore,
  attachmentFiles,
}) {
  const deliverEntry = createEntryDelivery({
    http,
    queueStore,
    attachmentFiles,
  });
  const scheduler = createQueueScheduler({ queueStore, sendEntry });
  const submissionsByTicketId = new Map();
  const enqueuingThreadIds = new Set();

  async function discardEntry(entryId) {
    const entry = queueStore.getEntry(entryId);
    if (entry) {
      await queueStore.removeEntry(entryId);
      await attachmentFiles.deleteEntryFiles(entry);
    }
  }

  // The record is cached before its entry is removed, so it never disappears.
  async function sendEntry(entry) {
    const record = await deliverEntry(entry);
    if (!record) {
      return;
    }
    if (entry.type === 'ticket') {
      addSentTicket(queryClient, record);
    } else {
      await messageCache.addSentMessage(record);
    }
    await discardEntry(entry.id);
  }

  async function enqueueTicket({ id, photos = [], ...body }) {
    try {
      await queueStore.addEntry({
        id,
        type: 'ticket',
        body,
        photos,
        files: [],
      });
    } catch (error) {
      submissionsByTicketId.delete(id);
      throw error;
    }
    draftStore.clearDraft(NEW_TICKET_DRAFT_KEY);
    scheduler.flushQueue();
    return id;
  }

  return {
    ...scheduler,
    discardEntry,

    // Resolves to `ticket.id` once the entry is on disk. Repeating an id adds
    // no entry.
    submitTicket(ticket) {
      if (!submissionsByTicketId.has(ticket.id)) {
        submissionsByTicketId.set(ticket.id, enqueueTicket(ticket));
      }
      return submissionsByTicketId.get(ticket.id);
    },

    // Moves the thread's draft into the queue. If it rejects, the draft is kept.
    async sendDraft(threadId, { answeredSequenceNumber } = {}) {
      const draft = draftStore.getDraft(threadId);
      if (enqueuingThreadIds.has(threadId) || !hasContent(draft)) {
        return;
      }
      enqueuingThreadIds.add(threadId);
      try {
        await queueStore.addEntry({
          id: createUuid(),
          type: 'message',
          threadId,
          body: { text: draft.text.trim(), answeredSequenceNumber },
          photos: draft.photos,
          files: draft.files,
        });
      } finally {
        enqueuingThreadIds.delete(threadId);
      }
      draftStore.removeSentContent(threadId, draft);
      scheduler.flushQueue();
    },

    retryEntry(entryId) {
      queueStore.updateEntry(entryId, { status: 'pending', error: null });
      scheduler.flushQueue();
    },
  };
}
