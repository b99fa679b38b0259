import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import FontScaleLimit from '../common/FontScaleLimit';
import QueryFallback from '../common/QueryFallback';
import { showWarningToast } from '../common/toast';
import Composer from './Composer';
import MessageList from './MessageList';
import MessageSheets from './MessageSheets';
import NeedsReplyBar from './NeedsReplyBar';
import ReadOnlyNotice from './ReadOnlyNotice';
import SkippedMessagesBar from './SkippedMessagesBar';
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
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const [sheet, setSheet] = useState(null);
  const [viewableRange, setViewableRange] = useState({ oldest: 0, newest: 0 });
  const thread = threadQuery.data;
  const messages = messagesQuery.items;
  const canForward = Boolean(onSelectThread) && !thread.readOnly;

  const { firstUnreadId, listKey, isLoading, isFinal, findFirstUnread } =
    useFirstUnread(threadQuery, messagesQuery);
  const { shownSequenceNumber, hasSkippedMessages, unreadCount, markAllRead } =
    useReadMarker({ thread, messages, viewableRange, isEnabled: isFinal });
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

  const showFirstUnread = () => {
    const isLoaded = messages.at(-1).sequenceNumber <= shownSequenceNumber + 1;
    if (isOnline || isLoaded) {
      findFirstUnread(shownSequenceNumber);
    } else {
      showWarningToast(t('offline.actionDisabled'));
    }
  };

  return (
    <View style={styles.container}>
      {hasSkippedMessages && !isLoading && (
        <FontScaleLimit>
          <SkippedMessagesBar
            unreadCount={unreadCount}
            onShowFirst={showFirstUnread}
            onMarkRead={markAllRead}
          />
        </FontScaleLimit>
      )}
      {isLoading ? (
        <QueryFallback query={messagesQuery} />
      ) : (
        <MessageList
          key={listKey}
          listRef={listRef}
          thread={thread}
          messagesQuery={messagesQuery}
          firstUnreadId={firstUnreadId}
          newMessageCount={hasSkippedMessages ? 0 : unreadCount}
          canForward={canForward}
          onViewRange={setViewableRange}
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
