import { useState, type ReactNode } from "react";

import {
  DISPLAY_NAME_ERROR_CODES,
  DisplayNameField,
} from "@/components/settings/display-name-field";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useFormErrors } from "@/hooks/use-form-errors";
import { useProfileEditor } from "@/hooks/use-profile-editor";
import { useTranslation } from "@/hooks/use-translation";

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { translate } = useTranslation();
  const { profile, saveProfile, isSaving, error } = useProfileEditor();
  const [displayName, setDisplayName] = useState(profile.display_name);
  const { fieldMessages, formError } = useFormErrors(error, {
    name: DISPLAY_NAME_ERROR_CODES,
  });

  async function saveName(): Promise<void> {
    if (await saveProfile({ display_name: displayName })) {
      onClose();
    }
  }

  return (
    <Sheet title={translate("settings.changeName")} onClose={onClose}>
      <DisplayNameField
        value={displayName}
        errorMessage={fieldMessages.name}
        onChangeText={setDisplayName}
        onSubmitEditing={saveName}
      />
      <ErrorNotice error={formError} />
      <Button label={translate("common.save")} isLoading={isSaving} onPress={saveName} />
    </Sheet>
  );
}
