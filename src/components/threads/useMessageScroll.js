import { useCallback, useRef, useState } from 'react';

const BOTTOM_THRESHOLD = 24;
const ROWS_PER_SCREEN = 15;
// In an inverted list, 1 is the top edge.
const UNREAD_VIEW_POSITION = 0.95;
// A row is viewable when it is entirely on screen, or fills this share of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30 };
const MAINTAINED_POSITION = { minIndexForVisible: 0 };

/**
 * Opens an inverted FlatList of message rows at its unread marker, and calls
 * onViewMessage with the sequenceNumber of the newest message on screen.
 * onViewMessage must be stable, and the marker must exist at mount or never.
 */
export function useMessageScroll({ listRef, rows, onViewMessage }) {
  const unreadIndex = rows.findIndex(({ type }) => type === 'unread');
  const [isPositioned, setIsPositioned] = useState(unreadIndex === -1);
  const [isAtBottom, setIsAtBottom] = useState(true);
  // FlatList does not accept a new onViewableItemsChanged, so that reads a ref.
  const isPositionedRef = useRef(isPositioned);

  const scrollToUnread = () => {
    if (!isPositionedRef.current) {
      listRef.current?.scrollToIndex({
        index: unreadIndex,
        viewPosition: UNREAD_VIEW_POSITION,
        animated: false,
      });
    }
  };

  // The rows that are laid out before the marker is reached were never shown.
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => {
      const viewableRows = viewableItems.map(({ item }) => item);
      if (viewableRows.some(({ type }) => type === 'unread')) {
        isPositionedRef.current = true;
        setIsPositioned(true);
      }
      const newestRow = viewableRows.find(({ type }) => type === 'message');
      if (isPositionedRef.current && newestRow) {
        onViewMessage(newestRow.props.message.sequenceNumber);
      }
    },
    [onViewMessage],
  );

  const scheduleScrollToUnread = () => requestAnimationFrame(scrollToUnread);

  return {
    isPositioned,
    isAtBottom,
    scrollProps: {
      // scrollToIndex needs every row up to its target to be measured.
      initialNumToRender: unreadIndex + ROWS_PER_SCREEN,
      onLayout: scheduleScrollToUnread,
      onContentSizeChange: scheduleScrollToUnread,
      onScrollToIndexFailed: scheduleScrollToUnread,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: handleViewableItemsChanged,
      // At the bottom, a new message must push the others up.
      maintainVisibleContentPosition: isAtBottom
        ? undefined
        : MAINTAINED_POSITION,
      onScroll: ({ nativeEvent }) =>
        setIsAtBottom(nativeEvent.contentOffset.y <= BOTTOM_THRESHOLD),
    },
  };
}
