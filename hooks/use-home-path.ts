import { useAppSelector } from "@/hooks/redux";
import { selectUser } from "@/store/slices/session";

/** Returns the first screen that the root layout's guards allow. */
export function useHomePath(): "/" | "/onboarding" | "/welcome" {
  const user = useAppSelector(selectUser);
  if (!user) {
    return "/welcome";
  }
  return user.topic_keys.length > 0 ? "/" : "/onboarding";
}
