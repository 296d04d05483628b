import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RadioOption } from "@/components/ui/radio-option";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TEXT_SIZE_SCALES } from "@/constants/typography";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import type { TextSize } from "@/store/api/generated";
import { textSizeChosen } from "@/store/slices/preferences";

const TEXT_SIZES = Object.keys(TEXT_SIZE_SCALES) as TextSize[];

export function TextSizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const currentTextSize = useAppSelector((state) => state.preferences.textSize);
  return (
    <Sheet title={translate("preferences.textSize")} onClose={onClose}>
      <View className="rounded-card bg-muted p-4">
        <Text variant="lesson">{translate("preferences.textSizePreview")}</Text>
      </View>
      <View role="radiogroup" className="gap-2.5">
        {TEXT_SIZES.map((textSize) => (
          <RadioOption
            key={textSize}
            label={translate(`preferences.textSizes.${textSize}`)}
            isSelected={textSize === currentTextSize}
            onSelect={() => dispatch(textSizeChosen(textSize))}
          />
        ))}
      </View>
      <Button label={translate("common.done")} onPress={onClose} />
    </Sheet>
  );
}
