import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END_PX = 80;

/**
 * Keeps a scroll view at its end while content arrives or the keyboard opens, unless the person has
 * scrolled up to read. A new `ownMessageId` brings them back down.
 */
export function useStickToEnd(
  ownMessageId: string | undefined,
): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const stuck = useRef(true);
  const lastOffset = useRef(0);

  function follow(): void {
    if (stuck.current) ref.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    if (!ownMessageId) return;
    stuck.current = true;
    follow();
  }, [ownMessageId]);

  return {
    ref,
    onLayout: follow,
    onContentSizeChange: follow,
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (fromEnd < NEAR_END_PX) stuck.current = true;
      else if (contentOffset.y < lastOffset.current) stuck.current = false;
      lastOffset.current = contentOffset.y;
    },
  };
}
