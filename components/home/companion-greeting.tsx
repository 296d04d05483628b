import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { SpeechBubble } from "@/components/ui/speech-bubble";
import { useAppSelector } from "@/hooks/redux";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { getGreetingKind } from "@/lib/greeting";
import type { StreakState } from "@/lib/streak";
import type { TopicKey } from "@/store/api/generated";

type Props = { streak: StreakState; topicKey: TopicKey };

export function CompanionGreeting({ streak, topicKey }: Props): ReactNode {
  const { translate } = useTranslation();
  const dayPeriod = useAppSelector((state) => state.device.dayPeriod);
  const size = useIsSingleColumn() ? 72 : 92;
  const opening = translate(`home.greetings.${getGreetingKind(streak, dayPeriod)}`, {
    count: streak.current,
  });
  return (
    <SpeechBubble
      speaker={<Companion mood="wave" size={size} streak={streak.current} />}
      isSpeakerKept
      message={`${opening} ${translate(`home.topicTeasers.${topicKey}`)}`}
    />
  );
}
