import { HStack, Image, Text, VStack } from "@expo/ui/swift-ui";
import {
  background,
  font,
  foregroundStyle,
  frame,
  multilineTextAlignment,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { COLORS } from "@/constants/theme";
import type { WidgetState } from "@/lib/widget-timeline";

export type IosWidgetProps = { state: WidgetState; palettes: typeof COLORS; url: string };

/**
 * The "widget" directive turns this function into a string that the widget extension runs,
 * where only its arguments and @expo/ui are in scope.
 */
export function renderIosWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const state = props.state;
  // WidgetKit's placeholder has no props.
  if (!state) {
    return <VStack>{null}</VStack>;
  }
  const colors = props.palettes[environment.colorScheme === "dark" ? "dark" : "light"];
  const isSignedIn = state.status !== "";
  const statusColor = state.isTodayDone ? colors.primary : colors.foreground;
  // SwiftUI's `.infinity` does not survive JSON; any size beyond the widget's fills it.
  const fillSize = 1000;
  return (
    <VStack
      spacing={2}
      modifiers={[
        padding({ all: 12 }),
        frame({ maxWidth: fillSize, maxHeight: fillSize }),
        background(state.isTodayDone ? colors["primary-tint"] : colors["streak-tint"]),
        multilineTextAlignment("center"),
        widgetURL(props.url),
      ]}
    >
      <HStack spacing={4}>
        <Image
          systemName={isSignedIn ? "flame.fill" : "leaf.fill"}
          size={isSignedIn ? 30 : 20}
          color={isSignedIn ? colors.flame : colors.primary}
        />
        <Text
          modifiers={[
            font({ size: isSignedIn ? 40 : 22, weight: "bold", design: "rounded" }),
            foregroundStyle(colors.foreground),
          ]}
        >
          {state.headline}
        </Text>
      </HStack>
      <Text modifiers={[font({ size: 15 }), foregroundStyle(colors["muted-foreground"])]}>
        {state.caption}
      </Text>
      {isSignedIn && (
        <HStack spacing={4} modifiers={[padding({ top: 8 })]}>
          <Image
            systemName={state.isTodayDone ? "checkmark.circle.fill" : "book.fill"}
            size={16}
            color={statusColor}
          />
          <Text
            modifiers={[
              font({ size: 15, weight: "semibold" }),
              foregroundStyle(statusColor),
            ]}
          >
            {state.status}
          </Text>
        </HStack>
      )}
    </VStack>
  );
}
