import { createAction } from "@reduxjs/toolkit";

/** Resets every slice that holds an account's data. */
export const sessionEnded = createAction<{ reason: "expired" | "signed_out" }>(
  "session/ended",
);
