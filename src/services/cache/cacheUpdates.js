// Resolves when the request in flight for `queryKey` has settled. Starts none.
export function waitForFetch(queryClient, queryKey) {
  return queryClient.refetchQueries(
    { queryKey, exact: true, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

async function refreshQuery(queryClient, { queryKey }) {
  await waitForFetch(queryClient, queryKey);
  await queryClient.invalidateQueries(
    { queryKey, exact: true },
    { cancelRefetch: false },
  );
}

/**
 * Refetches the mounted queries under `keyPrefixes` that match `predicate`.
 *
 * A response in flight may predate the change, so each query first waits for
 * it. A plain invalidation would be lost during a first fetch, and would cancel
 * the load of a next page. Calls that wait together share one refetch.
 */
export function refreshQueries(queryClient, keyPrefixes, predicate) {
  const queries = keyPrefixes.flatMap(queryKey =>
    queryClient.getQueryCache().findAll({ queryKey, predicate }),
  );
  return Promise.all(queries.map(query => refreshQuery(queryClient, query)));
}

export function refreshAllQueries(queryClient, predicate) {
  const emptyKeyPrefix = [];
  return refreshQueries(queryClient, [emptyKeyPrefix], predicate);
}

// Caches the result of a write. Cancels an older read that would overwrite it.
export function replaceQueryData(queryClient, queryKey, data) {
  queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, data);
}
