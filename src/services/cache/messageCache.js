import { getMessage } from '../api/messageApi';
import { createSerialExecutor } from '../asyncTasks';
import { refreshQueries, waitForFetch } from './cacheUpdates';
import { hasSequenceGap, insertMessage, upsertMessage } from './messagePages';
import { queryKeys } from './queryKeys';
import { refreshTicketQueries } from './ticketCache';

// Merges single messages into cached threads, without refetching their pages.
export function createMessageCache({ http, queryClient }) {
  // Serial reads: an older copy of a message never arrives after a newer one.
  const runSerially = createSerialExecutor();

  function findListQuery(threadId) {
    const queryKey = queryKeys.messages.getListKey({ threadId });
    return queryClient.getQueryCache().find({ queryKey });
  }

  function refreshList({ queryKey }) {
    return refreshQueries(queryClient, [queryKey]);
  }

  function updateList(query, getNewList) {
    queryClient.setQueryData(query.queryKey, list => list && getNewList(list));
    // Runs after the reads that are already queued, which may fill the gap.
    runSerially(() => {
      if (hasSequenceGap(query.state.data)) {
        refreshList(query);
      }
    });
  }

  // When the read overlaps a page fetch, either copy may be the newer one, so
  // the message is read again.
  async function fetchAndMergeMessage(query, messageId) {
    await waitForFetch(queryClient, query.queryKey);
    const { dataUpdateCount } = query.state;
    const message = await getMessage(http, messageId);
    const hasOverlapped =
      query.state.fetchStatus === 'fetching' ||
      query.state.dataUpdateCount !== dataUpdateCount;
    if (hasOverlapped) {
      await fetchAndMergeMessage(query, messageId);
    } else {
      updateList(query, list => upsertMessage(list, message));
    }
  }

  return {
    // Skips a thread that is not mounted: it refetches when it is opened.
    async syncMessage({ threadId, messageId }) {
      const query = findListQuery(threadId);
      if (!query?.isActive()) {
        return;
      }
      try {
        await runSerially(() => fetchAndMergeMessage(query, messageId));
      } catch {
        await refreshList(query);
      }
    },

    // Keeps a cached copy of `message`: an event fetched it after the write.
    async addSentMessage(message) {
      refreshTicketQueries(queryClient, [message.ticketId]);
      const query = findListQuery(message.threadId);
      if (query?.state.data) {
        updateList(query, list => insertMessage(list, message));
      } else if (query) {
        await refreshList(query);
      }
    },
  };
}
