import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { useMarkThreadRead } from '../../hooks/useThreads';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppActive() {
  return AppState.currentState === 'active';
}

// Counts the messages of other users with a sequenceNumber from `first` to `last`.
// sequenceNumbers are consecutive, so the count includes those that are not loaded.
function countReceivedMessages({ messages, currentUser, first, last }) {
  const ownMessages = messages.filter(
    ({ authorId, sequenceNumber }) =>
      authorId === currentUser.id &&
      sequenceNumber >= first &&
      sequenceNumber <= last,
  );
  return Math.max(last - first + 1 - ownMessages.length, 0);
}

/**
 * Moves the thread's read marker over viewableRange, the { oldest, newest }
 * sequenceNumbers on screen, while the screen is focused and the app active.
 * The marker covers every earlier message too, so it stays while an unread one
 * is above that range (hasSkippedMessages). shownSequenceNumber is its position,
 * sent or not. Nothing is sent while isEnabled is false.
 */
export function useReadMarker({ thread, messages, viewableRange, isEnabled }) {
  const currentUser = useCurrentUser();
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const isOnline = useIsOnline();
  const { mutate: markThreadRead } = useMarkThreadRead();
  const [sequenceNumber, setSequenceNumber] = useState(0);
  const shownSequenceNumber = Math.max(
    sequenceNumber,
    thread.readSequenceNumber,
  );
  const newestSequenceNumber = messages[0]?.sequenceNumber ?? 0;

  const countUnreadUpTo = last =>
    countReceivedMessages({
      messages,
      currentUser,
      first: shownSequenceNumber + 1,
      last,
    });
  const unreadCount = countUnreadUpTo(newestSequenceNumber);
  const hasSkippedMessages =
    unreadCount > 0 && countUnreadUpTo(viewableRange.oldest - 1) > 0;

  if (
    isFocused &&
    isActive &&
    !hasSkippedMessages &&
    viewableRange.newest > sequenceNumber
  ) {
    setSequenceNumber(viewableRange.newest);
  }
  const isUpdateDue =
    isEnabled && isOnline && sequenceNumber > thread.readSequenceNumber;

  useEffect(() => {
    if (isUpdateDue) {
      markThreadRead({ id: thread.id, sequenceNumber });
    }
  }, [isUpdateDue, markThreadRead, sequenceNumber, thread.id]);

  return {
    shownSequenceNumber,
    hasSkippedMessages,
    unreadCount,
    markAllRead: () => setSequenceNumber(newestSequenceNumber),
  };
}
