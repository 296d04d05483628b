import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/redux";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { selectTodaysReview } from "@/store/review-selectors";

/** Home's card for today's review. It disappears with the last answer. */
export function ReviewOffer(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const isSingleColumn = useIsSingleColumn();
  const questions = useAppSelector(selectTodaysReview)?.questions ?? [];
  const count = questions.filter(({ answer }) => answer === null).length;
  if (count === 0) {
    return null;
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isSingleColumn && <IconTile icon="repeat" />}
        <View className="flex-1">
          <Text weight="medium" role="heading">
            {translate("review.title")}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {translate("review.offer", { count })}
          </Text>
        </View>
      </View>
      <Button
        label={translate(count < questions.length ? "review.continue" : "review.start")}
        variant="tinted"
        isCompact
        onPress={() => router.navigate("/review")}
      />
    </Card>
  );
}
