import type { AnimationObject } from "lottie-react-native";

import { parsePath } from "./path";
import { type Animatable, encodeProperty, type Vector } from "./properties";

/** Rotation is in degrees, clockwise; scale and opacity are percentages. */
export interface Transform {
  pivot?: Vector;
  /** Where `pivot` is drawn. The default is `pivot` itself. */
  position?: Animatable<Vector>;
  rotation?: Animatable<number>;
  scale?: Animatable<Vector>;
  opacity?: Animatable<number>;
}

type Geometry = { path: string } | { center: Vector; radii: Vector };
type Paint = { fill: string } | { stroke: string; strokeWidth: number };

/** A shape or a group. As in SVG, later children are drawn over earlier ones. */
export type Drawing = Transform & ((Geometry & Paint) | { children: Drawing[] });

const FRAME_RATE = 60;
const ROUND_LINE_STYLE = 2;
const SHAPE_LAYER_TYPE = 4;

function encodeConstant(value: unknown): object {
  return { a: 0, k: value };
}

function encodeColor(hexColor: string): object {
  const channels = [1, 3, 5].map(
    (offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255,
  );
  return encodeConstant([...channels, 1]);
}

// Lottie for Android skips every key that precedes `ty`, so `ty` is always first.
function encodeGeometry(geometry: Geometry): object {
  if ("path" in geometry) {
    return { ty: "sh", ks: encodeConstant(parsePath(geometry.path)) };
  }
  const diameters = geometry.radii.map((radius) => radius * 2);
  return { ty: "el", p: encodeConstant(geometry.center), s: encodeConstant(diameters) };
}

function encodePaint(paint: Paint): object {
  if ("fill" in paint) {
    return { ty: "fl", c: encodeColor(paint.fill), o: encodeConstant(100) };
  }
  return {
    ty: "st",
    c: encodeColor(paint.stroke),
    o: encodeConstant(100),
    w: encodeConstant(paint.strokeWidth),
    lc: ROUND_LINE_STYLE,
    lj: ROUND_LINE_STYLE,
  };
}

function encodeTransform(transform: Transform, frameCount: number): object {
  const pivot = transform.pivot ?? [0, 0];
  return {
    a: encodeConstant(pivot),
    p: encodeProperty(transform.position ?? pivot, frameCount),
    r: encodeProperty(transform.rotation ?? 0, frameCount),
    s: encodeProperty(transform.scale ?? [100, 100], frameCount),
    o: encodeProperty(transform.opacity ?? 100, frameCount),
  };
}

function encodeDrawing(drawing: Drawing, frameCount: number): object {
  // Lottie draws earlier items over later ones.
  const items =
    "children" in drawing
      ? drawing.children.map((child) => encodeDrawing(child, frameCount)).reverse()
      : [encodeGeometry(drawing), encodePaint(drawing)];
  return {
    ty: "gr",
    it: [...items, { ty: "tr", ...encodeTransform(drawing, frameCount) }],
  };
}

/** Builds a square, single-layer Lottie animation of `drawing`. */
export function buildAnimation(
  drawing: Drawing,
  canvasSize: number,
  durationSeconds: number,
): AnimationObject {
  const frameCount = Math.round(durationSeconds * FRAME_RATE);
  const layer = {
    ty: SHAPE_LAYER_TYPE,
    ind: 1,
    ip: 0,
    op: frameCount,
    st: 0,
    ks: encodeTransform({}, frameCount),
    shapes: [encodeDrawing(drawing, frameCount)],
  };
  return {
    v: "5.7.0",
    fr: FRAME_RATE,
    ip: 0,
    op: frameCount,
    w: canvasSize,
    h: canvasSize,
    assets: [],
    layers: [layer],
  };
}
