import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { isolateText } from "@/lib/bidi";
import type { UserSummary } from "@/store/api/generated";

type PersonProps = {
  user: UserSummary;
  /** Read after the name, and shown under it unless there are `children`. */
  detail?: string;
  onPress?: () => void;
  children?: ReactNode;
};

/** An avatar beside a display name. */
export function Person({ user, detail, onPress, children }: PersonProps): ReactNode {
  const content = (
    <>
      <Avatar userId={user.user_id} displayName={user.display_name} />
      <View className="flex-1">
        <Text weight="medium">{isolateText(user.display_name)}</Text>
        {children ??
          (detail && (
            <Text variant="caption" color="muted-foreground">
              {detail}
            </Text>
          ))}
      </View>
    </>
  );
  const containerProps = {
    accessibilityLabel: detail ? `${user.display_name}, ${detail}` : user.display_name,
    className: "flex-row items-center gap-3",
  };
  return onPress ? (
    <Touchable onPress={() => onPress()} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...containerProps}>
      {content}
    </View>
  );
}

type PersonCardProps = PersonProps & { action: ReactNode; error: unknown };

/** A person with one button beside them, or below them when there is no room. */
export function PersonCard({
  action,
  error,
  ...personProps
}: PersonCardProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <Card className="gap-3 px-3 py-3">
      <View className={isSingleColumn ? "gap-3" : "flex-row items-center gap-2"}>
        <View className={isSingleColumn ? "" : "flex-1"}>
          <Person {...personProps} />
        </View>
        {action}
      </View>
      <ErrorNotice error={error} />
    </Card>
  );
}
