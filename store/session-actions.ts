import { createAction } from "@reduxjs/toolkit";

/** Resets every slice that holds an account's data. `incomplete`: no stored user or token. */
export const sessionEnded = createAction<{
  reason: "expired" | "incomplete" | "signed_out";
}>("session/ended");
