import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { useDirection } from "@/components/ui/content-direction";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { FONT_FAMILIES, MAX_TEXT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useMessageReveal } from "@/hooks/use-scroll-reveal";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTheme } from "@/hooks/use-theme";

type Props = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only, as in a search or chat field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string | null;
  /** A control inside the field's end, such as show/hide password. */
  trailing?: ReactNode;
  /** Caps the scale of the typed text, for a value that must be seen whole. */
  maxScale?: number;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  trailing,
  maxScale = MAX_TEXT_SCALE,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const direction = useDirection();
  const fontSize = TEXT_VARIANTS.body.fontSize * Math.min(useTextScale(), maxScale);
  const [isFocused, setIsFocused] = useState(false);
  const focusBorderClassName = isFocused ? "border-primary" : "border-outline";
  const revealProps = useMessageReveal(errorMessage);
  useAnnouncement(errorMessage);

  return (
    <View {...revealProps} className="gap-1.5">
      {!isLabelHidden && <Text weight="medium">{label}</Text>}
      <View
        className={`flex-row items-center rounded-option border bg-card pe-1 ${errorMessage ? "border-destructive" : focusBorderClassName}`}
      >
        <TextInput
          accessibilityLabel={label}
          allowFontScaling={false}
          placeholderTextColor={colors["muted-foreground"]}
          selectionColor={colors.primary}
          className="min-h-14 min-w-0 flex-1 px-4 py-3"
          style={[
            {
              color: colors.foreground,
              fontFamily: FONT_FAMILIES.regular,
              fontSize,
              // Unlike Text, TextInput takes physical sides.
              textAlign: direction === "rtl" ? "right" : "left",
            },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <View className="flex-row items-start gap-1.5">
          <Icon name="alert-circle" size={20} color="destructive" />
          <Text variant="caption" color="destructive" className="flex-1">
            {errorMessage}
          </Text>
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="muted-foreground">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
