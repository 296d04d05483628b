import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState: { queue: string[] } = { queue: [] };

/** The ids of the modals that ask to be shown, oldest first. Only the first is presented. */
export const modalsSlice = createSlice({
  name: "modals",
  initialState,
  reducers: {
    modalRequested(state, { payload }: PayloadAction<string>) {
      state.queue.push(payload);
    },
    modalDismissed(state, { payload }: PayloadAction<string>) {
      state.queue.splice(state.queue.indexOf(payload), 1);
    },
  },
});

export const { modalDismissed, modalRequested } = modalsSlice.actions;
