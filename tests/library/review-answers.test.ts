import { selectNextUnsentAnswer } from "@/store/review-selectors";
import { reviewAnswered, reviewAnswerSent } from "@/store/slices/review-answers";

import { buildUser } from "../support/fixtures";
import { createSignedInPhone } from "../support/test-phone";

const REQUEST = { question_id: "question-1", local_date: "2027-03-10", answer: 0 };
const OTHER_ACCOUNT_ANSWER = { userId: "other-user", request: REQUEST };
const OWN_ANSWER = { userId: buildUser().id, request: { ...REQUEST, answer: 2 } };

async function answerOnBothAccounts() {
  const store = await (await createSignedInPhone()).launchStore();
  store.dispatch(reviewAnswered(OTHER_ACCOUNT_ANSWER));
  store.dispatch(reviewAnswered(OWN_ANSWER));
  return store;
}

test("another account's unsent answer to a question does not block this account's", async () => {
  const store = await answerOnBothAccounts();

  expect(selectNextUnsentAnswer(store.getState())).toMatchObject(OWN_ANSWER);
});

test("sending an answer leaves another account's answer unsent", async () => {
  const store = await answerOnBothAccounts();

  store.dispatch(reviewAnswerSent(OWN_ANSWER));

  expect(store.getState().reviewAnswers.answers).toEqual([
    { ...OTHER_ACCOUNT_ANSWER, isSent: false },
    { ...OWN_ANSWER, isSent: true },
  ]);
});
