import { useRef, type ReactNode, type RefObject } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { KeyboardSafeArea } from "@/components/ui/keyboard-safe-area";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { RevealContext, useScrollReveal } from "@/hooks/use-scroll-reveal";

type Props = {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. Use `ScreenFooter`. */
  footer?: ReactNode;
  /** The tab bar then covers the bottom inset. */
  isTab?: boolean;
  /** Turns off the ScrollView and its gutters, for `children` that are a FlatList. */
  isScrollable?: boolean;
  onRefresh?: () => PromiseLike<unknown>;
  scrollViewRef?: RefObject<ScrollView | null>;
  scrollViewProps?: ScrollViewProps;
  contentClassName?: string;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  onRefresh,
  scrollViewRef: providedScrollViewRef,
  scrollViewProps,
  contentClassName = "",
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const ownScrollViewRef = useRef<ScrollView>(null);
  const scrollViewRef = providedScrollViewRef ?? ownScrollViewRef;
  const contentRef = useRef<View>(null);
  const revealView = useScrollReveal(scrollViewRef, contentRef);

  return (
    <KeyboardSafeArea>
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingBottom: isTab || footer ? 0 : insets.bottom,
        }}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={refreshControl}
            persistentScrollbar
            {...scrollViewProps}
          >
            <View
              ref={contentRef}
              className={`grow gap-3.5 px-5 pb-5 pt-3 ${contentClassName}`}
            >
              <RevealContext value={revealView}>{children}</RevealContext>
            </View>
          </ScrollView>
        ) : (
          children
        )}
        {footer}
      </View>
    </KeyboardSafeArea>
  );
}

type FooterProps = { className?: string; children: ReactNode };

/** Holds a screen's primary action, clear of the home indicator. */
export function ScreenFooter({ className = "", children }: FooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`gap-3 px-5 pt-3 ${className}`}
      style={{ paddingBottom: Math.max(insets.bottom, 16) }}
    >
      {children}
    </View>
  );
}
