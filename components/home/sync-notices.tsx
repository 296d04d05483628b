import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { dismissRefusedAttempts } from "@/store/attempt-thunks";
import {
  selectRefusedAttemptCount,
  selectUnsentAttemptCount,
} from "@/store/slices/attempts";

export function SyncNotices(): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentAttemptCount);
  const refusedCount = useAppSelector(selectRefusedAttemptCount);
  return (
    <>
      {unsentCount > 0 && (
        <Notice kind="offline" message={translate("home.unsentAttempts")} />
      )}
      {refusedCount > 0 && (
        <Notice
          kind="warning"
          message={translate("home.refusedAttempts", { count: refusedCount })}
        >
          <Button
            label={translate("common.close")}
            variant="secondary"
            isCompact
            onPress={() => dispatch(dismissRefusedAttempts())}
          />
        </Notice>
      )}
    </>
  );
}
