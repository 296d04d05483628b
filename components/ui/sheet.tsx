import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Modal, View, type ScrollView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { KeyboardSafeArea } from "@/components/ui/keyboard-safe-area";
import { Text } from "@/components/ui/text";
import { useModalQueue } from "@/hooks/use-modal-queue";
import { RevealContext, useScrollReveal } from "@/hooks/use-scroll-reveal";
import { useTranslation } from "@/hooks/use-translation";
import { DOUBLE_TAP_INTERVAL_MS } from "@/lib/double-tap";

const MIN_TOP_GAP = 12;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  // The second tap of a double tap on the control that opens the sheet lands here.
  const [canClose, setCanClose] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanClose(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={canClose ? "close" : 0}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function SheetBackground(): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-t-sheet border-t border-border bg-background" />
  );
}

type SurfaceProps = {
  title: string;
  /** Shown before the title, such as the companion. */
  leading?: ReactNode;
  /** False for content with drag gestures of its own, such as a picker wheel. */
  isContentDraggable?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A bottom sheet as the whole of a route presented as a transparent modal. */
export function SheetSurface({
  title,
  leading,
  isContentDraggable = true,
  onClose,
  children,
}: SurfaceProps): ReactNode {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealView = useScrollReveal(scrollViewRef, contentRef);
  return (
    <KeyboardSafeArea>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <BottomSheet
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          onClose={onClose}
          topInset={insets.top + MIN_TOP_GAP}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={null}
          // The library's defaults would present the whole sheet as one English slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
          >
            <View
              ref={contentRef}
              className="gap-3.5 px-5 pt-2"
              style={{ paddingBottom: Math.max(insets.bottom, 20) }}
              onAccessibilityEscape={onClose}
            >
              <View className="-mb-1.5 h-1 w-10 self-center rounded-full bg-border" />
              <View className="flex-row items-center gap-3">
                {leading}
                <Text variant="heading" role="heading" maxScale={1.3} className="flex-1">
                  {title}
                </Text>
                <View className="self-start">
                  <IconButton
                    icon="close"
                    accessibilityLabel={translate("common.close")}
                    onPress={onClose}
                  />
                </View>
              </View>
              <RevealContext value={revealView}>{children}</RevealContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardSafeArea>
  );
}

function SheetModal(props: SurfaceProps): ReactNode {
  const canPresent = useModalQueue();
  return (
    canPresent && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="none"
        onRequestClose={props.onClose}
      >
        <SheetSurface {...props} />
      </Modal>
    )
  );
}

/**
 * A bottom sheet, open while it is mounted and its screen is focused. It waits for any
 * earlier sheet to close, so for a second step, change this sheet's content.
 */
export function Sheet(props: SurfaceProps): ReactNode {
  // A link or a notification can open another screen, which the modal would cover.
  return useIsFocused() && <SheetModal {...props} />;
}
