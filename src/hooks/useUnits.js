import {
  createUnit,
  deleteUnit,
  getUnit,
  listUnits,
  updateUnit,
} from '../services/api/unitApi';
import { queryKeys } from '../services/cache/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useListQuery, useRecordQuery } from './useApiQuery';

const MUTATION_OPTIONS = {
  resourceKeys: queryKeys.units,
  staleKeys: [
    queryKeys.units.lists,
    queryKeys.properties.all,
    queryKeys.users.all,
    queryKeys.tickets.all,
    queryKeys.dashboard,
  ],
};

export function useUnits(filters, options) {
  return useListQuery(queryKeys.units, listUnits, filters, options);
}

export function useUnit(unitId) {
  return useRecordQuery(queryKeys.units, getUnit, unitId);
}

export function useCreateUnit() {
  return useCreateMutation(createUnit, MUTATION_OPTIONS);
}

export function useUpdateUnit() {
  return useApiMutation(updateUnit, MUTATION_OPTIONS);
}

export function useDeleteUnit() {
  return useApiMutation(deleteUnit, MUTATION_OPTIONS);
}
