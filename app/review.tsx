import { useState, type ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { ReviewSession } from "@/components/review/review-session";
import { BackToHomeButton } from "@/components/ui/back-to-home-button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { useGetReviewQuery } from "@/store/api/review";
import { selectTodaysReview } from "@/store/review-selectors";

export default function ReviewScreen(): ReactNode {
  const { translate } = useTranslation();
  const { error, isFetching, refetch } = useGetReviewQuery();
  const todaysReview = useAppSelector(selectTodaysReview);
  // Fixed once loaded, so that neither a refetch nor midnight replaces a question on screen.
  const [review, setReview] = useState(todaysReview);
  if (!review && todaysReview) {
    setReview(todaysReview);
  }

  if (review && review.questions.length > 0) {
    return <ReviewSession review={review} />;
  }
  return (
    <Screen header={<ScreenHeader title={translate("review.title")} />}>
      {review && (
        <EmptyState
          illustration={<Companion mood="sleep" size={136} />}
          title={translate("review.emptyTitle")}
          message={translate("review.emptyMessage")}
        >
          <BackToHomeButton />
        </EmptyState>
      )}
      {!review && error && (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      )}
      {!review && !error && <Skeleton heights={[72, 60, 60, 60, 60]} />}
    </Screen>
  );
}
