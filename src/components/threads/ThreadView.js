import { useMessages } from '../../hooks/useMessages';
import { useThread } from '../../hooks/useThreads';
import QueryFallback from '../common/QueryFallback';
import ScrollContent from '../common/ScrollContent';
import Conversation from './Conversation';

/**
 * The messages and composer of one thread, for every role. With onSelectThread,
 * a message can be forwarded, and the function receives the target thread's id.
 * Pull to refresh also calls onRefresh. The screen calls useTicketRoom.
 */
const ThreadView = ({ threadId, onSelectThread, onRefresh }) => {
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);

  const handleRefresh = () =>
    Promise.all([
      threadQuery.refetch(),
      messagesQuery.refetch(),
      onRefresh?.(),
    ]);

  if (!threadQuery.data) {
    return (
      <ScrollContent>
        <QueryFallback query={threadQuery} />
      </ScrollContent>
    );
  }
  return (
    <Conversation
      key={threadId}
      threadQuery={threadQuery}
      messagesQuery={messagesQuery}
      onSelectThread={onSelectThread}
      onRefresh={handleRefresh}
    />
  );
};

export default ThreadView;
