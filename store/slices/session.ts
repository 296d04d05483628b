import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import { generatedApi, type UserResponse } from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";

export type SessionState = {
  user: UserResponse | null;
  /** Kept in secure storage, never with the persisted state. */
  token: string | null;
  hasExpired: boolean;
};

const initialState: SessionState = { user: null, token: null, hasExpired: false };

const { getMe, updateMe } = generatedApi.endpoints;

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<{ user: UserResponse; token: string }>,
    ) => ({ ...payload, hasExpired: false }),
  },
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, (_state, { payload }) => ({
        ...initialState,
        hasExpired: payload.reason === "expired",
      }))
      .addMatcher(
        isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled),
        (state, { payload }) => {
          if (state.user?.id === payload.id) {
            state.user = payload;
          }
        },
      );
  },
  selectors: { selectUser: (state) => state.user },
});

export const { sessionStarted } = sessionSlice.actions;
export const { selectUser } = sessionSlice.selectors;
