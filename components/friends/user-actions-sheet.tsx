import { useState, type ReactNode } from "react";

import { UserReportForm } from "@/components/friends/user-report-form";
import { Avatar } from "@/components/ui/avatar";
import { Confirmation } from "@/components/ui/confirmation-sheet";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { useBlockUserMutation, useRemoveFriendMutation } from "@/store/api/friends";
import type { UserSummary } from "@/store/api/generated";

type Props = { user: UserSummary; isFriend?: boolean; onClose: () => void };

/** Remove, report or block another user. */
export function UserActionsSheet({ user, isFriend = false, onClose }: Props): ReactNode {
  const { translate } = useTranslation();
  const hasRoomForAvatar = !useIsSingleColumn();
  const [step, setStep] = useState<"menu" | "remove" | "report" | "block">("menu");
  const [removeFriend, removal] = useRemoveFriendMutation();
  const [blockUser, blocking] = useBlockUserMutation();

  async function closeOnSuccess(
    mutation: PromiseLike<{ error?: unknown }>,
  ): Promise<void> {
    if (!(await mutation).error) {
      onClose();
    }
  }

  return (
    <Sheet
      title={isolateText(user.display_name)}
      leading={
        hasRoomForAvatar && (
          <Avatar userId={user.user_id} displayName={user.display_name} />
        )
      }
      onClose={onClose}
    >
      {step === "menu" && (
        <RowGroup>
          {isFriend && (
            <Row
              icon="person-remove"
              label={translate("friends.remove.action")}
              onPress={() => setStep("remove")}
            />
          )}
          <Row
            icon="flag"
            label={translate("reports.action")}
            onPress={() => setStep("report")}
          />
          <Row
            icon="ban"
            label={translate("friends.block.action")}
            isDestructive
            onPress={() => setStep("block")}
          />
        </RowGroup>
      )}
      {step === "remove" && (
        <Confirmation
          message={translate("friends.remove.message")}
          confirmLabel={translate("friends.remove.action")}
          isDestructive
          isLoading={removal.isLoading}
          error={removal.error}
          onConfirm={() => closeOnSuccess(removeFriend(user.user_id))}
          onCancel={() => setStep("menu")}
        />
      )}
      {step === "block" && (
        <Confirmation
          message={translate("friends.block.message")}
          confirmLabel={translate("friends.block.action")}
          isDestructive
          isLoading={blocking.isLoading}
          error={blocking.error}
          onConfirm={() => closeOnSuccess(blockUser(user.user_id))}
          onCancel={() => setStep("menu")}
        />
      )}
      {step === "report" && (
        <UserReportForm
          userId={user.user_id}
          onBlock={() => setStep("block")}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
