import {
  createProperty,
  deleteProperty,
  getProperty,
  listProperties,
  updateProperty,
} from '../services/api/propertyApi';
import { queryKeys } from '../services/cache/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useListQuery, useRecordQuery } from './useApiQuery';

const MUTATION_OPTIONS = {
  resourceKeys: queryKeys.properties,
  staleKeys: [
    queryKeys.properties.lists,
    queryKeys.units.all,
    queryKeys.users.all,
    queryKeys.tickets.all,
    queryKeys.dashboard,
  ],
};

export function useProperties(filters, options) {
  return useListQuery(queryKeys.properties, listProperties, filters, options);
}

export function useProperty(propertyId) {
  return useRecordQuery(queryKeys.properties, getProperty, propertyId);
}

export function useCreateProperty() {
  return useCreateMutation(createProperty, MUTATION_OPTIONS);
}

export function useUpdateProperty() {
  return useApiMutation(updateProperty, MUTATION_OPTIONS);
}

export function useDeleteProperty() {
  return useApiMutation(deleteProperty, MUTATION_OPTIONS);
}
