import { useMemo } from "react";

import { TEXT_VARIANTS } from "@/constants/typography";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { canFitLines, layOutMap, type Bubble } from "@/lib/curiosity-map";
import { formatNumber } from "@/lib/format";
import type { TopicProgress } from "@/store/api/generated";

export const MAX_COUNT_SCALE = 1.3;

export type LabelledBubble = Bubble & {
  name: string;
  countText: string;
  accessibilityLabel: string;
  /** The name as it is broken inside the bubble, or null if it does not fit there. */
  nameLines: string[] | null;
};

/** Lays out the curiosity map, and decides which names fit at the user's text size. */
export function useMapBubbles(
  topics: TopicProgress[],
  width: number,
): { height: number; bubbles: LabelledBubble[] } {
  const { translate, language } = useTranslation();
  const textScale = useTextScale();
  const { height, bubbles } = useMemo(() => layOutMap(topics, width), [topics, width]);
  const countFontSize =
    TEXT_VARIANTS.button.fontSize * Math.min(textScale, MAX_COUNT_SCALE);
  const nameFontSize = TEXT_VARIANTS.tab.fontSize * textScale;

  function labelBubble(bubble: Bubble): LabelledBubble {
    const { topic_key, lesson_count } = bubble.topic;
    const name = translate(`topics.${topic_key}`);
    const countText = formatNumber(lesson_count, language);
    const nameLines = name.split(/ (?=\S+$)/);
    const isNameInside = canFitLines(
      [
        { text: countText, fontSize: countFontSize },
        ...nameLines.map((text) => ({ text, fontSize: nameFontSize })),
      ],
      bubble.radius,
    );
    return {
      ...bubble,
      name,
      countText,
      accessibilityLabel: `${name}, ${translate("progress.lessons", { count: lesson_count })}`,
      nameLines: isNameInside ? nameLines : null,
    };
  }

  return { height, bubbles: bubbles.map(labelBubble) };
}
