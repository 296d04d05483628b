import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASS_NAME } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useScaledWidth } from "@/hooks/use-text-scale";

const ROW_CLASS_NAME = "min-h-16 flex-row items-center gap-3 px-4 py-3";
const MIN_SCALED_WIDTH_FOR_ICON = 260;

/** One card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className={`${CARD_CLASS_NAME} overflow-hidden`}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </>
      ))}
    </View>
  );
}

type ContentProps = {
  icon?: IconName;
  label: string;
  /** The current value or a short explanation, under the label. */
  detail?: string;
  isDestructive?: boolean;
};

function RowContent({ icon, label, detail, isDestructive }: ContentProps): ReactNode {
  const hasRoomForIcon = useScaledWidth() >= MIN_SCALED_WIDTH_FOR_ICON;
  return (
    <>
      {icon && hasRoomForIcon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View className="flex-1">
        <Text weight="medium" color={isDestructive ? "destructive" : "foreground"}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted-foreground">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

function getRowLabel({ label, detail }: ContentProps): string {
  return detail ? `${label}, ${detail}` : label;
}

/** A row that opens something, or only informs when it has no `onPress`. */
export function Row({
  onPress,
  ...content
}: ContentProps & { onPress?: () => void }): ReactNode {
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={getRowLabel(content)}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      <Icon name="chevron-forward" size={20} color="muted-foreground" />
    </Touchable>
  );
}

type SwitchRowProps = ContentProps & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, so its target is large and it is one stop for a reader. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={getRowLabel(content)}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-1 ${isOn ? "items-end bg-primary" : "items-start bg-outline"}`}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-background">
          {isOn && <Icon name="checkmark" size={16} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
}
