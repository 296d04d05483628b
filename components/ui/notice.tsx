import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useMessageReveal } from "@/hooks/use-scroll-reveal";
import { useIsNarrowLine, useTextScale } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";

const ICON_SIZE = 23;

const APPEARANCES = {
  info: {
    className: "bg-card-muted",
    color: "muted-foreground",
    icon: "information-circle",
  },
  offline: {
    className: "bg-card-muted",
    color: "muted-foreground",
    icon: "cloud-offline",
  },
  success: { className: "bg-primary-tint", color: "primary", icon: "checkmark-circle" },
  warning: { className: "bg-streak-tint", color: "streak", icon: "alert-circle" },
  error: { className: "bg-destructive-tint", color: "destructive", icon: "alert-circle" },
} satisfies Record<string, { className: string; color: ColorName; icon: IconName }>;

type Props = {
  kind?: keyof typeof APPEARANCES;
  message: string;
  icon?: IconName;
  /** Shown under the message, such as a button. */
  children?: ReactNode;
};

/** An inline banner. Successes and errors are announced and scrolled into view, as they answer an action. */
export function Notice({ kind = "info", message, icon, children }: Props): ReactNode {
  const appearance = APPEARANCES[kind];
  const iconSize = ICON_SIZE * useTextScale();
  const hasRoomForIcon = !useIsNarrowLine();
  const outcome = kind === "success" || kind === "error" ? message : null;
  const revealProps = useMessageReveal(outcome);
  useAnnouncement(outcome);
  return (
    <View
      {...revealProps}
      className={`gap-3 rounded-option p-3.5 ${appearance.className}`}
    >
      <View className="flex-row items-start gap-2.5">
        {hasRoomForIcon && (
          <Icon name={icon ?? appearance.icon} size={iconSize} color={appearance.color} />
        )}
        <Text className="flex-1">{message}</Text>
      </View>
      {children}
    </View>
  );
}

/** Shows the translated `error` of a request, or nothing without one. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { translateError } = useTranslation();
  return error ? <Notice kind="error" message={translateError(error)} /> : null;
}
