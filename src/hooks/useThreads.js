import {
  createThread,
  getThread,
  listThreads,
  markThreadRead,
  requestTranslations,
  updateThread,
} from '../services/api/threadApi';
import { TICKET_ACTIVITY_KEYS, queryKeys } from '../services/cache/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useListQuery, useRecordQuery } from './useApiQuery';
import { useIsTicketQueued } from './useOfflineQueue';

const MUTATION_OPTIONS = {
  resourceKeys: queryKeys.threads,
  staleKeys: TICKET_ACTIVITY_KEYS,
};

export function useThreads(filters, { enabled = true } = {}) {
  const isTicketQueued = useIsTicketQueued(filters?.ticketId);
  return useListQuery(queryKeys.threads, listThreads, filters, {
    enabled: enabled && !isTicketQueued,
  });
}

export function useThread(threadId) {
  return useRecordQuery(queryKeys.threads, getThread, threadId);
}

export function useCreateThread() {
  return useCreateMutation(createThread, MUTATION_OPTIONS);
}

export function useUpdateThread() {
  return useApiMutation(updateThread, MUTATION_OPTIONS);
}

export function useMarkThreadRead() {
  return useApiMutation(markThreadRead, {
    staleKeys: [queryKeys.counts, queryKeys.threads.all, queryKeys.tickets.all],
  });
}

export function useRequestTranslations() {
  return useApiMutation(requestTranslations, {
    staleKeys: [...TICKET_ACTIVITY_KEYS, queryKeys.messages.all],
  });
}
