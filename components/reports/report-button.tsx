import { useState, type ReactNode } from "react";

import { ReportSheet, type ReportTarget } from "@/components/reports/report-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useTranslation } from "@/hooks/use-translation";

export function ReportButton({ target }: { target: ReportTarget }): ReactNode {
  const { translate } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="flag-outline"
        accessibilityLabel={translate("reports.reportProblem")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReportSheet target={target} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
