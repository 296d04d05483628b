import type { ReactNode } from "react";
import { View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useHasRoomForPictures } from "@/hooks/use-is-short-screen";

type Props = {
  /** A picture, or the name of an icon to show in the companion's speech bubble. */
  illustration: IconName | Exclude<ReactNode, string>;
  /** Shows `illustration` even where it pushes the buttons out of view. */
  isIllustrationKept?: boolean;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  illustration,
  isIllustrationKept = false,
  title,
  message,
  children,
}: Props): ReactNode {
  const isIllustrated = useHasRoomForPictures() || isIllustrationKept || !children;
  return (
    <View className="grow items-center justify-center gap-2 py-2">
      {isIllustrated &&
        (typeof illustration === "string" ? (
          <View>
            <Companion mood="idle" size={136} />
            <View className="absolute -end-9 top-2 h-14 w-14 items-center justify-center rounded-full rounded-es-md bg-card-muted">
              <Icon name={illustration as IconName} size={28} color="muted-foreground" />
            </View>
          </View>
        ) : (
          illustration
        ))}
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text color="muted-foreground" isCentered>
        {message}
      </Text>
      {children && <View className="gap-3 self-stretch pt-3">{children}</View>}
    </View>
  );
}
