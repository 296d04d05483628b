import { useCallback } from "react";

import { useAppSelector } from "@/hooks/redux";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useRetryingTask } from "@/hooks/use-retrying-task";
import { useGetMeQuery, useUpdateMeMutation } from "@/store/api/daily-loop";

/** Keeps the profile fresh, and saves the phone's preferences, settings and time zone to it. */
export function useProfileSync(): void {
  useGetMeQuery();
  const [updateMe] = useUpdateMeMutation();
  const user = useCurrentUser();
  const { language, textSize, isLanguageUnsynced, isTextSizeUnsynced } = useAppSelector(
    (state) => state.preferences,
  );
  const settings = useAppSelector((state) => state.session.unsyncedSettings);
  const timeZone = useAppSelector((state) => state.device.timeZone);

  // Separate requests, so that a zone the server refuses blocks nothing else.
  useRetryingTask(
    isLanguageUnsynced,
    useCallback(() => updateMe({ language }), [updateMe, language]),
  );
  useRetryingTask(
    isTextSizeUnsynced,
    useCallback(() => updateMe({ text_size: textSize }), [updateMe, textSize]),
  );
  useRetryingTask(
    settings !== null,
    useCallback(() => settings && updateMe(settings), [updateMe, settings]),
  );
  useRetryingTask(
    timeZone !== user.timezone,
    useCallback(() => updateMe({ timezone: timeZone }), [updateMe, timeZone]),
  );
}
