import { combineReducers } from "@reduxjs/toolkit";

import type { KeyValueStorage } from "@/services/key-value-storage";
import { baseApi } from "@/store/api/base";
import { persistSlice } from "@/store/persistence";
import {
  CacheSchema,
  LibrarySchema,
  PreferencesSchema,
  ProgressSchema,
  QuizSchema,
  ReviewAnswersSchema,
  ReviewSchema,
  SessionSchema,
} from "@/store/schemas";
import { AccountSchema, accountSlice } from "@/store/slices/account";
import { attemptsSlice } from "@/store/slices/attempts";
import { cacheSlice } from "@/store/slices/cache";
import { ChatSchema, chatSlice } from "@/store/slices/chat";
import { deviceSlice } from "@/store/slices/device";
import { InvitationSchema, invitationSlice } from "@/store/slices/invitation";
import { librarySlice } from "@/store/slices/library";
import { modalsSlice } from "@/store/slices/modals";
import { NotificationsSchema, notificationsSlice } from "@/store/slices/notifications";
import { preferencesSlice } from "@/store/slices/preferences";
import { progressSlice } from "@/store/slices/progress";
import { quizSlice } from "@/store/slices/quiz";
import { reviewSlice } from "@/store/slices/review";
import { reviewAnswersSlice } from "@/store/slices/review-answers";
import { sessionSlice } from "@/store/slices/session";

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    account: persistSlice(storage, accountSlice, AccountSchema),
    attempts: attemptsSlice.reducer,
    cache: persistSlice(storage, cacheSlice, CacheSchema),
    chat: persistSlice(storage, chatSlice, ChatSchema),
    device: deviceSlice.reducer,
    invitation: persistSlice(storage, invitationSlice, InvitationSchema),
    library: persistSlice(storage, librarySlice, LibrarySchema),
    modals: modalsSlice.reducer,
    notifications: persistSlice(storage, notificationsSlice, NotificationsSchema),
    preferences: persistSlice(storage, preferencesSlice, PreferencesSchema),
    progress: persistSlice(storage, progressSlice, ProgressSchema),
    quiz: persistSlice(storage, quizSlice, QuizSchema),
    review: persistSlice(storage, reviewSlice, ReviewSchema),
    reviewAnswers: persistSlice(storage, reviewAnswersSlice, ReviewAnswersSchema),
    session: persistSlice(storage, sessionSlice, SessionSchema),
  });
}
