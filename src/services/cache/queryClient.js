import {
  MutationCache,
  QueryCache,
  QueryClient,
  onlineManager,
} from '@tanstack/react-query';
import { refreshAllQueries, refreshQueries } from './cacheUpdates';
import { hasSeveralPages, keepFirstPage } from './listPages';
import { queryKeys } from './queryKeys';

const UNUSED_QUERY_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const ERROR_REPORT_INTERVAL_MS = 5000;
const NO_ACCESS_STATUSES = [403, 404];
const OUTDATED_SCREEN_STATUSES = [...NO_ACCESS_STATUSES, 409];

/**
 * `onRetryableError(error, retry)` is called once for reads that fail together.
 * A failed write is reported by its caller.
 */
export function createQueryClient({ onRetryableError }) {
  let lastReportTime = 0;

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    mutationCache: new MutationCache({ onError: handleMutationError }),
    defaultOptions: {
      queries: { gcTime: UNUSED_QUERY_LIFETIME_MS, retry: false },
      // The default mode would pause an offline write and replay it unnoticed.
      mutations: { networkMode: 'always' },
    },
  });

  function retryFailedQueries() {
    lastReportTime = 0;
    return refreshAllQueries(queryClient, query => query.state.error !== null);
  }

  function reportRetryableError(error) {
    const isRepeat = Date.now() - lastReportTime < ERROR_REPORT_INTERVAL_MS;
    if (onlineManager.isOnline() && !isRepeat) {
      lastReportTime = Date.now();
      onRetryableError(error, retryFailedQueries);
    }
  }

  function handleQueryError(error, failedQuery) {
    if (error.isRetryable && failedQuery.isActive()) {
      reportRetryableError(error);
    }
    if (NO_ACCESS_STATUSES.includes(error.status)) {
      failedQuery.setState({ data: undefined });
    }
    if (error.status === 403) {
      const isOtherQuery = query => query !== failedQuery;
      refreshQueries(queryClient, [queryKeys.account], isOtherQuery);
    }
  }

  // The screen offered an action that the account or record no longer allows.
  function handleMutationError(error) {
    if (OUTDATED_SCREEN_STATUSES.includes(error.status)) {
      refreshAllQueries(queryClient);
    }
  }

  // A list refetches every cached page when it mounts, so an unmounted one
  // keeps only its first.
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isUnmounted =
      type === 'observerRemoved' && query.getObserversCount() === 0;
    if (isUnmounted && hasSeveralPages(query.state.data)) {
      query.setState({ data: keepFirstPage(query.state.data) });
    }
  });

  return queryClient;
}
