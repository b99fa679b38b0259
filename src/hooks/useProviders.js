import {
  createProvider,
  deleteProvider,
  getProvider,
  listProviders,
  updateProvider,
} from '../services/api/providerApi';
import { queryKeys } from '../services/cache/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useListQuery, useRecordQuery } from './useApiQuery';

const MUTATION_OPTIONS = {
  resourceKeys: queryKeys.providers,
  staleKeys: [
    queryKeys.providers.lists,
    queryKeys.users.all,
    queryKeys.threads.all,
    queryKeys.workOrders.all,
  ],
};

export function useProviders(filters, options) {
  return useListQuery(queryKeys.providers, listProviders, filters, options);
}

export function useProvider(providerId) {
  return useRecordQuery(queryKeys.providers, getProvider, providerId);
}

export function useCreateProvider() {
  return useCreateMutation(createProvider, MUTATION_OPTIONS);
}

export function useUpdateProvider() {
  return useApiMutation(updateProvider, MUTATION_OPTIONS);
}

export function useDeleteProvider() {
  return useApiMutation(deleteProvider, MUTATION_OPTIONS);
}
