import { useEffect, useRef, useState, type ReactNode } from "react";

import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { useAppDispatch } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { shareDataExport } from "@/store/export-thunks";

export function DataExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const abortControllerRef = useRef<AbortController>(null);
  const [status, setStatus] = useState<{ isLoading?: boolean; error?: unknown }>({});

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function shareData(): void {
    abortControllerRef.current = new AbortController();
    setStatus({ isLoading: true });
    dispatch(shareDataExport(abortControllerRef.current.signal)).then(
      onClose,
      (error: unknown) => setStatus({ error }),
    );
  }

  return (
    <ConfirmationSheet
      title={translate("library.export.title")}
      message={translate("library.export.message")}
      confirmLabel={translate("library.export.confirm")}
      onConfirm={shareData}
      onCancel={onClose}
      {...status}
    />
  );
}
