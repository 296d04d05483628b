import { combineReducers } from "@reduxjs/toolkit";

import type { KeyValueStorage } from "@/services/key-value-storage";
import { baseApi } from "@/store/api/base";
import { persistSlice } from "@/store/persistence";
import {
  CacheSchema,
  PreferencesSchema,
  QuizSchema,
  SessionSchema,
} from "@/store/schemas";
import { accountSlice } from "@/store/slices/account";
import { attemptsSlice } from "@/store/slices/attempts";
import { cacheSlice } from "@/store/slices/cache";
import { ChatSchema, chatSlice } from "@/store/slices/chat";
import { deviceSlice } from "@/store/slices/device";
import { InvitationSchema, invitationSlice } from "@/store/slices/invitation";
import { NotificationsSchema, notificationsSlice } from "@/store/slices/notifications";
import { preferencesSlice } from "@/store/slices/preferences";
import { quizSlice } from "@/store/slices/quiz";
import { sessionSlice } from "@/store/slices/session";

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    account: accountSlice.reducer,
    attempts: attemptsSlice.reducer,
    cache: persistSlice(storage, cacheSlice, CacheSchema),
    chat: persistSlice(storage, chatSlice, ChatSchema),
    device: deviceSlice.reducer,
    invitation: persistSlice(storage, invitationSlice, InvitationSchema),
    notifications: persistSlice(storage, notificationsSlice, NotificationsSchema),
    preferences: persistSlice(storage, preferencesSlice, PreferencesSchema),
    quiz: persistSlice(storage, quizSlice, QuizSchema),
    session: persistSlice(storage, sessionSlice, SessionSchema),
  });
}
