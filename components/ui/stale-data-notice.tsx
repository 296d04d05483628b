import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { isNetworkError } from "@/lib/api-error";

type Props = { error: unknown; offlineMessage: string };

/** Says why the data on screen may be out of date: no connection, or a failed refresh. */
export function StaleDataNotice({ error, offlineMessage }: Props): ReactNode {
  const { translateError } = useTranslation();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  if (!isOnline || isNetworkError(error)) {
    return <Notice kind="offline" message={offlineMessage} />;
  }
  return error ? <Notice kind="warning" message={translateError(error)} /> : null;
}
