import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as struct from "superstruct";

import { sessionEnded } from "@/store/session-actions";
import { sessionStarted } from "@/store/slices/session";

export type CodePurpose = "sign_in" | "new_password";

type AccountState = {
  /** Why the last mail was requested. Its link or its code may be what completes that. */
  codePurpose: CodePurpose;
  passwordPromptReason: "requested" | "credentials_removed" | null;
  wasDeleted: boolean;
  /** The name typed during onboarding, kept while the user goes back to the topics. */
  displayNameDraft: string | null;
};

/** Persisted, because the system can end the app while the user reads the mail. */
export const AccountSchema = struct.type({
  codePurpose: struct.enums(["sign_in", "new_password"]),
  passwordPromptReason: struct.nullable(
    struct.enums(["requested", "credentials_removed"]),
  ),
});

const initialState: AccountState = {
  codePurpose: "sign_in",
  passwordPromptReason: null,
  wasDeleted: false,
  displayNameDraft: null,
};

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    codeRequested(state, { payload }: PayloadAction<CodePurpose>) {
      state.codePurpose = payload;
    },
    emailProven(state, { payload }: PayloadAction<{ wereCredentialsRemoved: boolean }>) {
      if (payload.wereCredentialsRemoved) {
        state.passwordPromptReason = "credentials_removed";
      } else if (state.codePurpose === "new_password") {
        state.passwordPromptReason = "requested";
      }
      state.codePurpose = "sign_in";
    },
    passwordPromptClosed(state) {
      state.passwordPromptReason = null;
    },
    displayNameTyped(state, { payload }: PayloadAction<string>) {
      state.displayNameDraft = payload;
    },
    accountDeleted(state) {
      state.wasDeleted = true;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, (state) => {
        state.displayNameDraft = null;
        state.passwordPromptReason = null;
      })
      .addCase(sessionStarted, (state) => {
        state.wasDeleted = false;
      });
  },
});

export const {
  accountDeleted,
  codeRequested,
  displayNameTyped,
  emailProven,
  passwordPromptClosed,
} = accountSlice.actions;
