import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/use-go-back";
import { useIsNarrowLine } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";

/** Keeps a greeting and the streak on one line. */
const NARROW_TITLE_MAX_SCALE = 1.05;

type HeaderProps = { title?: string; actions?: ReactNode };

/** The bar of a pushed screen: a back button, a short title and trailing actions. */
export function ScreenHeader({ title, actions }: HeaderProps): ReactNode {
  const { translate } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center gap-3 px-5 py-2">
      <IconButton
        icon="chevron-back"
        accessibilityLabel={translate("common.back")}
        onPress={goBack}
      />
      <View className="flex-1">
        {title && (
          <Text variant="heading" role="heading" maxScale={1.2}>
            {title}
          </Text>
        )}
      </View>
      {actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}

type TitleProps = { title: string; action?: ReactNode };

/** The large title that opens a screen's content. `action` wraps below it when needed. */
export function ScreenTitle({ title, action }: TitleProps): ReactNode {
  const maxScale = useIsNarrowLine() ? NARROW_TITLE_MAX_SCALE : undefined;
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="title" role="heading" maxScale={maxScale} className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" weight="medium" color="muted-foreground" className="pt-1">
      {title}
    </Text>
  );
}
