import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { COLORS } from "@/constants/theme";
import { TOPICS } from "@/constants/topics";

// The topics' light text colours all carry white text at 4.5:1, in either theme.
const BACKGROUND_COLORS = Object.values(TOPICS).map((topic) => topic.light.text);
const INITIAL_COLOR = COLORS.light["on-primary"];
const MIN_SIZE_FOR_LARGE_INITIAL = 56;

function pickBackgroundColor(userId: string): string | undefined {
  const checksum = [...userId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return BACKGROUND_COLORS[checksum % BACKGROUND_COLORS.length];
}

/** Returns the first letter or digit, else the first code point, such as an emoji. */
function getInitial(displayName: string): string {
  const [initial = ""] = displayName.match(/[\p{L}\p{N}]/u) ?? displayName;
  return initial.toUpperCase();
}

type Props = { userId: string; displayName: string; size?: number };

/** A user's initial on a colour that is the same on every phone. Decorative. */
export function Avatar({ userId, displayName, size = 44 }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: pickBackgroundColor(userId) }}
    >
      <Text
        variant={size < MIN_SIZE_FOR_LARGE_INITIAL ? "button" : "heading"}
        maxScale={1}
        isCentered
        style={{ color: INITIAL_COLOR }}
      >
        {getInitial(displayName)}
      </Text>
    </View>
  );
}
