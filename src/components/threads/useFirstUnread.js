import { useEffect, useState } from 'react';
import { useCurrentUser } from '../../hooks/useSession';

// maxMessageCount bounds the time to open a thread.
const OPENING_SEARCH = { id: 0, shownSequenceNumber: 0, maxMessageCount: 50 };

function canFetchPage({ isError, error, fetchStatus }, { previousError }) {
  return fetchStatus !== 'paused' && (!isError || error === previousError);
}

/**
 * Finds the first unread message when the thread is opened, and again on
 * findFirstUnread, and loads older pages until it is listed (`isLoading`).
 * firstUnreadId is undefined if those pages are too many or cannot be loaded.
 * Cached data can be stale, so it can change until both queries have settled
 * (`isFinal`). listKey changes whenever the list must open at another position.
 */
export function useFirstUnread(threadQuery, messagesQuery) {
  const currentUser = useCurrentUser();
  const [search, setSearch] = useState(OPENING_SEARCH);
  const [finalResult, setFinalResult] = useState(null);
  const { items: messages, hasNextPage, fetchNextPage } = messagesQuery;
  const readSequenceNumber = Math.max(
    threadQuery.data.readSequenceNumber,
    search.shownSequenceNumber,
  );
  const isFinal = finalResult !== null;
  const isFetching = [threadQuery, messagesQuery].some(
    ({ fetchStatus }) => fetchStatus === 'fetching',
  );
  const isPageMissing =
    hasNextPage && messages.at(-1).sequenceNumber > readSequenceNumber + 1;
  const isLoading =
    !isFinal &&
    isPageMissing &&
    canFetchPage(messagesQuery, search) &&
    messages[0].sequenceNumber - readSequenceNumber <= search.maxMessageCount;

  useEffect(() => {
    if (isLoading && !isFetching) {
      fetchNextPage();
    }
  }, [fetchNextPage, isFetching, isLoading, messages.length]);

  const isUnread = ({ sequenceNumber, authorId }) =>
    sequenceNumber > readSequenceNumber && authorId !== currentUser.id;
  const { firstUnreadId } = finalResult ?? {
    firstUnreadId: isPageMissing ? undefined : messages.findLast(isUnread)?.id,
  };
  if (!isFinal && !isFetching && !isLoading && !messagesQuery.isPending) {
    setFinalResult({ firstUnreadId });
  }

  const findFirstUnread = shownSequenceNumber => {
    setSearch({
      id: search.id + 1,
      shownSequenceNumber,
      maxMessageCount: Infinity,
      previousError: messagesQuery.error,
    });
    setFinalResult(null);
  };

  return {
    firstUnreadId,
    listKey: `${search.id}/${firstUnreadId}`,
    isLoading,
    isFinal,
    findFirstUnread,
  };
}
