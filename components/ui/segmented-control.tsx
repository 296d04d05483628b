import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

type Props<Value> = {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" className="flex-row rounded-sheet bg-muted p-0.5">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onChange(value)}
            className={`flex-1 items-center justify-center rounded-sheet border px-1 py-1 ${isSelected ? "border-primary bg-primary-tint" : "border-muted"}`}
          >
            <Text
              weight="medium"
              color={isSelected ? "primary" : "muted-foreground"}
              maxScale={1.45}
              isCentered
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
