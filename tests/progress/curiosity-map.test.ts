import { TOPIC_KEYS } from "@/constants/topics";
import { canFitLines, DOT_RADIUS, layOutMap } from "@/lib/curiosity-map";

const TOLERANCE = 0.01;
// The map's width on phones of 320, 390 and 430 pt.
const WIDTHS = [245, 315, 355];

function buildTopics(lessonCounts: number[]) {
  return lessonCounts.map((count, index) => ({
    topic_key: TOPIC_KEYS[index],
    lesson_count: count,
    subtopic_count: count,
  }));
}

/** Deterministic counts from 1 to 2,000, most of them small, in descending order. */
function generateCounts(seed: number) {
  return Array.from({ length: (seed % 12) + 1 }, (_, index) =>
    Math.ceil(2000 ** Math.abs(Math.sin(seed * 13 + index * 7))),
  ).sort((first, second) => second - first);
}

const LAYOUTS = [
  [1],
  [2000],
  Array(12).fill(1),
  Array(12).fill(167),
  [1989, ...Array(11).fill(1)],
  [...Array(11).fill(181), 1],
  ...Array.from({ length: 48 }, (_, seed) => generateCounts(seed + 1)),
].flatMap((counts) =>
  WIDTHS.map((width) => ({ counts, width, ...layOutMap(buildTopics(counts), width) })),
);

function listCircles({ bubbles }) {
  return bubbles.flatMap((bubble) => [
    bubble,
    ...bubble.dots.map((dot) => ({ ...dot, radius: DOT_RADIUS })),
  ]);
}

function hasOverlap(circles) {
  return circles.some((first, index) =>
    circles
      .slice(index + 1)
      .some(
        (second) =>
          Math.hypot(first.x - second.x, first.y - second.y) <
          first.radius + second.radius - TOLERANCE,
      ),
  );
}

function listFailures(isFailure) {
  return LAYOUTS.filter(isFailure).map(({ counts, width }) => ({ counts, width }));
}

test("no bubble or dot overlaps another", () => {
  expect(listFailures((layout) => hasOverlap(listCircles(layout)))).toEqual([]);
});

test("every bubble and dot is inside the map", () => {
  const isClipped = (layout) =>
    listCircles(layout).some(
      ({ x, y, radius }) =>
        Math.min(x, y, layout.width - x, layout.height - y) < radius - TOLERANCE,
    );

  expect(listFailures(isClipped)).toEqual([]);
});

test("round touch targets of 48 pt do not overlap", () => {
  const hasCrowdedTargets = ({ bubbles }) =>
    hasOverlap(bubbles.map((bubble) => ({ ...bubble, radius: 24 })));

  expect(listFailures(hasCrowdedTargets)).toEqual([]);
});

test("a topic with more lessons has a larger bubble", () => {
  const [first, second, third] = layOutMap(buildTopics([13, 7, 1]), 315).bubbles;

  expect(first.radius).toBeGreaterThan(second.radius);
  expect(second.radius).toBeGreaterThan(third.radius);
});

test("a lone bubble grows with its lessons", () => {
  const [first, second] = [1, 2].map((count) => layOutMap(buildTopics([count]), 315));

  expect(second.bubbles[0].radius).toBeGreaterThan(first.bubbles[0].radius);
});

test("each subtopic is a dot", () => {
  const { bubbles } = layOutMap(buildTopics([13, 4]), 315);

  expect(bubbles.map((bubble) => bubble.dots.length)).toEqual([13, 4]);
});

test.each([
  ["Natur", 13, true],
  ["Wissenschaft", 13, false],
  ["Natur", 26, false],
])("%s at %d pt fits a radius of 36: %s", (text, fontSize, expected) => {
  expect(canFitLines([{ text, fontSize }], 36)).toBe(expected);
});
