import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { BackToHomeButton } from "@/components/ui/back-to-home-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Skeleton } from "@/components/ui/skeleton";
import type { Library } from "@/hooks/use-library";
import { useTranslation } from "@/hooks/use-translation";

type Props = { library: Library; isFiltered: boolean; onClearFilters: () => void };

/** Says why the Library lists nothing, and what to do next. */
export function LibraryPlaceholder({
  library,
  isFiltered,
  onClearFilters,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const { lessons, isOffline, isFetching, error, refetch } = library;

  if (isOffline) {
    return (
      <EmptyState
        illustration="cloud-offline-outline"
        title={translate("common.offlineTitle")}
        message={translate(
          isFiltered ? "library.offlineSearch" : "library.offlineMessage",
        )}
      >
        {isFiltered ? (
          <Button label={translate("library.showSaved")} onPress={onClearFilters} />
        ) : (
          <Button
            label={translate("common.tryAgain")}
            isLoading={isFetching}
            onPress={refetch}
          />
        )}
      </EmptyState>
    );
  }
  if (!lessons) {
    return error ? (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    ) : (
      <Skeleton heights={[96, 96, 96, 96]} />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        illustration={<Companion mood="thinking" size={136} />}
        title={translate("library.noMatchTitle")}
        message={translate("library.noMatchMessage")}
      >
        <Button
          label={translate("library.showAll")}
          variant="tinted"
          onPress={onClearFilters}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<Companion mood="wave" size={136} />}
      title={translate("library.emptyTitle")}
      message={translate("library.emptyMessage")}
    >
      <BackToHomeButton />
    </EmptyState>
  );
}
