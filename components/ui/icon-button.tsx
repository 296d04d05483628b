import type { ReactNode } from "react";

import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";

type Props = { icon: IconName; accessibilityLabel: string; onPress: () => void };

export function IconButton({ icon, accessibilityLabel, onPress }: Props): ReactNode {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full bg-card-muted"
    >
      <Icon name={icon} />
    </Touchable>
  );
}
