import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { RadioOption } from "@/components/ui/radio-option";
import { SectionTitle } from "@/components/ui/screen-header";
import { useTranslation } from "@/hooks/use-translation";
import { useReportUserMutation } from "@/store/api/friends";

const REASONS = [
  "offensive_name",
  "unwanted_contact",
  "impersonation",
  "something_else",
] as const;

type Props = { userId: string; onBlock: () => void; onDone: () => void };

export function UserReportForm({ userId, onBlock, onDone }: Props): ReactNode {
  const { translate } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<(typeof REASONS)[number]>();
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
    <>
      <SectionTitle title={translate("reports.question")} />
      <View role="radiogroup" className="gap-2.5">
        {REASONS.map((reason) => (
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
        isLoading={isLoading}
        isDisabled={!selectedReason}
        onPress={() =>
          selectedReason &&
          reportUser({ userId, userReportRequest: { reason: selectedReason } })
        }
      />
    </>
  );
}
