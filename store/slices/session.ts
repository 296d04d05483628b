import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { generatedApi, type UserResponse } from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";

/** The settings that only the phone acts on, so that a change needs no network. */
type LocalSettings = Partial<
  Pick<UserResponse, "audio_autoplay" | "reminder_enabled" | "reminder_time">
>;

export type SessionState = {
  user: UserResponse | null;
  /** Kept in secure storage, never with the persisted state. */
  token: string | null;
  hasExpired: boolean;
  /** Already applied to `user`, and not yet saved to the account. */
  unsyncedSettings: LocalSettings | null;
};

const initialState: SessionState = {
  user: null,
  token: null,
  hasExpired: false,
  unsyncedSettings: null,
};

const { changeEmail, getMe, updateMe } = generatedApi.endpoints;

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (
      { unsyncedSettings },
      { payload: { user, token } }: PayloadAction<{ user: UserResponse; token: string }>,
    ) => ({
      user: { ...user, ...unsyncedSettings },
      token,
      hasExpired: false,
      unsyncedSettings,
    }),
    settingsChanged(state, { payload }: PayloadAction<LocalSettings>) {
      if (state.user) {
        Object.assign(state.user, payload);
        state.unsyncedSettings = { ...state.unsyncedSettings, ...payload };
      }
    },
  },
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, (_state, { payload }) => ({
        ...initialState,
        hasExpired: payload.reason === "expired",
      }))
      .addMatcher(updateMe.matchFulfilled, (state, { meta }) => {
        if (shallowEqual(state.unsyncedSettings, meta.arg.originalArgs)) {
          state.unsyncedSettings = null;
        }
      })
      .addMatcher(
        isAnyOf(
          getMe.matchFulfilled,
          updateMe.matchFulfilled,
          changeEmail.matchFulfilled,
        ),
        (state, { payload }) => {
          if (state.user?.id === payload.id) {
            state.user = { ...payload, ...state.unsyncedSettings };
          }
        },
      );
  },
  selectors: { selectUser: (state) => state.user },
});

export const { sessionStarted, settingsChanged } = sessionSlice.actions;
export const { selectUser } = sessionSlice.selectors;
