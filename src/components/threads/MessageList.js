import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useQueuedMessages } from '../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../hooks/useSession';
import Button from '../common/Button';
import PullToRefresh from '../common/PullToRefresh';
import QueryFallback from '../common/QueryFallback';
import DaySeparator from './DaySeparator';
import EmptyThread from './EmptyThread';
import MessageBubble from './MessageBubble';
import { SPACER_HEIGHT, buildMessageRows } from './messageRows';
import NewestMessageButton from './NewestMessageButton';
import QueuedMessageBubble from './QueuedMessageBubble';
import UnreadMarker from './UnreadMarker';
import { useMessageScroll } from './useMessageScroll';

// Inverted, so that an older page is appended and moves nothing on screen.
const MessageList = ({
  listRef,
  thread,
  messagesQuery,
  firstUnreadId,
  newMessageCount,
  canForward,
  onViewRange,
  onShowActions,
  onDiscardEntry,
  onScrollToNewest,
  onRefresh,
}) => {
  const { t } = useTranslation('threads');
  const currentUser = useCurrentUser();
  const entries = useQueuedMessages(thread.id);
  const messages = messagesQuery.items;
  const rows = useMemo(
    () =>
      buildMessageRows({
        thread,
        messages,
        entries,
        currentUser,
        firstUnreadId,
      }),
    [currentUser, entries, firstUnreadId, messages, thread],
  );
  const { isPositioned, isAtBottom, scrollProps } = useMessageScroll({
    listRef,
    rows,
    onViewRange,
  });

  const renderRow = ({ item: { type, props } }) => {
    switch (type) {
      case 'spacer':
        return <View style={styles.spacer} />;
      case 'day':
        return <DaySeparator {...props} />;
      case 'unread':
        return <UnreadMarker />;
      case 'entry':
        return <QueuedMessageBubble {...props} onDiscard={onDiscardEntry} />;
      default: {
        const hasActions = canForward || Boolean(props.message.text);
        return (
          <MessageBubble
            {...props}
            onShowActions={hasActions ? onShowActions : undefined}
          />
        );
      }
    }
  };

  const renderListStatus = () => {
    if (
      messages.length === 0 &&
      (messagesQuery.isPending || messagesQuery.isError)
    ) {
      return <QueryFallback query={messagesQuery} />;
    }
    if (rows.length === 0) {
      return <EmptyThread thread={thread} />;
    }
    return (
      messagesQuery.hasNextPage && (
        <Button
          isCompact
          requiresNetwork
          variant="secondary"
          label={t('list.loadOlder')}
          isLoading={messagesQuery.isFetchingNextPage}
          style={styles.olderButton}
          onPress={messagesQuery.fetchNextPage}
        />
      )
    );
  };

  return (
    <View style={[styles.container, !isPositioned && styles.hidden]}>
      <FlatList
        inverted
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={messagesQuery.fetchNextPage}
        onEndReachedThreshold={1}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.content}
        ListFooterComponent={<View>{renderListStatus()}</View>}
        {...scrollProps}
      />
      {!isAtBottom && (
        <NewestMessageButton
          newMessageCount={newMessageCount}
          onPress={onScrollToNewest}
        />
      )}
    </View>
  );
};

export default MessageList;

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0 },
  // Top and bottom are swapped: a short thread starts at the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
  },
  spacer: { height: SPACER_HEIGHT },
  olderButton: { alignSelf: 'center', marginTop: SPACING.md },
});
