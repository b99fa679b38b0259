import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { getListItems } from '../services/cache/listPages';
import { useUserServices } from './useServices';

// Equivalent filters must give the same query key.
function normalizeFilters(filters) {
  return Object.fromEntries(
    Object.entries(filters ?? {})
      .map(([name, value]) => [name, String(value ?? '').trim()])
      .filter(([, value]) => value !== ''),
  );
}

export function useApiQuery(queryKey, fetchData, options) {
  const { http } = useUserServices();
  return useQuery({ queryKey, queryFn: () => fetchData(http), ...options });
}

// Disabled while `id` is null or undefined.
export function useRecordQuery(
  resourceKeys,
  getRecord,
  id,
  { enabled = true } = {},
) {
  return useApiQuery(
    resourceKeys.getRecordKey(id),
    http => getRecord(http, id),
    {
      enabled: enabled && Boolean(id),
    },
  );
}

/**
 * Returns a paged list with its loaded rows as `items`. Empty `filters` are
 * dropped and arrays are comma-separated. `fetchNextPage` can be called at any
 * time, as FlatList's onEndReached does.
 */
export function useListQuery(resourceKeys, listRecords, filters, options) {
  const { http } = useUserServices();
  const parameters = normalizeFilters(filters);
  const query = useInfiniteQuery({
    queryKey: resourceKeys.getListKey(parameters),
    queryFn: ({ pageParam }) =>
      listRecords(http, { ...parameters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  });
  const { data, hasNextPage, isRefetching, fetchNextPage: fetchOrJoin } = query;
  const items = useMemo(() => getListItems(data), [data]);

  const fetchNextPage = useCallback(async () => {
    if (!hasNextPage) {
      return;
    }
    // Cancelling a refetch would lose its update, so this call only joins it.
    if (isRefetching) {
      await fetchOrJoin({ cancelRefetch: false });
    }
    await fetchOrJoin({ cancelRefetch: false });
  }, [fetchOrJoin, hasNextPage, isRefetching]);

  return {
    items,
    hasNextPage,
    fetchNextPage,
    isPending: query.isPending,
    isError: query.isError,
    error: query.error,
    fetchStatus: query.fetchStatus,
    isFetchingNextPage: query.isFetchingNextPage,
    refetch: query.refetch,
  };
}
