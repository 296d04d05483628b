import { Circle, G, Path } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Sparkles, Stroke } from "../shapes";

export function PsychologyScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#4C1D95", "#A78BFA"]}>
      <Dots placements={[[48, 54, 58], [48, 54, 80], [48, 54, 104]]} opacity={0.07} />
      <Stroke d="M-290 70l44-36 36 48 42-50 22 56-64-6M-246 34l78-2M140 90l26-56 42 40 44-44 34 52-78-8-68 16M166 34l86-4" stroke="#DDD6FE" strokeWidth={1.2} opacity={0.5} />
      <Dots placements={[[-246, 34, 4], [-210, 82, 6], [-146, 88, 3.5], [166, 34, 5], [252, 30, 4], [140, 90, 3.5]]} fill="#DDD6FE" />
      <Dots placements={[[-168, 32, 5], [208, 74, 6], [286, 82, 4]]} fill="#67E8F9" />
      <Path d="M34 120v-14q-20 4-22-6l-1-9-3-3 2-4-1-4q-10-2-7-7l9-15C8 28 28 13 54 13c27 0 44 18 44 41 0 22-16 28-16 44 0 10 4 16 8 22z" fill="#F5F0FF" />
      <Dots placements={[[36, 44, 12], [48, 34, 12], [64, 34, 12], [77, 44, 12], [76, 57, 11], [60, 54, 13], [46, 51, 10]]} fill="#F9A8D4" />
      <Stroke d="M34 44q6-6 12 0M48 31q8 0 8 9t10 6M68 31q-2 7 6 9M50 54q6-5 12 1t12-2q4-5 9-2M68 62v9" stroke="#DB2777" strokeWidth={2.2} />
      <Stroke d="M17 66q5 4 10 0" stroke="#4C1D95" strokeWidth={2.2} />
      <Dots placements={[[-8, 52, 3], [-22, 48, 5]]} opacity={0.8} />
      <G transform="translate(-72 54)">
        <Circle r={30} fill="#FDE68A" opacity={0.16} />
        <Path d="M-9 22C-9 12-20 10-20-2a20 20 0 0 1 40 0C20 10 9 12 9 22z" fill="#FCCF6B" />
        <Stroke d="M-3 21L-7 2l7 4 7-4-4 19" stroke="#D9932B" strokeWidth={2} />
        <Stroke d="M-7 26H7M-5 32H5" stroke="#EDE9FE" strokeWidth={4.5} />
        <Stroke d="M0-30v-7M-21-22l-5-5M21-22l5-5M-29 0h-7M-23 17l-5 4M23 17l5 4" stroke="#FDE68A" strokeWidth={3} />
      </G>
      <Sparkles placements={[[-24, 92, 5], [116, 24, 6], [-124, 24, 4]]} />
    </CoverCanvas>
  );
}
