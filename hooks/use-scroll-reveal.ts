import { createContext, useCallback, useContext, useRef, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** Leaves room for the button that follows a message. */
const BOTTOM_MARGIN = 84;
const TOP_MARGIN = 8;

type RevealView = (view: View) => Promise<void>;

/** Scrolls the enclosing screen or sheet down until a view is visible. */
export const RevealContext = createContext<RevealView | null>(null);

function measureEdges(
  view: Pick<View, "measureInWindow">,
): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

/** Returns the `RevealContext` value of a scroll view whose only child is `contentRef`. */
export function useScrollReveal(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): RevealView {
  const isMotionReduced = useReducedMotion();
  return useCallback(
    async (view) => {
      const viewportView = scrollViewRef.current?.getNativeScrollRef();
      if (!viewportView || !contentRef.current) {
        return;
      }
      const [target, viewport, content] = await Promise.all([
        measureEdges(view),
        measureEdges(viewportView),
        measureEdges(contentRef.current),
      ]);
      const distance = Math.min(
        target.bottom + BOTTOM_MARGIN - viewport.bottom,
        target.top - TOP_MARGIN - viewport.top,
      );
      if (distance > 0) {
        const offset = viewport.top - content.top;
        scrollViewRef.current?.scrollTo({
          y: offset + distance,
          animated: !isMotionReduced,
        });
      }
    },
    [scrollViewRef, contentRef, isMotionReduced],
  );
}

/** Returns the props of a view that is scrolled into view once for each new `message`. */
export function useMessageReveal(message: string | null | undefined): {
  ref: RefObject<View | null>;
  onLayout: () => void;
} {
  const revealView = useContext(RevealContext);
  const ref = useRef<View>(null);
  const previousMessage = useRef<typeof message>(null);

  function revealNewMessage(): void {
    if (message && message !== previousMessage.current && ref.current) {
      void revealView?.(ref.current);
    }
    previousMessage.current = message;
  }

  return { ref, onLayout: revealNewMessage };
}
