import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { SPACER_HEIGHT } from './messageRows';

const ROWS_PER_SCREEN = 15;
// In an inverted list, 1 is the top edge.
const UNREAD_VIEW_POSITION = 0.95;
// A row is viewable when it is entirely on screen, or fills this share of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30 };
const MAINTAINED_POSITION = { minIndexForVisible: 0 };

// The range ends at a gap, which the list has until missed messages are fetched.
function getSequenceRange(rows) {
  const sequenceNumbers = rows
    .filter(({ type }) => type === 'message')
    .map(({ props }) => props.message.sequenceNumber);
  const [newest] = sequenceNumbers;
  const oldest = sequenceNumbers.findLast(
    (sequenceNumber, index) => sequenceNumber === newest - index,
  );
  return newest ? { oldest, newest } : null;
}

/**
 * Opens an inverted FlatList of message rows at its unread marker, and calls
 * onViewRange with the { oldest, newest } sequenceNumbers on screen.
 * onViewRange must be stable, and the marker must exist at mount or never.
 */
export function useMessageScroll({ listRef, rows, onViewRange }) {
  const unreadIndex = rows.findIndex(({ type }) => type === 'unread');
  const [isPositioned, setIsPositioned] = useState(unreadIndex === -1);
  const [isAtBottom, setIsAtBottom] = useState(true);
  // FlatList does not accept a new onViewableItemsChanged, so that reads a ref.
  const isPositionedRef = useRef(isPositioned);
  const heightsRef = useRef({ listHeight: 0, contentHeight: Infinity });
  const offsetRef = useRef({ isAtBottom: true, isStale: false });
  const newestRowKey = rows[1]?.key;

  // Above the bottom, a new row is laid out before the scroll event that makes
  // up for its height. Until then, rows below the screen count as viewable.
  useLayoutEffect(() => {
    offsetRef.current.isStale = !offsetRef.current.isAtBottom;
  }, [newestRowKey]);

  const handleScroll = ({ nativeEvent }) => {
    offsetRef.current = {
      isAtBottom: nativeEvent.contentOffset.y < SPACER_HEIGHT,
      isStale: false,
    };
    setIsAtBottom(offsetRef.current.isAtBottom);
  };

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
      const range = getSequenceRange(viewableRows);
      if (range && isPositionedRef.current && !offsetRef.current.isStale) {
        onViewRange(range);
      }
    },
    [onViewRange],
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
      // At the bottom, a new message must push the others up. When the prop is
      // set again, iOS scrolls by as far as its last anchor has moved since. That
      // anchor is the spacer row, which a new message does not move.
      maintainVisibleContentPosition: isAtBottom
        ? undefined
        : MAINTAINED_POSITION,
      onScroll: handleScroll,
    },
  };
}
