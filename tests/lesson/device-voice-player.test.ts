import * as Speech from "expo-speech";

import {
  DeviceVoicePlayer,
  SPEECH_START_TIMEOUT_MS,
} from "@/services/device-voice-player";

jest.mock("expo-speech", () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));

const speech = jest.mocked(Speech);
let utterances;
let player;

const getQueuedTexts = () => utterances.map(({ text }) => text);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function playToSentence(index) {
  player.play();
  await flushPromises();
  utterances[index].onStart();
}

beforeEach(() => {
  utterances = [];
  speech.speak.mockImplementation((text, options) =>
    utterances.push({ text, ...options }),
  );
  speech.stop.mockImplementation(async () => void (utterances = []));
  speech.getAvailableVoicesAsync.mockResolvedValue([{ language: "iw-IL" }] as never);
  player = new DeviceVoicePlayer(["One", "Two", "Three"], "he");
});

test("play queues every sentence in the lesson's language", async () => {
  await playToSentence(0);

  expect(utterances).toMatchObject(
    ["One", "Two", "Three"].map((text) => ({ text, language: "he" })),
  );
});

test("play after a pause repeats the interrupted sentence", async () => {
  await playToSentence(1);
  player.pause();

  await playToSentence(0);

  expect(getQueuedTexts()).toEqual(["Two", "Three"]);
});

test("a pause before the voice is ready queues nothing", async () => {
  player.play();
  player.pause();
  await flushPromises();

  expect(utterances).toEqual([]);
});

test("a late callback of a cancelled utterance is ignored", async () => {
  await playToSentence(0);
  const [cancelledUtterance] = utterances;
  player.seekTo(2);

  cancelledUtterance.onStopped();

  expect(player.getState()).toEqual({ sentenceIndex: 2, status: "playing" });
});

test("a rate change while playing restarts the sentence at that rate", async () => {
  await playToSentence(2);

  player.setRate(1.25);
  await flushPromises();

  expect(utterances).toMatchObject([{ text: "Three", rate: 1.25 }]);
});

test("a rate change while paused stays paused", async () => {
  player.setRate(0.75);
  await flushPromises();

  expect(player.getState().status).toBe("paused");
});

test("play after the last sentence starts over", async () => {
  await playToSentence(2);
  utterances[2].onDone();
  expect(player.getState()).toEqual({ sentenceIndex: 3, status: "paused" });

  await playToSentence(0);

  expect(getQueuedTexts()).toEqual(["One", "Two", "Three"]);
});

test("a device without a voice for the language fails instead of using another", async () => {
  speech.getAvailableVoicesAsync.mockResolvedValue([{ language: "en-US" }] as never);

  player.play();
  await flushPromises();

  expect(player.getState().status).toBe("failed");
});

test("a speech engine that never starts fails after the timeout", async () => {
  player.play();

  await jest.advanceTimersByTimeAsync(SPEECH_START_TIMEOUT_MS);

  expect(player.getState().status).toBe("failed");
});
