import { useRef, type ReactNode } from "react";
import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";

import { isDoubleTap, type Tap } from "@/lib/double-tap";

type Props = PressableProps & {
  accessibilityLabel: string;
  /** Counts both taps of a double tap, for a control that is pressed in quick series. */
  isRepeatable?: boolean;
};

// Shared by all controls: the second tap often lands on one that the first tap revealed.
let lastAcceptedTap: Tap | null = null;

/** Returns false for the second tap of a double tap. */
function acceptTap(tap: Tap): boolean {
  if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) {
    return false;
  }
  lastAcceptedTap = tap;
  return true;
}

/**
 * The base of every control: labelled, at least 48 pt, and dimmed while pressed.
 * A double tap counts as one press.
 */
export function Touchable({
  role = "button",
  className = "",
  isRepeatable = false,
  onPress,
  ...pressableProps
}: Props): ReactNode {
  // Null for a press that comes from a keyboard or a screen reader.
  const currentTap = useRef<Tap | null>(null);

  function recordTap({ nativeEvent, timeStamp }: GestureResponderEvent): void {
    const [touch] = nativeEvent.changedTouches;
    currentTap.current = touch
      ? { x: touch.pageX, y: touch.pageY, timeMs: timeStamp }
      : null;
  }

  function handlePress(event: GestureResponderEvent): void {
    const tap = currentTap.current;
    currentTap.current = null;
    if (isRepeatable || !tap || acceptTap(tap)) {
      onPress?.(event);
    }
  }

  return (
    <Pressable
      role={role}
      className={`min-h-12 min-w-12 active:opacity-70 ${className}`}
      onTouchStart={recordTap}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
