import { useColorScheme } from "react-native";

import { COLORS, type ColorName, type ColorScheme } from "@/constants/theme";
import { TOPICS, type TopicColors } from "@/constants/topics";
import type { TopicKey } from "@/store/api/generated";

type Theme = { colorScheme: ColorScheme; colors: Record<ColorName, string> };

/** Returns the token values, for what a class cannot reach: icons, SVG and native props. */
export function useTheme(): Theme {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return { colorScheme, colors: COLORS[colorScheme] };
}

export function useTopicColors(topicKey: TopicKey): TopicColors {
  return TOPICS[topicKey][useTheme().colorScheme];
}
