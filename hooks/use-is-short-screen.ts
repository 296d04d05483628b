import { useWindowDimensions } from "react-native";

import { useTextScale } from "@/hooks/use-text-scale";

const MIN_REGULAR_HEIGHT = 700;
const MIN_SCALED_HEIGHT_FOR_PICTURES = 450;

/** Returns true on small phones, where illustrations shrink to leave room for text. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** Returns false when so few lines fit, at this text scale, that a picture would hide the action. */
export function useHasRoomForPictures(): boolean {
  return useWindowDimensions().height / useTextScale() >= MIN_SCALED_HEIGHT_FOR_PICTURES;
}
