import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { useGoBack } from "@/hooks/use-go-back";
import { useTranslation } from "@/hooks/use-translation";

type Props = {
  answeredCount: number;
  questionIndex: number;
  questionCount: number;
  action?: ReactNode;
};

export function QuizHeader({
  answeredCount,
  questionIndex,
  questionCount,
  action,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const goBack = useGoBack();

  function getSegmentClassName(index: number): string {
    if (index < answeredCount) {
      return "bg-primary";
    }
    return index === questionIndex ? "bg-primary-soft" : "bg-border";
  }

  return (
    <View className="flex-row items-center gap-3 px-5 py-2">
      <IconButton
        icon="close"
        accessibilityLabel={translate("quiz.leave")}
        onPress={goBack}
      />
      <View aria-hidden className="flex-1 flex-row gap-2">
        {Array.from({ length: questionCount }, (_, index) => (
          <View
            key={index}
            className={`h-2.5 flex-1 rounded-full ${getSegmentClassName(index)}`}
          />
        ))}
      </View>
      {action}
    </View>
  );
}
