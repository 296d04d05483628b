import { useState, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/hooks/use-theme";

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
  scrollViewRef?: Ref<ScrollView>;
  contentClassName?: string;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  onRefresh,
  scrollViewRef,
  contentClassName = "",
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <View
        className="flex-1"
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
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={refreshContent}
                  tintColor={colors.primary}
                  colors={[colors.primary]}
                />
              )
            }
          >
            <View className={`grow gap-3.5 px-5 pb-5 pt-3 ${contentClassName}`}>
              {children}
            </View>
          </ScrollView>
        ) : (
          children
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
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
