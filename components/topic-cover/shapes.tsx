import { Path, type PathProps } from "react-native-svg";

type Placement = readonly [x: number, y: number, size: number];

interface RepeatedShapeProps extends PathProps {
  placements: readonly Placement[];
}

/** An unfilled path with round caps and joins. */
export function Stroke(props: PathProps) {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}

/** Circles, drawn as one path. Each placement's size is its radius. */
export function Dots({ placements, ...props }: RepeatedShapeProps) {
  const subpaths = placements.map(
    ([x, y, r]) =>
      `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
  );
  return <Path d={subpaths.join("")} fill="#FFFFFF" {...props} />;
}

/** Four-pointed stars, drawn as one path. Each placement's size is its radius. */
export function Sparkles({ placements, ...props }: RepeatedShapeProps) {
  const subpaths = placements.map(
    ([x, y, r]) =>
      `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`,
  );
  return <Path d={subpaths.join("")} fill="#FFFFFF" {...props} />;
}

/** Clouds, drawn as one path. Each placement is a bottom-left corner and a lobe radius. */
export function Clouds({ placements, ...props }: RepeatedShapeProps) {
  const subpaths = placements.map(
    ([x, y, r]) =>
      `M${x} ${y}a${r} ${r} 0 0 1 ${r / 2} ${-1.9 * r}a${1.5 * r} ${1.5 * r} 0 0 1 ${2.9 * r} ${0.1 * r}a${0.9 * r} ${0.9 * r} 0 0 1 ${0.6 * r} ${1.8 * r}z`,
  );
  return <Path d={subpaths.join("")} fill="#FFFFFF" {...props} />;
}
