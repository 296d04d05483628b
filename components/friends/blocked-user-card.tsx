import type { ReactNode } from "react";

import { PersonCard } from "@/components/friends/person";
import { Button } from "@/components/ui/button";
import { useTranslation } from "@/hooks/use-translation";
import { useUnblockUserMutation } from "@/store/api/friends";
import type { UserSummary } from "@/store/api/generated";

export function BlockedUserCard({ user }: { user: UserSummary }): ReactNode {
  const { translate } = useTranslation();
  const [unblockUser, { error, isLoading, isSuccess }] = useUnblockUserMutation();
  const label = translate("friends.block.unblock");
  return (
    <PersonCard
      user={user}
      error={error}
      action={
        <Button
          label={label}
          accessibilityLabel={`${label}, ${user.display_name}`}
          variant="secondary"
          isCompact
          isLoading={isLoading || isSuccess}
          onPress={() => unblockUser(user.user_id)}
        />
      }
    />
  );
}
