import { createAction } from "@reduxjs/toolkit";

/**
 * Resets every slice that holds an account's data. The last two reasons arise at launch:
 * a stored user without a token, and no stored user.
 */
export const sessionEnded = createAction<{
  reason: "expired" | "signed_out" | "token_missing" | "user_missing";
}>("session/ended");
