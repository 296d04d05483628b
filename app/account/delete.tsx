import { useState, type ReactNode } from "react";

import { ManageSubscriptionLink } from "@/components/premium/manage-subscription-link";
import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { Notice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useAppDispatch } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useGoBack } from "@/hooks/use-go-back";
import { useTranslation } from "@/hooks/use-translation";
import { formatEmail } from "@/lib/account-inputs";
import { deleteAccount } from "@/store/account-thunks";

export default function DeleteAccountScreen(): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { email } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(() => dispatch(deleteAccount()));
  return (
    <Screen header={<ScreenHeader title={translate("settings.deleteAccount")} />}>
      <Text color="muted-foreground">{translate("settings.deletion.introduction")}</Text>
      <RowGroup>
        <Row icon="person" label={translate("settings.deletion.profile")} />
        <Row icon="book" label={translate("settings.deletion.lessons")} />
        <Row icon="flame" label={translate("settings.deletion.progress")} />
      </RowGroup>
      <Notice kind="warning" message={translate("settings.deletion.subscription")}>
        <ManageSubscriptionLink />
      </Notice>
      <Button
        label={translate("settings.deletion.keep")}
        variant="secondary"
        className="mt-auto"
        onPress={goBack}
      />
      {/* Last, so that a double tap lands on the sheet's Cancel button. */}
      <Button
        label={translate("settings.deletion.start")}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={translate("settings.deletion.confirmTitle")}
          message={translate("settings.deletion.confirmMessage", {
            email: formatEmail(email),
          })}
          confirmLabel={translate("settings.deletion.confirm")}
          isDestructive
          isLoading={deletion.isRunning}
          error={deletion.error}
          onConfirm={deletion.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
