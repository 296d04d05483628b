import type { TextSize } from "@/store/api/generated";

export const FONT_FAMILIES = {
  regular: "Rubik_400Regular",
  medium: "Rubik_500Medium",
  bold: "Rubik_700Bold",
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_SIZE_SCALES: Record<TextSize, number> = {
  normal: 1,
  large: 1.3,
  xl: 1.6,
};

export const MAX_TEXT_SCALE = 2;

type TextVariantStyle = {
  fontSize: number;
  lineHeightRatio: number;
  weight: FontWeight;
  /** Large type grows less, as on both platforms, so that long words fit on a line. */
  maxScale?: number;
  /** A lower limit still, for a small phone with the largest text. */
  narrowLineMaxScale?: number;
};

const textVariants = {
  display: { fontSize: 40, lineHeightRatio: 1.2, weight: "bold", maxScale: 1.2 },
  title: {
    fontSize: 28,
    lineHeightRatio: 1.22,
    weight: "bold",
    maxScale: 1.35,
    narrowLineMaxScale: 1.2,
  },
  heading: {
    fontSize: 22,
    lineHeightRatio: 1.27,
    weight: "bold",
    maxScale: 1.45,
    narrowLineMaxScale: 1.3,
  },
  button: {
    fontSize: 18,
    lineHeightRatio: 1.3,
    weight: "medium",
    maxScale: 1.6,
    narrowLineMaxScale: 1.5,
  },
  lesson: { fontSize: 19, lineHeightRatio: 1.6, weight: "regular" },
  body: { fontSize: 17, lineHeightRatio: 1.4, weight: "regular" },
  caption: { fontSize: 14, lineHeightRatio: 1.4, weight: "regular" },
  tab: { fontSize: 13, lineHeightRatio: 1.3, weight: "regular" },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = textVariants;
