import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { selectIsPremium } from "@/store/home-selectors";

/** Renders nothing for a free user. */
export function AskButton({ lessonId }: { lessonId: string }): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const isPremium = useAppSelector(selectIsPremium);
  return (
    isPremium && (
      <Button
        label={translate("chat.title")}
        icon="chatbubbles"
        variant="tinted"
        className="shrink"
        onPress={() => router.navigate(`/lessons/${lessonId}/ask`)}
      />
    )
  );
}
