import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as struct from "superstruct";

export const InvitationSchema = struct.type({
  friendCode: struct.nullable(struct.string()),
});

const initialState: struct.Infer<typeof InvitationSchema> = { friendCode: null };

/** An opened invitation link. It belongs to the phone, so it outlasts sign-up and restarts. */
export const invitationSlice = createSlice({
  name: "invitation",
  initialState,
  reducers: {
    invitationOpened(state, { payload }: PayloadAction<string>) {
      state.friendCode = payload;
    },
    invitationClosed: () => initialState,
  },
  selectors: { selectInvitationCode: (state) => state.friendCode },
});

export const { invitationClosed, invitationOpened } = invitationSlice.actions;
export const { selectInvitationCode } = invitationSlice.selectors;
