import { useEffect, useRef, type ReactNode } from "react";

import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { useAppDispatch } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useTranslation } from "@/hooks/use-translation";
import { shareDataExport } from "@/store/export-thunks";

export function DataExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const abortControllerRef = useRef<AbortController>(null);
  const { runAction, isRunning, error } = useAsyncAction(async () => {
    abortControllerRef.current = new AbortController();
    await dispatch(shareDataExport(abortControllerRef.current.signal));
    onClose();
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return (
    <ConfirmationSheet
      title={translate("library.export.title")}
      message={translate("library.export.message")}
      confirmLabel={translate("library.export.confirm")}
      onConfirm={() => runAction()}
      onCancel={onClose}
      isLoading={isRunning}
      error={error}
    />
  );
}
