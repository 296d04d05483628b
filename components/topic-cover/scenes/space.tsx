import { Circle, G, Path } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Sparkles, Stroke } from "../shapes";

export function SpaceScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#1E1B5E", "#6D5DF6"]}>
      <Dots placements={[[60, 60, 62], [60, 60, 106], [60, 60, 156], [60, 60, 214], [60, 60, 280]]} fill="none" stroke="#FFFFFF" strokeOpacity={0.18} />
      <Dots placements={[[-270, 30, 1.5], [-236, 92, 1], [-196, 22, 1.8], [-168, 70, 1], [-132, 102, 1.6], [-84, 58, 1], [-58, 104, 1.8], [-22, 14, 1.3], [136, 20, 1.6], [150, 100, 1.2], [196, 34, 1], [238, 88, 1.8], [276, 24, 1.3]]} opacity={0.85} />
      <Sparkles placements={[[-148, 36, 5], [-14, 92, 4], [176, 62, 6], [-250, 62, 4]]} fill="#FDE68A" />
      <G transform="translate(60 60) rotate(-16)">
        <Stroke d="M-60 0a60 14 0 0 1 120 0" stroke="#C4B5FD" strokeWidth={6} />
        <Circle r={37} fill="#FCCF6B" />
        <Path d="M-31-20q31 8 62 0l3.5 7q-34.5 9-69 0zM-37-2q37 10 74 0v6q-37 10-74 0z" fill="#F2A541" />
        <Path d="M24-28A37 37 0 1 1-28 24 44 44 0 0 0 24-28z" fill="#B45309" opacity={0.22} />
        <Stroke d="M-60 0a60 14 0 0 0 120 0" stroke="#EDE9FE" strokeWidth={6} />
      </G>
      <Circle cx={-43} cy={38} r={10} fill="#A5F3FC" />
      <Dots placements={[[-46, 35, 2.5], [-39, 42, 1.8]]} fill="#5CC8DB" />
      <Dots placements={[[-153, 84, 5], [214, 80, 7]]} fill="#FB7185" />
      <G transform="translate(-92 76) rotate(52)">
        <Path d="M-5 15q0 12 5 20 5-8 5-20z" fill="#FBBF24" />
        <Path d="M-8 2l-8 11v7l10-5h12l10 5v-7L8 2z" fill="#FB7185" />
        <Path d="M0-25Q15-10 7 15H-7Q-15-10 0-25z" fill="#FFFFFF" />
        <Circle cy={-5} r={4.5} fill="#4338CA" />
      </G>
    </CoverCanvas>
  );
}
