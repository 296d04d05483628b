import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import type { PremiumStatusResponse } from "@/store/api/generated";

type BenefitProps = {
  icon: IconName;
  title: string;
  detail: string;
  hint: string | null;
};

function Benefit({ icon, title, detail, hint }: BenefitProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3.5">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        <Text variant="caption" color="muted-foreground">
          {detail}
        </Text>
        {hint !== null && <Text variant="caption">{hint}</Text>}
      </View>
    </View>
  );
}

/** Everything that Premium includes, with its limits and, for a subscriber, where to find it. */
export function PremiumBenefits({
  status,
}: {
  status: PremiumStatusResponse;
}): ReactNode {
  const { translate } = useTranslation();
  return (
    <View className="gap-3">
      <Benefit
        icon="infinite"
        title={translate("premium.benefits.lessonsTitle")}
        detail={translate("premium.benefits.lessonsDetail", {
          limit: status.max_extra_lessons_per_day,
        })}
        hint={status.subscription && translate("premium.benefits.lessonsHint")}
      />
      <Benefit
        icon="chatbubbles"
        title={translate("premium.benefits.chatTitle")}
        detail={translate("premium.benefits.chatDetail", {
          limit: status.max_questions_per_lesson,
        })}
        hint={status.subscription && translate("premium.benefits.chatHint")}
      />
    </View>
  );
}

export function FreeBenefits(): ReactNode {
  const { translate } = useTranslation();
  return (
    <View accessible className="gap-1.5 rounded-option bg-card-muted px-4 py-3">
      <Text weight="medium">{translate("premium.free.title")}</Text>
      {(["premium.free.lesson", "premium.free.social"] as const).map((key) => (
        <View key={key} className="flex-row items-center gap-2.5">
          <Icon name="checkmark-circle" size={18} color="primary" />
          <Text variant="caption" color="muted-foreground" className="flex-1">
            {translate(key)}
          </Text>
        </View>
      ))}
    </View>
  );
}
