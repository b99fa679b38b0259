import { useEffect } from 'react';
import {
  getTicket,
  listHistoryEvents,
  listTickets,
  updateTicket,
} from '../services/api/ticketApi';
import { TICKET_ACTIVITY_KEYS, queryKeys } from '../services/cache/queryKeys';
import { useApiMutation } from './useApiMutation';
import { useListQuery, useRecordQuery } from './useApiQuery';
import { useIsTicketQueued } from './useOfflineQueue';
import { useUserServices } from './useServices';

function useIsTicketOnServer(ticketId) {
  const isQueued = useIsTicketQueued(ticketId);
  return Boolean(ticketId) && !isQueued;
}

export function useTickets(filters, options) {
  return useListQuery(queryKeys.tickets, listTickets, filters, options);
}

export function useTicket(ticketId) {
  const enabled = useIsTicketOnServer(ticketId);
  return useRecordQuery(queryKeys.tickets, getTicket, ticketId, { enabled });
}

export function useTicketHistory(ticketId) {
  const enabled = useIsTicketOnServer(ticketId);
  return useListQuery(
    queryKeys.history,
    listHistoryEvents,
    { ticketId },
    { enabled },
  );
}

export function useUpdateTicket() {
  return useApiMutation(updateTicket, {
    resourceKeys: queryKeys.tickets,
    staleKeys: TICKET_ACTIVITY_KEYS,
  });
}

// Keeps the ticket's records and messages live while the caller is mounted.
export function useTicketRoom(ticketId) {
  const { socketClient } = useUserServices();
  const isOnServer = useIsTicketOnServer(ticketId);

  useEffect(() => {
    if (!isOnServer) {
      return undefined;
    }
    socketClient.joinTicketRoom(ticketId);
    return () => socketClient.leaveTicketRoom(ticketId);
  }, [isOnServer, socketClient, ticketId]);
}
