import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Returns true on small phones, where illustrations shrink to leave room for text. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
