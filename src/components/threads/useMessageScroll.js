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
  const heightsRef = useRef({ listHeight: 0, contentHeight: Infinity });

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
  const reportViewableRows = useCallback(
    viewableRows => {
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

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) =>
      reportViewableRows(viewableItems.map(({ item }) => item)),
    [reportViewableRows],
  );

  const scheduleScrollToUnread = () => requestAnimationFrame(scrollToUnread);

  // When the content fits, every row is on screen and no scroll event follows.
  const updateHeights = changes => {
    const { listHeight, contentHeight } = Object.assign(
      heightsRef.current,
      changes,
    );
    if (listHeight > 0 && Math.floor(contentHeight) <= Math.ceil(listHeight)) {
      reportViewableRows(rows);
    } else {
      scheduleScrollToUnread();
    }
  };

  return {
    isPositioned,
    isAtBottom,
    scrollProps: {
      // scrollToIndex needs every row up to its target to be measured.
      initialNumToRender: unreadIndex + ROWS_PER_SCREEN,
      onLayout: ({ nativeEvent }) =>
        updateHeights({ listHeight: nativeEvent.layout.height }),
      onContentSizeChange: (width, contentHeight) =>
        updateHeights({ contentHeight }),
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
