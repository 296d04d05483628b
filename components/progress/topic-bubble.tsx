import type { ReactNode } from "react";
import { Circle, G } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { TOPICS } from "@/constants/topics";
import { MAX_COUNT_SCALE, type LabelledBubble } from "@/hooks/use-map-bubbles";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTopicColors } from "@/hooks/use-theme";
import { DOT_RADIUS, type Bubble } from "@/lib/curiosity-map";

const MIN_TARGET_SIZE = 48;
const MIN_RADIUS_FOR_COUNT = 27;

export function BubbleShape({ bubble }: { bubble: Bubble }): ReactNode {
  const { text, tint } = useTopicColors(bubble.topic.topic_key);
  return (
    <G>
      <Circle
        cx={bubble.x}
        cy={bubble.y}
        r={bubble.radius}
        fill={tint}
        stroke={text}
        strokeOpacity={0.35}
        strokeWidth={1.5}
      />
      {bubble.dots.map((dot, index) => (
        <Circle
          key={index}
          cx={dot.x}
          cy={dot.y}
          r={DOT_RADIUS}
          fill={text}
          fillOpacity={0.6}
        />
      ))}
    </G>
  );
}

type ButtonProps = { bubble: LabelledBubble; mapWidth: number; onPress: () => void };

/** The label and touch target over a `BubbleShape`, in a parent that centres its children. */
export function BubbleButton({ bubble, mapWidth, onPress }: ButtonProps): ReactNode {
  const { topic, radius, nameLines, countText } = bubble;
  const color = useTopicColors(topic.topic_key).text;
  const size = Math.max(MIN_TARGET_SIZE, 2 * radius);
  return (
    <Touchable
      accessibilityLabel={bubble.accessibilityLabel}
      onPress={onPress}
      className="absolute items-center justify-center rounded-full"
      // An offset from the centre is the same in both directions, as the SVG below is.
      style={{
        width: size,
        height: size,
        top: bubble.y - size / 2,
        transform: [{ translateX: bubble.x - mapWidth / 2 }],
      }}
    >
      {nameLines ? (
        <>
          <Text
            variant="button"
            weight="bold"
            maxScale={MAX_COUNT_SCALE}
            style={{ color }}
          >
            {countText}
          </Text>
          <Text variant="tab" weight="medium" isCentered style={{ color }}>
            {nameLines.join("\n")}
          </Text>
        </>
      ) : (
        <>
          <Icon
            name={TOPICS[topic.topic_key].icon}
            size={Math.max(18, Math.round(radius * 0.6))}
            customColor={color}
          />
          {radius >= MIN_RADIUS_FOR_COUNT && (
            <Text
              variant="caption"
              weight="bold"
              maxScale={radius / MIN_RADIUS_FOR_COUNT}
              style={{ color }}
            >
              {countText}
            </Text>
          )}
        </>
      )}
    </Touchable>
  );
}

type LegendProps = { bubble: LabelledBubble; onPress: () => void };

/** Names a bubble that is too small for its name. */
export function LegendButton({ bubble, onPress }: LegendProps): ReactNode {
  const { text: color, tint } = useTopicColors(bubble.topic.topic_key);
  const widthClassName = useIsSingleColumn() ? "w-full" : "min-w-[48%] grow";
  return (
    <Touchable
      accessibilityLabel={bubble.accessibilityLabel}
      onPress={onPress}
      className={`flex-row items-center gap-1.5 rounded-option px-2.5 py-1.5 ${widthClassName}`}
      style={{ backgroundColor: tint }}
    >
      <Icon name={TOPICS[bubble.topic.topic_key].icon} size={18} customColor={color} />
      <Text variant="caption" weight="medium" className="shrink grow" style={{ color }}>
        {bubble.name}
      </Text>
      <Text variant="caption" weight="bold" style={{ color }}>
        {bubble.countText}
      </Text>
    </Touchable>
  );
}
