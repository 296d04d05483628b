import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}
