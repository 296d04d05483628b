import type { ComponentProps, ReactNode } from "react";

import { TextField } from "@/components/ui/text-field";
import { useTranslation } from "@/hooks/use-translation";

export function EmailField(
  props: Omit<ComponentProps<typeof TextField>, "label">,
): ReactNode {
  const { translate } = useTranslation();
  return (
    <TextField
      label={translate("auth.email")}
      inputMode="email"
      autoComplete="email"
      // Password managers on iOS pair a password only with a "username" field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxScale={1.25}
      style={{ writingDirection: "ltr" }}
      {...props}
    />
  );
}
