import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { KeyboardSafeArea } from "@/components/ui/keyboard-safe-area";

import { advanceTime } from "../support/render-app";

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 72;
const EVENT_PREFIX = Platform.OS === "ios" ? "keyboardWill" : "keyboardDid";

async function emitKeyboardEvent(name, coveredHeight) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - coveredHeight };
  act(() => DeviceEventEmitter.emit(EVENT_PREFIX + name, { endCoordinates }));
  await advanceTime();
}

async function showKeyboard() {
  render(<KeyboardSafeArea>{null}</KeyboardSafeArea>);
  fireEvent(screen.root, "layout", {
    persist() {},
    nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
  });
  await emitKeyboardEvent("Show", KEYBOARD_HEIGHT);
}

test("content ends above the keyboard", async () => {
  await showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test("a hidden keyboard leaves no gap", async () => {
  await showKeyboard();

  await emitKeyboardEvent("Hide", SYSTEM_BARS_HEIGHT);

  expect(screen.root).not.toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  expect(screen.root).not.toHaveStyle({ paddingBottom: SYSTEM_BARS_HEIGHT });
});
