import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useSession';
import FontScaleLimit from '../common/FontScaleLimit';
import QueryFallback from '../common/QueryFallback';
import Composer from './Composer';
import MessageList from './MessageList';
import MessageSheets from './MessageSheets';
import NeedsReplyBar from './NeedsReplyBar';
import ReadOnlyNotice from './ReadOnlyNotice';
import { useFirstUnread } from './useFirstUnread';
import { useMissingTranslations } from './useMissingTranslations';
import { useReadMarker } from './useReadMarker';

// One loaded thread. Its state belongs to that thread, so it is keyed by the thread's id.
const Conversation = ({
  threadQuery,
  messagesQuery,
  onSelectThread,
  onRefresh,
}) => {
  const { role } = useCurrentUser();
  const listRef = useRef(null);
  const [sheet, setSheet] = useState(null);
  const [viewableSequenceNumber, setViewableSequenceNumber] = useState(0);
  const thread = threadQuery.data;
  const messages = messagesQuery.items;
  const canForward = Boolean(onSelectThread) && !thread.readOnly;

  const { firstUnreadId, isLoading, isFinal } = useFirstUnread(
    threadQuery,
    messagesQuery,
  );
  const shownSequenceNumber = useReadMarker({
    thread,
    viewableSequenceNumber,
    isEnabled: isFinal,
  });
  useMissingTranslations(
    thread.id,
    [thread, ...messages].some(({ translationMissing }) => translationMissing),
  );

  const handleShowActions = useCallback(
    messageId => setSheet({ type: 'actions', messageId }),
    [],
  );
  const handleDiscardEntry = useCallback(
    messageId => setSheet({ type: 'discard', messageId }),
    [],
  );

  // Waits one frame, so that a message that was just queued is in the list.
  const scrollToNewest = () => {
    requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    );
  };

  return (
    <View style={styles.container}>
      {isLoading ? (
        <QueryFallback query={messagesQuery} />
      ) : (
        <MessageList
          key={firstUnreadId}
          listRef={listRef}
          thread={thread}
          messagesQuery={messagesQuery}
          firstUnreadId={firstUnreadId}
          shownSequenceNumber={shownSequenceNumber}
          canForward={canForward}
          onViewMessage={setViewableSequenceNumber}
          onShowActions={handleShowActions}
          onDiscardEntry={handleDiscardEntry}
          onScrollToNewest={scrollToNewest}
          onRefresh={onRefresh}
        />
      )}
      {Boolean(thread.needsReplySince) && (
        <FontScaleLimit>
          <NeedsReplyBar
            thread={thread}
            answeredSequenceNumber={shownSequenceNumber}
          />
        </FontScaleLimit>
      )}
      {thread.readOnly ? (
        <ReadOnlyNotice threadId={thread.id} />
      ) : (
        <Composer
          thread={thread}
          answeredSequenceNumber={
            role === 'manager' ? shownSequenceNumber : undefined
          }
          onSent={scrollToNewest}
        />
      )}
      <MessageSheets
        sheet={sheet}
        thread={thread}
        messages={messages}
        canForward={canForward}
        onChangeSheet={setSheet}
        onSelectThread={onSelectThread}
      />
    </View>
  );
};

export default Conversation;

const styles = StyleSheet.create({
  container: { flex: 1 },
});
