import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildHome, buildLesson } from "../support/fixtures";
import { buildErrorResponse } from "../support/mock-api";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { pressButton } from "../support/user-actions";

const LESSON = buildLesson();
const ASK_PATH = `/lessons/${LESSON.id}/ask`;
const GET_CHAT = `GET /v1/lessons/${LESSON.id}/messages`;
const POST_QUESTION = `POST /v1/lessons/${LESSON.id}/messages`;
const REPLY_TEXT = "Ditches drained the rain.";

function buildChat(overrides = {}) {
  return {
    messages: [],
    remaining_question_count: 20,
    max_question_count: 20,
    max_question_length: 500,
    ...overrides,
  };
}

function buildReply(overrides = {}) {
  return {
    id: "reply-1",
    lesson_id: LESSON.id,
    role: "companion",
    text: REPLY_TEXT,
    category: "lesson",
    remaining_question_count: 19,
    ...overrides,
  };
}

/** Does what the server does with an answered question. */
function storeExchange(phone, question) {
  const messages = [{ ...question, role: "user" }, buildReply()];
  phone.api.setRoute(GET_CHAT, buildChat({ messages, remaining_question_count: 19 }));
  return buildReply();
}

async function createPremiumPhone(chat = buildChat()) {
  const phone = await createSignedInPhone({ home: buildHome({ is_premium: true }) });
  phone.api.setRoute(GET_CHAT, chat);
  phone.api.setRoute(POST_QUESTION, ({ body }) => storeExchange(phone, body));
  return phone;
}

async function openChat(phone) {
  const app = await renderApp(phone, ASK_PATH);
  await pressButton("Agree and continue");
  return app;
}

function typeQuestion(text) {
  fireEvent.changeText(screen.getByLabelText("Your question"), text);
}

async function askQuestion(text) {
  typeQuestion(text);
  await pressButton("Send");
}

test("first use says that an AI answers, and offers no field before consent", async () => {
  await renderApp(await createPremiumPhone(), ASK_PATH);

  expect(screen.getByText(/answers are written by an AI/)).toBeVisible();
  expect(screen.queryByLabelText("Your question")).toBeNull();
});

test("withdrawing consent closes the chat", async () => {
  await openChat(await createPremiumPhone());

  await pressButton("About Pip’s answers");
  await pressButton("I no longer agree");

  expect(screen.getByText("Before you ask")).toBeVisible();
});

test("a suggested question gets a reply and lowers the counter", async () => {
  await openChat(await createPremiumPhone());

  await pressButton("Why does this matter?");

  expect(screen.getByText(REPLY_TEXT)).toBeVisible();
  expect(screen.getByText("19 questions left")).toBeVisible();
});

test("the companion thinks until the reply arrives", async () => {
  const phone = await createPremiumPhone();
  phone.api.setRoute(POST_QUESTION, () => new Promise(() => {}));
  await openChat(phone);

  await askQuestion("Why?");

  expect(screen.getByText("Pip is thinking…")).toBeVisible();
});

test.each([
  ["500 emoji", "🌱".repeat(500), 1],
  ["501 letters", "a".repeat(501), 0],
  ["only spaces", "   ", 0],
])(
  "a question of %s is sent only within the length limit",
  async (_name, text, count) => {
    const phone = await createPremiumPhone();
    await openChat(phone);

    await askQuestion(text);

    expect(phone.api.getRequests(POST_QUESTION)).toHaveLength(count);
  },
);

test("a retry sends the failed question with the same id", async () => {
  const phone = await createPremiumPhone();
  phone.api.setRoute(POST_QUESTION, buildErrorResponse(503, "companion_unavailable"));
  await openChat(phone);
  await askQuestion("Why?");

  await pressButton("Try again");

  const [first, second] = phone.api.getRequests(POST_QUESTION);
  expect(second.body).toEqual(first.body);
  expect(second.body).toEqual({ id: expect.any(String), text: "Why?" });
});

test("a reply whose response was lost appears without a retry", async () => {
  const phone = await createPremiumPhone();
  phone.api.setRoute(POST_QUESTION, ({ body }) => {
    storeExchange(phone, body);
    throw new Error("Connection reset.");
  });
  await openChat(phone);

  await askQuestion("Why?");

  expect(screen.getByText(REPLY_TEXT)).toBeVisible();
  expect(screen.getByLabelText("Your question")).toHaveDisplayValue("");
  expect(screen.queryByText("Try again")).toBeNull();
});

test("a draft and the consent survive a restart", async () => {
  const phone = await createPremiumPhone();
  const { unmount } = await openChat(phone);
  typeQuestion("Why did");
  await advanceTime();
  unmount();

  await renderApp(phone, ASK_PATH);

  expect(screen.getByLabelText("Your question")).toHaveDisplayValue("Why did");
});

test("a reply to distress links to helplines", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const phone = await createPremiumPhone();
  phone.api.setRoute(POST_QUESTION, buildReply({ category: "distress" }));
  await openChat(phone);
  await askQuestion("I feel hopeless");

  await pressButton("Find a helpline");

  expect(openUrl).toHaveBeenCalledWith("https://findahelpline.com");
});

test("the cap replaces the field with a notice", async () => {
  await openChat(await createPremiumPhone(buildChat({ remaining_question_count: 0 })));

  expect(screen.getByText(/all 20 questions/)).toBeVisible();
  expect(screen.queryByLabelText("Your question")).toBeNull();
});

test("offline, a notice appears and Send is disabled", async () => {
  const phone = await createPremiumPhone();
  await openChat(phone);
  typeQuestion("Why?");

  act(() => phone.setOnline(false));

  expect(screen.getByText("Connect to the internet to ask Pip.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a 403 on a question leads to Premium", async () => {
  const phone = await createPremiumPhone();
  await openChat(phone);
  phone.api.setRoute(POST_QUESTION, buildErrorResponse(403, "premium_required"));
  phone.api.setRoute(GET_CHAT, buildErrorResponse(403, "premium_required"));

  await askQuestion("Why?");

  expect(screen.getByText("Dayleaf Premium")).toBeOnTheScreen();
});
