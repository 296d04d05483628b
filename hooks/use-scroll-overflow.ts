import { useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

/** A screen's bottom padding plus that of its last row, which hold nothing to read. */
const IGNORED_HEIGHT = 36;
/** Keeps a little of the previous page in view. */
const PAGE_RATIO = 0.8;

type ScrollOverflow = {
  hasContentBelow: boolean;
  getNextPageOffset: () => number;
  scrollViewProps: ScrollViewProps;
};

/** Tracks whether the scroll view that takes `scrollViewProps` hides content below. */
export function useScrollOverflow(): ScrollOverflow {
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(
      metrics.current,
      changes,
    );
    setHasContentBelow(
      viewportHeight > 0 && contentHeight - offset - viewportHeight > IGNORED_HEIGHT,
    );
  }

  return {
    hasContentBelow,
    getNextPageOffset: () =>
      metrics.current.offset + metrics.current.viewportHeight * PAGE_RATIO,
    scrollViewProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) =>
        updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
}
