import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

type Props = {
  /** An icon's name, or a picture such as the companion. */
  illustration: IconName | Exclude<ReactNode, string>;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ illustration, title, message, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 py-2">
      {typeof illustration === "string" ? (
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-card-muted">
          <Icon name={illustration as IconName} size={36} color="muted-foreground" />
        </View>
      ) : (
        illustration
      )}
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
