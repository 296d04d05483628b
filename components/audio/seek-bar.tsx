import { useRef, useState, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import { clampPosition, formatPlaybackTime, type Playback } from "@/lib/playback";

const ADJUSTMENT_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function TimelineLabel({ text }: { text: string }): ReactNode {
  return (
    <Text
      aria-hidden
      variant="caption"
      color="muted-foreground"
      maxScale={1.3}
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {text}
    </Text>
  );
}

/** The timeline: tap or drag it, or adjust it with a screen reader. */
export function SeekBar({ playback }: { playback: Playback }): ReactNode {
  const { translate } = useTranslation();
  const track = useRef({ pageX: 0, width: 1 });
  const [dragPosition, setDragPosition] = useState<number | null>(null);
  const { length } = playback;
  const position = dragPosition ?? playback.position;
  const progress = `${length > 0 ? (position / length) * 100 : 0}%` as const;
  const isTimed = playback.unit === "second";
  const [current, total] = isTimed
    ? [formatPlaybackTime(position), formatPlaybackTime(length)]
    : [Math.min(Math.round(position) + 1, length), length];

  function getTouchPosition({ nativeEvent }: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageX - track.current.pageX) / track.current.width;
    return clampPosition(fraction * length, length);
  }

  function startDrag(event: GestureResponderEvent): void {
    track.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragPosition(getTouchPosition(event));
  }

  function finishDrag(event: GestureResponderEvent): void {
    playback.seekTo(getTouchPosition(event));
    setDragPosition(null);
  }

  return (
    <View className="flex-row items-center gap-3.5">
      {isTimed ? (
        <TimelineLabel text={String(current)} />
      ) : (
        <Icon name="phone-portrait-outline" size={18} color="muted-foreground" />
      )}
      <View
        accessible
        // `role="slider"` does not give the adjustable trait on iOS.
        accessibilityRole="adjustable"
        accessibilityLabel={translate("lesson.audio.position")}
        aria-valuetext={translate(`lesson.audio.${playback.unit}.value`, {
          current,
          total,
        })}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.skip(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => {
          track.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => length > 0}
        onResponderGrant={startDrag}
        onResponderMove={(event) => setDragPosition(getTouchPosition(event))}
        onResponderRelease={finishDrag}
        onResponderTerminate={() => setDragPosition(null)}
        className="h-12 flex-1 justify-center"
      >
        {/* Takes no touches, so that `locationX` is relative to the whole track. */}
        <View className="pointer-events-none h-1.5 rounded-full bg-border">
          <View
            className="h-1.5 justify-center rounded-full bg-primary"
            style={{ width: progress }}
          >
            <View className="absolute -end-2 h-4 w-4 rounded-full bg-primary" />
          </View>
        </View>
      </View>
      <TimelineLabel text={isTimed ? String(total) : `${current}/${total}`} />
    </View>
  );
}
