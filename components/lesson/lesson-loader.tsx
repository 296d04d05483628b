import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { COVER_HEIGHT } from "@/components/lesson/lesson-screen";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { useLesson } from "@/hooks/use-lesson";
import { useTranslation } from "@/hooks/use-translation";
import type { LessonResponse } from "@/store/api/generated";

type Props = { children: (lesson: LessonResponse) => ReactNode };

/** Renders `children` with the ready lesson of the route's `id`, and every other state itself. */
export function LessonLoader({ children }: Props): ReactNode {
  const { translate } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { lesson, error, isFetching, refetch } = useLesson(id);

  if (lesson?.status === "ready") {
    return children(lesson);
  }
  // Home shows a failed generation and offers to repeat it.
  if (lesson?.status === "failed") {
    return <Redirect href="/" />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      {error ? (
        <ErrorState
          error={error}
          isRetrying={isFetching}
          onRetry={refetch}
          offlineMessage={translate("lesson.offline")}
        />
      ) : (
        <Skeleton heights={[COVER_HEIGHT, 32, 68, 120, 150]} />
      )}
    </Screen>
  );
}
