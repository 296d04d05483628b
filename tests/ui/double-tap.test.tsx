import { fireEvent, render, screen } from "@testing-library/react-native";

import { Touchable } from "@/components/ui/touchable";

let currentTimeMs = 0;

function tapControl(label, { delayMs = 200, pageX = 100 } = {}) {
  currentTimeMs += delayMs;
  fireEvent(screen.getByLabelText(label), "touchStart", {
    timeStamp: currentTimeMs,
    nativeEvent: { changedTouches: [{ pageX, pageY: 700 }] },
  });
  fireEvent.press(screen.getByLabelText(label));
}

/** Taps one control, and returns the press handler of a second one. */
function tapFirstControl(secondProps = {}) {
  const onPress = jest.fn();
  render(
    <>
      <Touchable accessibilityLabel="First" onPress={() => {}} />
      <Touchable accessibilityLabel="Second" onPress={onPress} {...secondProps} />
    </>,
  );
  tapControl("First", { delayMs: 10_000 });
  return onPress;
}

test.each([
  ["at the same position is ignored", {}, 0],
  ["at another position counts", { pageX: 160 }, 1],
  ["half a second later counts", { delayMs: 500 }, 1],
])("a second tap %s", (_name, tap, expectedCount) => {
  const onPress = tapFirstControl();

  tapControl("Second", tap);

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test("a repeatable control counts the second tap of a double tap", () => {
  const onPress = tapFirstControl({ isRepeatable: true });

  tapControl("Second");

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a press without a touch counts after an ignored tap", () => {
  const onPress = tapFirstControl();
  tapControl("Second");

  fireEvent.press(screen.getByLabelText("Second"));

  expect(onPress).toHaveBeenCalledTimes(1);
});
