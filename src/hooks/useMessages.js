import { listMessages, updateMessage } from '../services/api/messageApi';
import { mergeMessageLists } from '../services/cache/messagePages';
import { queryKeys } from '../services/cache/queryKeys';
import { useApiMutation } from './useApiMutation';
import { useListQuery } from './useApiQuery';
import { useUserServices } from './useServices';

// Newest first; `fetchNextPage` loads older messages. Live with useTicketRoom.
export function useMessages(threadId) {
  return useListQuery(
    queryKeys.messages,
    listMessages,
    { threadId },
    { enabled: Boolean(threadId), structuralSharing: mergeMessageLists },
  );
}

export function useUpdateMessage() {
  const { messageCache } = useUserServices();
  return useApiMutation(updateMessage, {
    // The response is not cached: the new translation can arrive before it.
    onSuccess: ({ id, threadId }) =>
      messageCache.syncMessage({ threadId, messageId: id }),
  });
}
