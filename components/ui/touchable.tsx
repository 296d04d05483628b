import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

type Props = PressableProps & { accessibilityLabel: string };

/** The base of every control: labelled, at least 48 pt, and dimmed while pressed. */
export function Touchable({
  role = "button",
  className = "",
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      className={`min-h-12 min-w-12 active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
