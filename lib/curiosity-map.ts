import { packSiblings } from "d3-hierarchy";

import type { TopicProgress } from "@/store/api/generated";

export const DOT_RADIUS = 3.5;
/** The band around a bubble that holds its dots. It is packed together with the bubble. */
const RING_WIDTH = 11;
const DOT_SPACING = 12;
/** Keeps every bubble with its ring above the 48 pt touch target. */
const MIN_OUTER_RADIUS = 27;
/** Larger counts are shown relative to the largest one. */
const FULL_SIZE_LESSON_COUNT = 30;
const FULL_SIZE_GROWTH = 80;
/** Tried in order: a larger base evens out the sizes until the smallest bubble is tappable. */
const BASE_RADII = [24, 36, 54, 80, 120, 240, 960];
const ROTATIONS = Array.from({ length: 12 }, (_, index) => (index * Math.PI) / 12);
const MAX_SCALE = 1.7;
const MAX_HEIGHT_RATIO = 1.15;
/** An upper bound on the average glyph width of a word in Rubik Medium, in em. */
const GLYPH_WIDTH = 0.6;

type Point = { x: number; y: number };
type Circle = Point & { r: number };
export type Bubble = Point & { topic: TopicProgress; radius: number; dots: Point[] };
export type MapLayout = { height: number; bubbles: Bubble[] };

type Arrangement = { circles: Circle[]; scale: number; height: number };

function getExtent(circles: Circle[], axis: keyof Point): [start: number, size: number] {
  const start = Math.min(...circles.map((circle) => circle[axis] - circle.r));
  const end = Math.max(...circles.map((circle) => circle[axis] + circle.r));
  return [start, end - start];
}

/** Rotates `packed` by `angle`, then scales and centres it in `width`. */
function fitCircles(packed: Circle[], angle: number, width: number): Arrangement {
  const rotated = packed.map(({ x, y, r }) => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
    r,
  }));
  const [left, packWidth] = getExtent(rotated, "x");
  const [top, packHeight] = getExtent(rotated, "y");
  const scale = Math.min(
    MAX_SCALE,
    width / packWidth,
    (width * MAX_HEIGHT_RATIO) / packHeight,
  );
  const circles = rotated.map(({ x, y, r }) => ({
    x: width / 2 + (x - left - packWidth / 2) * scale,
    y: (y - top) * scale,
    r: r * scale,
  }));
  return { circles, scale, height: packHeight * scale };
}

function arrangeCircles(
  lessonCounts: number[],
  baseRadius: number,
  width: number,
): Arrangement {
  const fullSizeCount = Math.max(FULL_SIZE_LESSON_COUNT, ...lessonCounts);
  const packed = packSiblings(
    lessonCounts.map((count) => ({
      r: baseRadius + FULL_SIZE_GROWTH * Math.sqrt(count / fullSizeCount),
    })),
  );
  return ROTATIONS.map((angle) => fitCircles(packed, angle, width)).reduce(
    (best, next) => (next.scale > best.scale ? next : best),
  );
}

/** Spaces one dot for each subtopic around the ring, up to the number that fits. */
function calculateDotPositions({ x, y, r }: Circle, subtopicCount: number): Point[] {
  const distance = r - RING_WIDTH / 2;
  const dotCount = Math.min(
    subtopicCount,
    Math.floor((2 * Math.PI * distance) / DOT_SPACING),
  );
  return Array.from({ length: dotCount }, (_, index) => {
    const angle = 2 * Math.PI * (index / dotCount - 1 / 6);
    return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
  });
}

/** Packs one bubble for each of `topics`, which must not be empty, into `width`. */
export function layOutMap(topics: TopicProgress[], width: number): MapLayout {
  const lessonCounts = topics.map((topic) => topic.lesson_count);
  const { circles, height } = BASE_RADII.map((baseRadius) =>
    arrangeCircles(lessonCounts, baseRadius, width),
  ).reduce((chosen, next) =>
    chosen.circles.every((circle) => circle.r >= MIN_OUTER_RADIUS) ? chosen : next,
  );
  const bubbles = topics.map((topic, index) => {
    const circle = circles[index] as Circle;
    return {
      topic,
      x: circle.x,
      y: circle.y,
      radius: circle.r - RING_WIDTH,
      dots: calculateDotPositions(circle, topic.subtopic_count),
    };
  });
  return { height, bubbles };
}

export type TextLine = { text: string; fontSize: number };

/** Returns true if `lines`, stacked and centred, stay inside a circle of `radius`. */
export function canFitLines(lines: TextLine[], radius: number): boolean {
  const lineHeights = lines.map((line) => line.fontSize * 1.3);
  let top = -lineHeights.reduce((total, height) => total + height) / 2;
  return lines.every(({ text, fontSize }, index) => {
    const bottom = top + (lineHeights[index] as number);
    const halfWidth = (text.length * fontSize * GLYPH_WIDTH) / 2;
    const farthestEdge = Math.max(Math.abs(top), Math.abs(bottom));
    top = bottom;
    return Math.hypot(halfWidth, farthestEdge) <= radius;
  });
}
