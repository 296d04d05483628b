import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import type { LiveEvent } from "@/services/event-stream";
import { baseApi } from "@/store/api/base";
import { selectIsActive } from "@/store/slices/device";

type Tags = Parameters<typeof baseApi.util.invalidateTags>[0];

const TAGS_BY_EVENT_TYPE: Record<LiveEvent["type"], Tags> = {
  lesson_ready: ["Home", "Lesson", "Library"],
  lesson_withdrawn: ["Home", "Library", "Progress", "Review"],
  audio_ready: ["Home", "Lesson"],
  league_changed: ["Home", "League"],
  friend_request_received: ["Friends"],
  friends_changed: ["Friends", "League"],
  cheer_received: ["Friends"],
  // The server closes the socket instead of forwarding this event.
  session_revoked: [],
};

/** Refetches whatever the server reports as changed, while the app is open and online. */
export function useLiveUpdates(): void {
  const { eventStream } = useServices();
  const dispatch = useAppDispatch();
  const sessionToken = useAppSelector((state) => state.session.token);
  const isActive = useAppSelector(selectIsActive);

  useEffect(() => {
    if (sessionToken === null || !isActive) {
      return;
    }
    const invalidateTags = (tags: Tags) => dispatch(baseApi.util.invalidateTags(tags));
    return eventStream.subscribe(sessionToken, {
      // A newer server can send a type that this version does not know.
      onEvent: ({ type }) => invalidateTags(TAGS_BY_EVENT_TYPE[type] ?? []),
      onResume: () => invalidateTags(Object.values(TAGS_BY_EVENT_TYPE).flat()),
    });
  }, [dispatch, eventStream, isActive, sessionToken]);
}
