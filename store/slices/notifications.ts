import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as struct from "superstruct";

import type { PushPermissionStatus } from "@/services/push";
import { foregroundChanged } from "@/store/slices/device";

export const NotificationsSchema = struct.type({
  wasPermissionOffered: struct.boolean(),
});

type NotificationsState = struct.Infer<typeof NotificationsSchema> & {
  /** Undefined until the system has been asked. */
  permissionStatus?: PushPermissionStatus;
  /** Returns to the foreground since launch. Each one renews the reminders and the token. */
  foregroundCount: number;
};

const initialState: NotificationsState = {
  wasPermissionOffered: false,
  foregroundCount: 0,
};

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    permissionStatusRead(state, { payload }: PayloadAction<PushPermissionStatus>) {
      state.permissionStatus = payload;
    },
    permissionOffered(state) {
      state.wasPermissionOffered = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(foregroundChanged, (state, { payload: isForeground }) => {
      if (isForeground) {
        state.foregroundCount += 1;
      }
    });
  },
});

export const { permissionOffered, permissionStatusRead } = notificationsSlice.actions;
