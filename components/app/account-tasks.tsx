import { useAttemptSync } from "@/hooks/use-attempt-sync";
import { useHomeRefresh } from "@/hooks/use-home-refresh";
import { useLessonPrefetch } from "@/hooks/use-lesson-prefetch";
import { useLiveUpdates } from "@/hooks/use-live-updates";
import { useNotificationHandling } from "@/hooks/use-notification-handling";
import { useProfileSync } from "@/hooks/use-profile-sync";
import { usePurchaseSync } from "@/hooks/use-purchase-sync";

/** The background work of a signed-in account, whatever screen is open. */
export function AccountTasks(): null {
  useAttemptSync();
  useHomeRefresh();
  useLessonPrefetch();
  useLiveUpdates();
  useNotificationHandling();
  useProfileSync();
  usePurchaseSync();
  return null;
}
