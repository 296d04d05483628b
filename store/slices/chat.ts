import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import * as struct from "superstruct";

import { generatedApi, type ChatReplyResponse } from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";

/** The `id` changes only with the `text`, so that sending a draft again cannot count twice. */
const DraftSchema = struct.type({ id: struct.string(), text: struct.string() });

export const ChatSchema = struct.type({
  hasConsented: struct.boolean(),
  draftsByLessonId: struct.record(struct.string(), DraftSchema),
});

export type Draft = struct.Infer<typeof DraftSchema>;

export type DeclinedExchange = { questionText: string; reply: ChatReplyResponse };

type ChatState = struct.Infer<typeof ChatSchema> & {
  /** The latest question, if it got a fixed reply. Neither the server nor the phone stores it. */
  declinedExchange: DeclinedExchange | null;
};

const initialState: ChatState = {
  hasConsented: false,
  draftsByLessonId: {},
  declinedExchange: null,
};

const { askQuestion, getChat } = generatedApi.endpoints;

export const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    consentChanged(state, { payload: hasConsented }: PayloadAction<boolean>) {
      state.hasConsented = hasConsented;
    },
    draftChanged: {
      prepare: (lessonId: string, text: string) => ({
        payload: { lessonId, draft: { id: randomUUID(), text } },
      }),
      reducer(state, { payload }: PayloadAction<{ lessonId: string; draft: Draft }>) {
        state.draftsByLessonId[payload.lessonId] = payload.draft;
      },
    },
  },
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(askQuestion.matchPending, (state) => {
        state.declinedExchange = null;
      })
      .addMatcher(askQuestion.matchFulfilled, (state, { payload: reply, meta }) => {
        const { lessonId, chatQuestionRequest } = meta.arg.originalArgs;
        delete state.draftsByLessonId[lessonId];
        if (reply.category !== "lesson") {
          state.declinedExchange = { questionText: chatQuestionRequest.text, reply };
        }
      })
      // A draft that is in the history was answered, although the response was lost.
      .addMatcher(getChat.matchFulfilled, (state, { payload, meta }) => {
        const lessonId = meta.arg.originalArgs;
        const draftId = state.draftsByLessonId[lessonId]?.id;
        if (payload.messages.some(({ id }) => id === draftId)) {
          delete state.draftsByLessonId[lessonId];
        }
      });
  },
});

export const { consentChanged, draftChanged } = chatSlice.actions;
