import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ProgressContent } from "@/components/progress/progress-content";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { StaleDataNotice } from "@/components/ui/stale-data-notice";
import { useAppSelector } from "@/hooks/redux";
import { useRefetchOnScreenFocus } from "@/hooks/use-refetch-on-screen-focus";
import { useTranslation } from "@/hooks/use-translation";
import { useGetProgressQuery } from "@/store/api/progress";
import { selectProgressView } from "@/store/progress-selectors";

export default function ProgressScreen(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const storedProgress = useAppSelector(selectProgressView);
  const { data, error, isFetching, refetch } = useGetProgressQuery();
  const progress = data && !error ? data : storedProgress;
  useRefetchOnScreenFocus(refetch);
  return (
    <Screen isTab onRefresh={refetch}>
      <ScreenTitle
        title={translate("common.tabs.progress")}
        action={
          <Button
            label={translate("library.title")}
            icon="library"
            variant="tinted"
            isCompact
            onPress={() => router.navigate("/library")}
          />
        }
      />
      {progress && (
        <>
          <StaleDataNotice
            error={error}
            offlineMessage={translate("progress.offlineNotice")}
          />
          <ProgressContent progress={progress} />
        </>
      )}
      {!progress && error && (
        <ErrorState
          error={error}
          isRetrying={isFetching}
          onRetry={refetch}
          offlineMessage={translate("progress.offlineMessage")}
        />
      )}
      {!progress && !error && <Skeleton heights={[70, 190, 320]} />}
    </Screen>
  );
}
