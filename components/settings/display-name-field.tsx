import type { ComponentProps, ReactNode } from "react";

import { TextField } from "@/components/ui/text-field";
import { useTranslation } from "@/hooks/use-translation";
import type { ApiErrorCode } from "@/lib/api-error";

export const DISPLAY_NAME_ERROR_CODES: ApiErrorCode[] = [
  "invalid_display_name",
  "offensive_display_name",
];

export function DisplayNameField(
  props: Omit<ComponentProps<typeof TextField>, "label">,
): ReactNode {
  const { translate } = useTranslation();
  return (
    <TextField
      label={translate("settings.displayName")}
      hint={translate("settings.displayNameHint")}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus
      {...props}
    />
  );
}
