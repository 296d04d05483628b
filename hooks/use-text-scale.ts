import { useWindowDimensions } from "react-native";

import { MAX_TEXT_SCALE, TEXT_SIZE_SCALES } from "@/constants/typography";
import { useAppSelector } from "@/hooks/redux";

const MIN_SCALED_WIDTH_FOR_COLUMNS = 340;
const MIN_SCALED_WIDTH_FOR_ICONS = 230;

/** Returns the larger of the app's and the system's text scale. */
export function useTextScale(): number {
  const textSize = useAppSelector((state) => state.preferences.textSize);
  const { fontScale } = useWindowDimensions();
  return Math.min(MAX_TEXT_SCALE, Math.max(TEXT_SIZE_SCALES[textSize], fontScale));
}

/** Returns the window's width divided by the text scale, which sets how much text fits a line. */
export function useScaledWidth(): number {
  return useWindowDimensions().width / useTextScale();
}

/** Returns true when the screen is too narrow, at this text scale, for side-by-side text. */
export function useIsSingleColumn(): boolean {
  return useScaledWidth() < MIN_SCALED_WIDTH_FOR_COLUMNS;
}

/** Returns true when a line is so short, at this text scale, that text needs all of it. */
export function useIsNarrowLine(): boolean {
  return useScaledWidth() < MIN_SCALED_WIDTH_FOR_ICONS;
}
