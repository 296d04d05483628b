import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { RadioOption } from "@/components/ui/radio-option";
import { SectionTitle } from "@/components/ui/screen-header";
import { useTranslation } from "@/hooks/use-translation";
import type { ProblemReportRequest, UserReportRequest } from "@/store/api/generated";

type ReportReason = ProblemReportRequest["reason"] | UserReportRequest["reason"];

type Props<Reason> = {
  reasons: readonly Reason[];
  isSending: boolean;
  error: unknown;
  onSend: (reason: Reason) => void;
};

export function ReportForm<Reason extends ReportReason>({
  reasons,
  isSending,
  error,
  onSend,
}: Props<Reason>): ReactNode {
  const { translate } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<Reason>();
  return (
    <>
      <SectionTitle title={translate("reports.question")} />
      <View role="radiogroup" className="gap-2.5">
        {reasons.map((reason) => (
          <RadioOption
            key={reason}
            label={translate(`reports.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <ErrorNotice error={error} />
      <Button
        label={translate("reports.send")}
        isLoading={isSending}
        isDisabled={!selectedReason}
        onPress={() => selectedReason && onSend(selectedReason)}
      />
    </>
  );
}
