import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/theme";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTheme } from "@/hooks/use-theme";

const ICON_SIZE = 20;
const MAX_ICON_SIZE = 26;

type Appearance = { className: string; color: ColorName };

const APPEARANCES = {
  primary: { className: "bg-primary", color: "on-primary" },
  secondary: { className: "border border-border bg-card", color: "foreground" },
  tinted: { className: "bg-primary-tint", color: "primary" },
  link: { className: "", color: "primary" },
  destructive: { className: "bg-destructive-tint", color: "destructive" },
  provider: { className: "border border-outline bg-provider", color: "on-provider" },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = {
  className: "bg-card-muted",
  color: "muted-foreground",
};

export type ButtonVariant = keyof typeof APPEARANCES;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 48 pt tall instead of 56, for use inside rows and headers. */
  isCompact?: boolean;
  /** An icon's name, or a logo that has its own colours. */
  icon?: IconName | ReactElement;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  isCompact = variant === "link",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = "",
}: Props): ReactNode {
  const { colors } = useTheme();
  const iconSize = Math.min(ICON_SIZE * useTextScale(), MAX_ICON_SIZE);
  const appearance = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  const sizeClassName = isCompact ? "px-4 py-2" : "min-h-14 px-4 py-3";
  const iconElement =
    typeof icon === "string" ? (
      <Icon name={icon} size={iconSize} color={appearance.color} />
    ) : (
      icon
    );
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-sheet ${sizeClassName} ${appearance.className} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[appearance.color]} />}
      {!isLoading && iconElement}
      <Text
        variant={isCompact ? "body" : "button"}
        weight="medium"
        color={appearance.color}
        isCentered
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
