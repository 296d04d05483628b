import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AttemptResponse } from "@/store/api/generated";
import type { QueuedAttempt } from "@/store/attempt-storage";
import { sessionEnded } from "@/store/session-actions";

type AttemptsState = {
  /** The signed-in account's part of the stored queue, oldest first. */
  queue: QueuedAttempt[];
};

const initialState: AttemptsState = { queue: [] };

function removeAttempt(state: AttemptsState, attemptId: string): void {
  state.queue = state.queue.filter(({ request }) => request.id !== attemptId);
}

const getUnsentAttempts = createSelector(
  [(state: AttemptsState) => state.queue],
  (queue) => queue.filter((attempt) => !attempt.isRefused),
);

export const attemptsSlice = createSlice({
  name: "attempts",
  initialState,
  reducers: {
    queueLoaded(state, { payload }: PayloadAction<QueuedAttempt[]>) {
      state.queue = payload;
    },
    attemptQueued(state, { payload }: PayloadAction<QueuedAttempt>) {
      removeAttempt(state, payload.request.id);
      state.queue.push(payload);
    },
    attemptAccepted(
      state,
      { payload }: PayloadAction<{ attempt: QueuedAttempt; response: AttemptResponse }>,
    ) {
      removeAttempt(state, payload.attempt.request.id);
    },
    attemptRefused(state, { payload }: PayloadAction<string>) {
      for (const attempt of state.queue) {
        attempt.isRefused ||= attempt.request.id === payload;
      }
    },
    refusalsDismissed(state) {
      state.queue = state.queue.filter((attempt) => !attempt.isRefused);
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectUnsentAttempts: getUnsentAttempts,
    selectUnsentAttemptCount: (state) => getUnsentAttempts(state).length,
    selectRefusedAttemptCount: (state) =>
      state.queue.filter((attempt) => attempt.isRefused).length,
  },
});

export const {
  attemptAccepted,
  attemptQueued,
  attemptRefused,
  queueLoaded,
  refusalsDismissed,
} = attemptsSlice.actions;
export const {
  selectRefusedAttemptCount,
  selectUnsentAttemptCount,
  selectUnsentAttempts,
} = attemptsSlice.selectors;
