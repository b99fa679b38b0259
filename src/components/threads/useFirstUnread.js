import { useEffect, useState } from 'react';
import { useCurrentUser } from '../../hooks/useSession';

// Bounds the time to open a thread. With more unread messages, it opens this far back.
const MAX_PRELOADED_MESSAGE_COUNT = 50;

function isUnreadPageMissing(thread, messagesQuery) {
  const { items, hasNextPage, isError, fetchStatus } = messagesQuery;
  return (
    hasNextPage &&
    !isError &&
    fetchStatus !== 'paused' &&
    items.length < MAX_PRELOADED_MESSAGE_COUNT &&
    items.at(-1).sequenceNumber > thread.readSequenceNumber + 1
  );
}

/**
 * Finds the message that was the first unread one when the thread was opened,
 * and loads older pages until it is listed (`isLoading`). Cached data can be
 * stale, so firstUnreadId can change until both queries have settled (`isFinal`).
 */
export function useFirstUnread(threadQuery, messagesQuery) {
  const currentUser = useCurrentUser();
  const [finalResult, setFinalResult] = useState(null);
  const thread = threadQuery.data;
  const { items: messages, fetchNextPage } = messagesQuery;
  const isFetching = [threadQuery, messagesQuery].some(
    ({ fetchStatus }) => fetchStatus === 'fetching',
  );
  const isLoading = !finalResult && isUnreadPageMissing(thread, messagesQuery);

  useEffect(() => {
    if (isLoading && !isFetching) {
      fetchNextPage();
    }
  }, [fetchNextPage, isFetching, isLoading, messages.length]);

  if (finalResult) {
    return finalResult;
  }
  const firstUnreadId = messages.findLast(
    ({ sequenceNumber, authorId }) =>
      sequenceNumber > thread.readSequenceNumber && authorId !== currentUser.id,
  )?.id;
  if (!isFetching && !isLoading && !messagesQuery.isPending) {
    setFinalResult({ firstUnreadId, isLoading: false, isFinal: true });
  }
  return { firstUnreadId, isLoading, isFinal: false };
}
