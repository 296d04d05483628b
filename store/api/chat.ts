import { generatedApi } from "./generated";

export const chatApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getChat: {
      providesTags: (_chat, _error, id) => [{ type: "Chat", id }],
      // A kept 403 would turn away a user who has bought Premium since.
      keepUnusedDataFor: 0,
    },
    askQuestion: {
      // After an error too: the server may have stored a reply whose response was lost.
      invalidatesTags: (_reply, _error, { lessonId }) => [{ type: "Chat", id: lessonId }],
      async onQueryStarted(
        { lessonId, chatQuestionRequest },
        { dispatch, queryFulfilled },
      ) {
        const { id, text } = chatQuestionRequest;
        const reply = (await queryFulfilled.catch(() => null))?.data;
        if (!id || reply?.category !== "lesson") {
          return;
        }
        // Shows the exchange without waiting for the refetch.
        dispatch(
          generatedApi.util.updateQueryData("getChat", lessonId, (chat) => {
            if (!chat.messages.some((message) => message.id === id)) {
              chat.messages.push({ ...reply, id, text, role: "user" }, reply);
              chat.remaining_question_count = reply.remaining_question_count;
            }
          }),
        );
      },
    },
  },
});

export const { useAskQuestionMutation, useGetChatQuery } = chatApi;
