import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { useDirection } from "@/components/ui/content-direction";
import type { ColorName } from "@/constants/theme";
import {
  FONT_FAMILIES,
  MAX_TEXT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from "@/constants/typography";
import { useIsNarrowLine, useTextScale } from "@/hooks/use-text-scale";
import { useTheme } from "@/hooks/use-theme";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Caps the text scale, for a glyph or number inside a shape of fixed size. */
  maxScale?: number;
};

export function Text({
  variant = "body",
  color = "foreground",
  weight = TEXT_VARIANTS[variant].weight,
  isCentered = false,
  maxScale = TEXT_VARIANTS[variant].maxScale ?? MAX_TEXT_SCALE,
  className = "",
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const writingDirection = useDirection();
  const { narrowLineMaxScale = maxScale } = TEXT_VARIANTS[variant];
  const lineMaxScale = useIsNarrowLine() ? narrowLineMaxScale : maxScale;
  const scale = Math.min(useTextScale(), maxScale, lineMaxScale);
  const fontSize = TEXT_VARIANTS[variant].fontSize * scale;
  return (
    <NativeText
      // `useTextScale` already includes the system's scale.
      allowFontScaling={false}
      // On a phone, "left" is the start of the line.
      className={`${isCentered ? "text-center" : "text-left"} ${className}`}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight],
          fontSize,
          lineHeight: Math.round(fontSize * TEXT_VARIANTS[variant].lineHeightRatio),
          writingDirection,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
