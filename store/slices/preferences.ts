import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { getLocales } from "expo-localization";

import { resolveLanguage, type Direction } from "@/lib/languages";
import type { PlaybackRate } from "@/lib/playback";
import {
  generatedApi,
  type Language,
  type TextSize,
  type UserResponse,
} from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";
import { sessionStarted } from "@/store/slices/session";

export type PreferencesState = {
  language: Language;
  textSize: TextSize;
  playbackRate: PlaybackRate;
  /** Chosen on this phone and not yet saved to the account, so the account's value loses. */
  isLanguageUnsynced: boolean;
  isTextSizeUnsynced: boolean;
  /** The direction of the last restart, until it takes effect. Prevents a restart loop. */
  restartDirection: Direction | null;
  /** The route to return to after that restart. */
  resumePath: string | null;
};

function adoptProfile(state: PreferencesState, user: UserResponse): void {
  if (!state.isLanguageUnsynced) {
    state.language = user.language;
  }
  if (!state.isTextSizeUnsynced) {
    state.textSize = user.text_size;
  }
  state.isLanguageUnsynced = state.language !== user.language;
  state.isTextSizeUnsynced = state.textSize !== user.text_size;
}

const { getMe, updateMe } = generatedApi.endpoints;

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: (): PreferencesState => ({
    language: resolveLanguage(getLocales().map((locale) => locale.languageTag)),
    textSize: "normal",
    playbackRate: 1,
    isLanguageUnsynced: false,
    isTextSizeUnsynced: false,
    restartDirection: null,
    resumePath: null,
  }),
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
      state.isLanguageUnsynced = true;
    },
    textSizeChosen(state, { payload }: PayloadAction<TextSize>) {
      state.textSize = payload;
      state.isTextSizeUnsynced = true;
    },
    playbackRateChosen(state, { payload }: PayloadAction<PlaybackRate>) {
      state.playbackRate = payload;
    },
    restartRequested(
      state,
      { payload }: PayloadAction<{ direction: Direction; resumePath: string | null }>,
    ) {
      state.restartDirection = payload.direction;
      state.resumePath = payload.resumePath;
    },
    restartSucceeded(state) {
      state.restartDirection = null;
    },
    resumePathOpened(state) {
      state.resumePath = null;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(sessionStarted, (state, { payload }) => adoptProfile(state, payload.user))
      // An account's unsaved choice must not reach the next account. A guest's choice must.
      .addCase(sessionEnded, (state, { payload }) => {
        if (payload.reason !== "user_missing") {
          state.isLanguageUnsynced = false;
          state.isTextSizeUnsynced = false;
        }
      })
      .addMatcher(
        isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled),
        (state, { payload }) => adoptProfile(state, payload),
      );
  },
});

export const {
  languageChosen,
  playbackRateChosen,
  restartRequested,
  restartSucceeded,
  resumePathOpened,
  textSizeChosen,
} = preferencesSlice.actions;
