import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";

type Props = { hasOptionsBelow: boolean; onShowMore: () => void };

/** Says how to answer, or that more options follow. Both take the same height. */
export function QuestionHint({ hasOptionsBelow, onShowMore }: Props): ReactNode {
  const { translate } = useTranslation();
  return (
    <View className="min-h-16 justify-center">
      {hasOptionsBelow ? (
        <Button
          label={translate("quiz.moreBelow")}
          icon="arrow-down"
          variant="tinted"
          isCompact
          onPress={onShowMore}
        />
      ) : (
        <Text color="muted-foreground" maxScale={1.2} isCentered>
          {translate("quiz.hint")}
        </Text>
      )}
    </View>
  );
}
