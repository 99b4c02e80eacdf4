import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Leaves the previous card or the block's heading in view. */
const TOP_MARGIN = 72;
const SCROLL_EVENT_INTERVAL_MS = 100;

/** Scrolls to the view that holds `targetRef` when `targetKey` changes, unless it is fully visible. */
export function useScrollIntoView(targetKey: number | null) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    const scrollView = scrollViewRef.current;
    if (!scrollView || !contentRef.current) return;

    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollView.getNativeScrollRef()?.measure((_x, _y, _viewportWidth, viewportHeight) => {
        const offset = offsetRef.current;
        const isVisible = top >= offset && top + height <= offset + viewportHeight;
        if (!isVisible) scrollView.scrollTo({ y: Math.max(0, top - TOP_MARGIN) });
      });
    });
  }, [targetKey]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.contentOffset.y;
  };

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    },
    contentRef,
    targetRef,
  };
}
