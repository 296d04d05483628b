import { G, Path } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Sparkles, Stroke } from "../shapes";

export function LanguageScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#C2410C", "#FDA24C"]}>
      <Dots placements={[[-150, 120, 70], [150, -4, 64], [290, 110, 48]]} opacity={0.1} />
      <G transform="translate(-78 52) rotate(-7)">
        <Path d="M-22-28h44q14 0 14 14v24q0 14-14 14H-6l-16 13V24q-14 0-14-14v-24q0-14 14-14z" fill="#FFFFFF" />
        <Stroke d="M-23 11l11-27 11 27M-19 3h14M22-5v16M22 3a7.5 7.5 0 1 0 0 .1" stroke="#B93C0B" strokeWidth={4} />
      </G>
      <G transform="translate(4 68) rotate(3)">
        <Path d="M-18-27h36q14 0 14 14v22q0 14-14 14v12L4 23h-22q-14 0-14-14v-22q0-14 14-14z" fill="#312E81" />
        <Stroke d="M-11-15l23 26M11-15q1 11-7 15M-5-6q-8 4-6 17" stroke="#FFFFFF" strokeWidth={4.5} />
      </G>
      <G transform="translate(82 48) rotate(8)">
        <Path d="M-22 21a31 30 0 1 1 12 7l-17 7z" fill="#FDE68A" />
        <Stroke d="M0-17v5M-15-10h30M8-10Q4 8-14 15M-8-10Q-4 8 14 15" stroke="#7C2D12" strokeWidth={3.6} />
      </G>
      <G transform="translate(156 76) rotate(-6)">
        <Path d="M-12-21h24q11 0 11 11V8q0 11-11 11v9L2 19h-14q-11 0-11-11v-18q0-11 11-11z" fill="#087A43" />
        <Stroke d="M-6 11V-3M-6 3q2-7 8-6t4 6v8M-7-11q3-4 7-1t7-2" stroke="#FFFFFF" strokeWidth={3} />
      </G>
      <G transform="translate(-158 72) rotate(8)">
        <Path d="M16 15a22 22 0 1 0-9 6l14 5z" fill="#A5F3FC" />
        <Stroke d="M-11 10h7V6a10 10 0 1 1 8 0v4h7" stroke="#0B5469" strokeWidth={3} />
      </G>
      <Path d="M-256 28h36a12 12 0 0 1 0 24h-24l-10 8v-8a12 12 0 0 1-2-24zM218 30h36a12 12 0 0 1 0 24v8l-10-8h-26a12 12 0 0 1 0-24z" fill="#FFFFFF" opacity={0.85} />
      <Dots placements={[[-249, 40, 3], [-238, 40, 3], [-227, 40, 3], [225, 42, 3], [236, 42, 3], [247, 42, 3]]} fill="#C2410C" />
      <Sparkles placements={[[-8, 22, 6], [-46, 100, 4], [100, 98, 5], [-138, 26, 5], [144, 26, 4], [-214, 92, 5], [216, 92, 4]]} fill="#FEF3C7" />
    </CoverCanvas>
  );
}
