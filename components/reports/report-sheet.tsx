import type { ReactNode } from "react";

import { ReportForm } from "@/components/reports/report-form";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useTranslation } from "@/hooks/use-translation";
import {
  useReportProblemMutation,
  type ProblemReportRequest,
} from "@/store/api/generated";

const REASONS = ["incorrect", "unclear", "inappropriate", "something_else"] as const;

export type ReportTarget = Omit<ProblemReportRequest, "reason">;

type Props = { target: ReportTarget; onClose: () => void };

export function ReportSheet({ target, onClose }: Props): ReactNode {
  const { translate } = useTranslation();
  const [reportProblem, { error, isLoading, isSuccess }] = useReportProblemMutation();
  return (
    <Sheet title={translate(`reports.titles.${target.target_type}`)} onClose={onClose}>
      {isSuccess ? (
        <>
          <Notice kind="success" message={translate("reports.problemReported")} />
          <Button label={translate("common.done")} onPress={onClose} />
        </>
      ) : (
        <ReportForm
          reasons={REASONS}
          isSending={isLoading}
          error={error}
          onSend={(reason) => reportProblem({ ...target, reason })}
        />
      )}
    </Sheet>
  );
}
