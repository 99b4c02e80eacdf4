import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { ThreadRow } from './thread-rows';

/** In an inverted list, 0 is the bottom of the viewport and 1 is the top. */
const VIEW_POSITIONS = { message: 0.5, unread: 1, page: 1 };

/** Scrolls once to the anchor row, as soon as the list has measured it. */
export function useAnchorScroll(listRef: RefObject<FlatList<ThreadRow> | null>, rows: ThreadRow[]) {
  const anchorIndex = rows.findIndex(({ anchorKind }) => anchorKind !== null);
  const anchorKind = rows[anchorIndex]?.anchorKind;
  const [hasScrolled, setHasScrolled] = useState(!anchorKind);
  const [hasLayout, setHasLayout] = useState(false);
  const hasFailedRef = useRef(false);

  useEffect(() => {
    if (hasScrolled || !hasLayout || !anchorKind) return undefined;
    const viewPosition = VIEW_POSITIONS[anchorKind];

    let frameId = requestAnimationFrame(function scrollToAnchor() {
      hasFailedRef.current = false;
      // Calls `onScrollToIndexFailed` synchronously while the row is unmeasured.
      listRef.current?.scrollToIndex({ index: anchorIndex, viewPosition, animated: false });
      if (hasFailedRef.current) frameId = requestAnimationFrame(scrollToAnchor);
      else setHasScrolled(true);
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, anchorIndex, anchorKind, hasScrolled, hasLayout]);

  return {
    anchorIndex,
    isPositioned: hasScrolled || !anchorKind,
    handleLayout: () => setHasLayout(true),
    handleScrollFailure: () => {
      hasFailedRef.current = true;
    },
  };
}
