import { useAttemptSync } from "@/hooks/use-attempt-sync";
import { useHomeRefresh } from "@/hooks/use-home-refresh";
import { useLessonPrefetch } from "@/hooks/use-lesson-prefetch";
import { useProfileSync } from "@/hooks/use-profile-sync";
import { usePurchaseSync } from "@/hooks/use-purchase-sync";

/** The background work of a signed-in account, whatever screen is open. */
export function AccountTasks(): null {
  useAttemptSync();
  useHomeRefresh();
  useLessonPrefetch();
  useProfileSync();
  usePurchaseSync();
  return null;
}
