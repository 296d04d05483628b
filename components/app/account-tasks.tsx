import { useAttemptSync } from "@/hooks/use-attempt-sync";
import { useFailedQueryRetry } from "@/hooks/use-failed-query-retry";
import { useHomeRefresh } from "@/hooks/use-home-refresh";
import { useLessonPrefetch } from "@/hooks/use-lesson-prefetch";
import { useLibraryPrefetch } from "@/hooks/use-library-prefetch";
import { useLiveUpdates } from "@/hooks/use-live-updates";
import { useNotificationHandling } from "@/hooks/use-notification-handling";
import { useProfileSync } from "@/hooks/use-profile-sync";
import { useProgressPrefetch } from "@/hooks/use-progress-prefetch";
import { usePurchaseSync } from "@/hooks/use-purchase-sync";
import { useReviewSync } from "@/hooks/use-review-sync";

/** The background work of a signed-in account, whatever screen is open. */
export function AccountTasks(): null {
  useAttemptSync();
  useFailedQueryRetry();
  useHomeRefresh();
  useLessonPrefetch();
  useLibraryPrefetch();
  useLiveUpdates();
  useNotificationHandling();
  useProfileSync();
  useProgressPrefetch();
  usePurchaseSync();
  useReviewSync();
  return null;
}
