import type { ReactNode } from "react";

import { ReportForm } from "@/components/reports/report-form";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useTranslation } from "@/hooks/use-translation";
import { useReportUserMutation } from "@/store/api/generated";

const REASONS = [
  "offensive_name",
  "unwanted_contact",
  "impersonation",
  "something_else",
] as const;

type Props = { userId: string; onBlock: () => void; onDone: () => void };

export function UserReportForm({ userId, onBlock, onDone }: Props): ReactNode {
  const { translate } = useTranslation();
  const [reportUser, { error, isLoading, isSuccess }] = useReportUserMutation();

  if (isSuccess) {
    return (
      <>
        <Notice kind="success" message={translate("reports.userReported")} />
        <Button label={translate("common.done")} onPress={onDone} />
        <Button
          label={translate("friends.block.action")}
          variant="secondary"
          onPress={onBlock}
        />
      </>
    );
  }

  return (
    <ReportForm
      reasons={REASONS}
      isSending={isLoading}
      error={error}
      onSend={(reason) => reportUser({ userId, userReportRequest: { reason } })}
    />
  );
}
