import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  refreshQueries,
  replaceQueryData,
} from '../services/cache/cacheUpdates';
import { useAppServices, useUserServices } from './useServices';

function createClientIds() {
  const idsByBody = new Map();
  return {
    getId(body) {
      const serializedBody = JSON.stringify(body);
      if (!idsByBody.has(serializedBody)) {
        idsByBody.set(serializedBody, createUuid());
      }
      return idsByBody.get(serializedBody);
    },
    resetIds: () => idsByBody.clear(),
  };
}

// Gives equal bodies the same id, so a double tap, or a second attempt after a
// lost response, creates one record.
export function useClientIds() {
  const [clientIds] = useState(createClientIds);
  return clientIds;
}

/**
 * Returns a mutation that calls `sendRequest(http, variables)`. On success it
 * caches the returned record under `resourceKeys`, calls `onSuccess` and
 * refetches the queries under `staleKeys`.
 */
export function useApiMutation(
  sendRequest,
  { resourceKeys, staleKeys = [], onSuccess } = {},
) {
  const { queryClient } = useAppServices();
  const userServices = useUserServices();
  return useMutation({
    mutationFn: variables => sendRequest(userServices.http, variables),
    onSuccess(record) {
      if (resourceKeys && record) {
        replaceQueryData(
          queryClient,
          resourceKeys.getRecordKey(record.id),
          record,
        );
      }
      onSuccess?.(record);
      refreshQueries(queryClient, staleKeys);
    },
  });
}

// A useApiMutation that adds the client's `id` to the body.
export function useCreateMutation(createRecord, options) {
  const clientIds = useClientIds();
  return useApiMutation(async (http, body) => {
    const record = await createRecord(http, {
      ...body,
      id: clientIds.getId(body),
    });
    clientIds.resetIds();
    return record;
  }, options);
}
