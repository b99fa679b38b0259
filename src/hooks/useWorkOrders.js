import {
  createWorkOrder,
  getWorkOrder,
  listWorkOrders,
  updateWorkOrder,
} from '../services/api/workOrderApi';
import { TICKET_ACTIVITY_KEYS, queryKeys } from '../services/cache/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useListQuery, useRecordQuery } from './useApiQuery';

// A note and a decline reason are also messages in the provider's thread.
const MUTATION_OPTIONS = {
  resourceKeys: queryKeys.workOrders,
  staleKeys: [...TICKET_ACTIVITY_KEYS, queryKeys.messages.all],
};

export function useWorkOrders(filters, options) {
  return useListQuery(queryKeys.workOrders, listWorkOrders, filters, options);
}

export function useWorkOrder(workOrderId) {
  return useRecordQuery(queryKeys.workOrders, getWorkOrder, workOrderId);
}

export function useCreateWorkOrder() {
  return useCreateMutation(createWorkOrder, MUTATION_OPTIONS);
}

export function useUpdateWorkOrder() {
  return useApiMutation(updateWorkOrder, MUTATION_OPTIONS);
}
