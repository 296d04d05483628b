import { render, screen } from "@testing-library/react-native";
import LottieView from "lottie-react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Companion } from "@/components/companion/companion";
import { getCompanionAnimation } from "@/components/companion/companion-animation";
import { POSES } from "@/components/companion/poses";
import { countLeaves } from "@/components/companion/sprout";
import { parsePath } from "@/lib/lottie/path";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));

function findTracks(node) {
  if (typeof node !== "object") {
    return [];
  }
  return node.a === 1 ? [node.k] : Object.values(node).flatMap(findTracks);
}

test.each([
  [0, 2],
  [6, 2],
  [7, 3],
  [29, 3],
  [30, 4],
  [99, 4],
  [100, 5],
])("a streak of %i has %i leaves", (streak, leafCount) => {
  expect(countLeaves(streak)).toBe(leafCount);
});

test.each(Object.keys(POSES))("the %s loop ends where it starts", (mood) => {
  const tracks = findTracks(getCompanionAnimation(mood as never, 100));

  expect(tracks.length).toBeGreaterThan(0);
  expect(tracks.map((track) => track.at(-1).s)).toEqual(
    tracks.map((track) => track[0].s),
  );
});

test.each([
  [false, true],
  [true, false],
])("with Reduce Motion %s, autoPlay is %s", (isMotionReduced, autoPlay) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

  render(<Companion mood="wave" size={100} />);

  expect(screen.UNSAFE_getByType(LottieView).props.autoPlay).toBe(autoPlay);
});

test("parsePath makes tangents relative to their vertex", () => {
  expect(parsePath("M1 1 C2 3 8 7 10 10 Z")).toEqual({
    c: true,
    v: [
      [1, 1],
      [10, 10],
    ],
    o: [
      [1, 2],
      [0, 0],
    ],
    i: [
      [0, 0],
      [-2, -3],
    ],
  });
});

test("parsePath rejects a relative command", () => {
  expect(() => parsePath("M0 0 l1 1")).toThrow('Unsupported command "l"');
});
