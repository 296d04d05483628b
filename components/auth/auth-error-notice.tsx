import type { ReactNode } from "react";

import { ErrorNotice, Notice } from "@/components/ui/notice";
import { useTranslation } from "@/hooks/use-translation";
import { isApiError } from "@/lib/api-error";

/** Like `ErrorNotice`, but says how long a rate limit lasts. */
export function AuthErrorNotice({ error }: { error: unknown }): ReactNode {
  const { translate } = useTranslation();
  if (isApiError(error) && error.code === "rate_limited") {
    const count = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return <Notice kind="error" message={translate("auth.tooManyTries", { count })} />;
  }
  return <ErrorNotice error={error} />;
}
