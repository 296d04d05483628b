import { useState } from "react";

import { useAppSelector } from "@/hooks/redux";
import type { UserResponse } from "@/store/api/generated";
import { selectUser } from "@/store/slices/session";

/** Returns the signed-in user, on a guarded screen. */
export function useCurrentUser(): UserResponse {
  const user = useAppSelector(selectUser);
  // A screen can render once more between a sign-out and its removal.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) {
    throw new Error("useCurrentUser was called on a screen that guests can open.");
  }
  return currentUser;
}
