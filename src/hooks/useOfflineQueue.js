import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientIds } from './useApiMutation';
import { useUserServices } from './useServices';

function useQueueEntries(selector) {
  const { queueStore } = useUserServices();
  return useStore(
    queueStore,
    useShallow(({ entries }) => selector(entries)),
  );
}

/**
 * Returns `sendMessage({ answeredSequenceNumber })`, which moves the thread's
 * draft into the queue. It rejects with the code `storage_full` and then keeps
 * the draft.
 */
export function useSendMessage(threadId) {
  const { offlineQueue } = useUserServices();
  return useCallback(
    options => offlineQueue.sendDraft(threadId, options),
    [offlineQueue, threadId],
  );
}

/**
 * Returns `submitTicket({ photos, ...ticketFields })`, which resolves to the
 * ticket's id once it is on disk, or rejects with the code `storage_full`.
 */
export function useSubmitTicket() {
  const { offlineQueue } = useUserServices();
  const clientIds = useClientIds();
  return useCallback(
    ticket =>
      offlineQueue.submitTicket({ ...ticket, id: clientIds.getId(ticket) }),
    [clientIds, offlineQueue],
  );
}

export function useQueuedTickets() {
  return useQueueEntries(entries =>
    entries.filter(({ type }) => type === 'ticket'),
  );
}

export function useQueuedTicket(ticketId) {
  return useQueueEntries(entries => entries.find(({ id }) => id === ticketId));
}

export function useIsTicketQueued(ticketId) {
  return useQueueEntries(entries => entries.some(({ id }) => id === ticketId));
}

// After a lost response, an entry's id can also be among the thread's messages.
export function useQueuedMessages(threadId) {
  return useQueueEntries(entries =>
    entries.filter(
      entry => entry.type === 'message' && entry.threadId === threadId,
    ),
  );
}

export function useUnsentCount() {
  return useQueueEntries(entries => entries.length);
}

export function useQueueActions() {
  const { offlineQueue } = useUserServices();
  return useMemo(() => {
    const { retryEntry, discardEntry } = offlineQueue;
    return { retryEntry, discardEntry };
  }, [offlineQueue]);
}
