import { memo, type ComponentType } from "react";
import { View } from "react-native";

import type { TopicKey } from "@/store/api/generated";

import { ArtsCultureScene } from "./scenes/arts-culture";
import { EconomicsScene } from "./scenes/economics";
import { GeographyScene } from "./scenes/geography";
import { HealthScene } from "./scenes/health";
import { HistoryScene } from "./scenes/history";
import { LanguageScene } from "./scenes/language";
import { NatureScene } from "./scenes/nature";
import { PhilosophyScene } from "./scenes/philosophy";
import { PsychologyScene } from "./scenes/psychology";
import { ScienceScene } from "./scenes/science";
import { SpaceScene } from "./scenes/space";
import { TechnologyScene } from "./scenes/technology";

const SCENES: Record<TopicKey, ComponentType> = {
  arts_culture: ArtsCultureScene,
  economics: EconomicsScene,
  geography: GeographyScene,
  health: HealthScene,
  history: HistoryScene,
  language: LanguageScene,
  nature: NatureScene,
  philosophy: PhilosophyScene,
  psychology: PsychologyScene,
  science: ScienceScene,
  space: SpaceScene,
  technology: TechnologyScene,
};

interface TopicCoverProps {
  topicKey: TopicKey;
  height: number;
}

/** A decorative scene that fills its parent's width. The parent rounds its corners. */
export const TopicCover = memo(function TopicCover({
  topicKey,
  height,
}: TopicCoverProps) {
  const Scene = SCENES[topicKey];

  return (
    <View aria-hidden style={{ width: "100%", height }}>
      <Scene />
    </View>
  );
});
