import { useCurrentUser } from "@/hooks/use-current-user";
import { useUpdateMeMutation } from "@/store/api/daily-loop";
import type { UserResponse, UserUpdateRequest } from "@/store/api/generated";

type ProfileChange = Partial<Pick<UserResponse, keyof UserUpdateRequest>>;

type ProfileEditor = {
  /** Shows a change while it is being saved, and the old value again if saving fails. */
  profile: UserResponse;
  /** Resolves to whether the change was saved. */
  saveProfile: (change: ProfileChange) => Promise<boolean>;
  isSaving: boolean;
  error: unknown;
};

export function useProfileEditor(): ProfileEditor {
  const user = useCurrentUser();
  const [updateMe, { isLoading, originalArgs, error }] = useUpdateMeMutation();
  return {
    profile: isLoading ? { ...user, ...(originalArgs as ProfileChange) } : user,
    saveProfile: async (change) => !(await updateMe(change)).error,
    isSaving: isLoading,
    error,
  };
}
