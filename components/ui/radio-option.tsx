import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

type Props = {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Replaces the plain label, which then serves screen readers only. */
  children?: ReactNode;
};

export function RadioOption({ label, isSelected, onSelect, children }: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => onSelect()}
      className={`min-h-14 flex-row items-center gap-3 rounded-option border px-4 py-3 ${isSelected ? "border-primary bg-primary-tint" : "border-border bg-card"}`}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "primary" : "outline"}
      />
      <View className="flex-1">{children ?? <Text weight="medium">{label}</Text>}</View>
    </Touchable>
  );
}
