import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Sparkles, Stroke } from "../shapes";

export function PhilosophyScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#4A1060", "#D06BC8"]} isGradientVertical>
      <Dots placements={[[-262, 26, 1.4], [-204, 48, 1], [-150, 20, 1.6], [-20, 22, 1.2], [6, 56, 1], [132, 22, 1.4], [176, 50, 1], [226, 20, 1.6], [270, 44, 1.2]]} opacity={0.85} />
      <Sparkles placements={[[-128, 40, 4], [152, 38, 5], [-230, 38, 4]]} fill="#FDE68A" />
      <Circle cx={66} cy={52} r={50} fill="#FEF3C7" opacity={0.14} />
      <Circle cx={66} cy={52} r={39} fill="#FEF3C7" />
      <Path d="M-300 98q70-24 140-8t190 8 270-12v34h-600z" fill="#86198F" />
      <Path d="M-182 100q-10-22 0-50 10 28 0 50zM-200 100q-8-16 0-36 8 20 0 36zM172 102q-10-22 0-48 10 26 0 48zM192 102q-7-14 0-32 7 18 0 32zM250 100q-9-18 0-42 9 24 0 42z" fill="#3B0A4D" />
      <G transform="translate(-66 0)">
        <Path d="M0 28l46 19v7h-92v-7zM-46 92h92v6h6v7H-52v-7h6z" fill="#FAE8FF" />
        <Path d="M0 35l28 11h-56z" fill="#D8A4E2" />
        <Rect x={-38} y={54} width={76} height={38} fill="#5C146E" />
        <Path d="M-41 54h9v38h-9zM-23 54h9v38h-9zM-4.5 54h9v38h-9zM14 54h9v38h-9zM32 54h9v38h-9z" fill="#F0CDF7" />
      </G>
      <Path d="M-300 108q150-10 300-4t300 2v14h-600z" fill="#3B0A4D" />
      <G transform="translate(66 58)">
        <Rect x={-34} y={41} width={68} height={11} rx={3} fill="#22B8CF" />
        <Rect x={-28} y={30} width={58} height={11} rx={3} fill="#FB7185" />
        <Stroke d="M-26 46.500h56M-24 35.500h44" stroke="#FFF7E6" strokeWidth={4} />
        <Path d="M-21-32l11 7q10-3 20 0l11-7q5 16 3 34C22 20 12 29 0 29S-22 20-24 2q-2-18 3-34z" fill="#6B3A7D" />
        <Ellipse cy={13} rx={13} ry={15} fill="#D8A4E2" />
        <Dots placements={[[-10, -11, 10], [10, -11, 10]]} />
        <Dots placements={[[-9, -11, 4.5], [9, -11, 4.5]]} fill="#1C1917" />
        <Path d="M-4-4h8L0 4zM-11 27h8v5h-8zM3 27h8v5H3z" fill="#F2B441" />
        <Stroke d="M-8 11q3 4 6 0M2 11q3 4 6 0M-3 18q3 4 6 0" stroke="#6B3A7D" strokeWidth={1.4} />
      </G>
    </CoverCanvas>
  );
}
