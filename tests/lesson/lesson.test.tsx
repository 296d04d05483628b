import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Speech from "expo-speech";

import * as lessonText from "@/lib/lesson-text";
import { AUDIO_LOAD_TIMEOUT_MS } from "@/hooks/use-recording-playback";
import { languageChosen } from "@/store/slices/preferences";

import { buildLesson, buildUser } from "../support/fixtures";
import { API_URL } from "../support/mock-api";
import { mockAudio, setAudioModeAsync } from "../support/mock-audio";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone, TestPhone } from "../support/test-phone";
import { pressControl } from "../support/user-actions";

jest.mock("expo-speech", () => ({
  speak: jest.fn((_text, { onStart }) => onStart()),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [{ language: "en-US" }],
}));

const PENDING_AUDIO = { audio_status: "pending", audio_url: null };

async function openLesson(overrides = {}, user = buildUser()) {
  const phone = await createSignedInPhone({ lesson: buildLesson(overrides), user });
  await renderApp(phone, "/lessons/lesson-1");
  await advanceTime();
  return phone;
}

const getPlayer = () => mockAudio.players[0];
const setPosition = (currentTime) => act(() => getPlayer().updateStatus({ currentTime }));
const getTimeline = () => screen.getByLabelText("Audio position");

beforeEach(() => {
  jest.clearAllMocks();
  mockAudio.canLoad = true;
  mockAudio.isLoadEventMissed = false;
});

describe("text", () => {
  test("a health lesson says that it is not medical advice", async () => {
    await openLesson({ topic_key: "health" });

    expect(screen.getByText(/not medical advice/)).toBeVisible();
  });

  test("a Hebrew paragraph that starts with DNA is right-to-left in the English app", async () => {
    await openLesson({ language: "he", body: "DNA הוא מולקולה." });

    expect(screen.getByText("\u200FDNA הוא מולקולה.")).toHaveStyle({
      writingDirection: "rtl",
    });
  });
});

describe("recording", () => {
  test("narration continues with the silent switch on or the screen locked", async () => {
    await openLesson();

    await pressControl("Play");

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    });
    expect(getPlayer().lockScreenTitle).toBe("Why Roman roads still stand");
  });

  test("a recording that loads before the first status event can be played", async () => {
    mockAudio.isLoadEventMissed = true;

    await openLesson();

    expect(screen.getByLabelText("Play")).toBeEnabled();
  });

  test("a speed change while paused stays paused", async () => {
    await openLesson();

    await pressControl("Speed: 1×");

    expect(getPlayer()).toMatchObject({ rate: 1.25, status: { playing: false } });
  });

  test("going back 15 s at 0:05 stops at 0:00", async () => {
    await openLesson();
    setPosition(5);

    await pressControl("Back 15 seconds");

    expect(getTimeline()).toHaveAccessibilityValue({ text: "0:00 of 2:00" });
  });

  test("going forward 15 s at 1:52 stops at 2:00, and Play starts over", async () => {
    await openLesson();
    await pressControl("Play");
    setPosition(112);

    await pressControl("Forward 15 seconds");
    expect(getTimeline()).toHaveAccessibilityValue({ text: "2:00 of 2:00" });
    await pressControl("Play");

    expect(getPlayer().status).toMatchObject({ currentTime: 0, playing: true });
  });

  test("a screen reader seeks by adjusting the timeline", async () => {
    await openLesson();

    fireEvent(getTimeline(), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(getTimeline()).toHaveAccessibilityValue({ text: "0:15 of 2:00" });
  });

  test("progress does not re-render the lesson's text", async () => {
    await openLesson();
    const renderParagraph = jest.spyOn(lessonText, "enforceDirection");

    setPosition(30);

    expect(getTimeline()).toHaveAccessibilityValue({ text: "0:30 of 2:00" });
    expect(renderParagraph).not.toHaveBeenCalled();
  });

  test("the autoplay setting starts the narration", async () => {
    await openLesson({}, buildUser({ audio_autoplay: true }));

    expect(screen.getByLabelText("Pause")).toBeVisible();
  });

  test("opening the quiz stops the narration", async () => {
    await openLesson();
    await pressControl("Play");

    await pressControl("Take quiz");

    expect(getPlayer()).toMatchObject({
      lockScreenTitle: null,
      status: { playing: false },
    });
  });

  test("a cached recording plays from its file while offline", async () => {
    const phone = await openLesson();
    screen.unmount();
    phone.setOnline(false);

    await renderApp(phone, "/lessons/lesson-1");

    expect(getPlayer().source).toBe(`file:${API_URL}/audio/lesson-1.mp3`);
  });

  test("a language change replaces the text and the recording together", async () => {
    const { store } = await renderApp(new TestPhone(), "/sample");
    const englishPlayer = getPlayer();

    act(() => void store.dispatch(languageChosen("de")));

    expect(screen.queryByText(/Venus is in no hurry/)).toBeNull();
    expect(mockAudio.players).toHaveLength(1);
    expect(getPlayer()).not.toBe(englishPlayer);
  });

  test("audio that arrives after the text becomes playable", async () => {
    const phone = await openLesson(PENDING_AUDIO);
    expect(screen.getByText("Audio is on its way")).toBeVisible();

    phone.api.setRoute("GET /v1/lessons/lesson-1", buildLesson());
    await advanceTime(3_100);

    expect(screen.getByLabelText("Play")).toBeEnabled();
  });

  test("a recording that does not load can be tried again", async () => {
    mockAudio.canLoad = false;
    await openLesson();
    await advanceTime(AUDIO_LOAD_TIMEOUT_MS);
    expect(screen.getByText("Audio unavailable")).toBeVisible();

    mockAudio.canLoad = true;
    await pressControl("Try again");

    expect(screen.getByLabelText("Pause")).toBeVisible();
  });
});

describe("device voice", () => {
  test("a lesson without a server voice skips by sentences", async () => {
    await openLesson({ audio_status: "device_voice", audio_url: null });

    await pressControl("Next sentence");

    expect(getTimeline()).toHaveAccessibilityValue({ text: "Sentence 2 of 3" });
  });

  test("failed narration offers the phone's voice", async () => {
    await openLesson({ audio_status: "failed", audio_url: null });
    expect(screen.getByText("Audio unavailable")).toBeVisible();

    await pressControl("Use my phone’s voice");

    expect(Speech.speak).toHaveBeenCalledWith("The first paragraph.", expect.anything());
  });

  test("a late recording does not interrupt the chosen voice", async () => {
    const phone = await openLesson(PENDING_AUDIO);
    await pressControl("Use my phone’s voice");

    phone.api.setRoute("GET /v1/lessons/lesson-1", buildLesson());
    await advanceTime(3_100);

    expect(screen.getByLabelText("Pause")).toBeVisible();
    expect(mockAudio.players).toEqual([]);
  });

  test("leaving the lesson stops the voice", async () => {
    await openLesson({ audio_status: "device_voice", audio_url: null });
    await pressControl("Play");
    jest.mocked(Speech.stop).mockClear();

    await pressControl("Back");

    expect(Speech.stop).toHaveBeenCalled();
  });
});
