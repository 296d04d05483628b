import { Circle, G, Path, Rect } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Sparkles, Stroke } from "../shapes";

export function ArtsCultureScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#9D174D", "#F472B6"]}>
      <Stroke d="M-310 70C-230 10-190 120-100 92S10 20 110 70s140 20 200-30" stroke="#FCCF6B" strokeWidth={11} />
      <Stroke d="M-310 81C-230 21-190 131-100 103S10 31 110 81s140 20 200-30" stroke="#FB923C" strokeWidth={11} />
      <Stroke d="M-310 92C-230 32-190 142-100 114S10 42 110 92s140 20 200-30" stroke="#7C3AED" strokeWidth={11} />
      <G transform="translate(-76 54) rotate(-8)">
        <Rect x={-36} y={-29} width={72} height={58} rx={4} fill="#F2B441" />
        <Rect x={-30} y={-23} width={60} height={46} fill="#1E3A9E" />
        <Stroke d="M-25-6q10-14 20-6t-4 8M-2 0q12 4 26-3" stroke="#93C5FD" strokeWidth={2.5} />
        <Circle cx={17} cy={-12} r={6} fill="#FDE68A" />
        <Path d="M-30 23V12q16-10 30-1t30-3v15z" fill="#15A05A" />
      </G>
      <G transform="translate(52 60)">
        <Path d="M-50 4C-52-24-22-43 10-40s48 22 42 42C48 16 30 8 24 18s8 20-12 23C-18 44-48 30-50 4z" fill="#FFF4E0" />
        <Circle cx={6} cy={22} r={7} fill="#D9468F" />
        <Circle cx={-24} cy={20} r={8} fill="#8B5CF6" />
        <Circle cx={-33} cy={-3} r={8} fill="#2563EB" />
        <Circle cx={-16} cy={-22} r={8} fill="#15A05A" />
        <Circle cx={9} cy={-25} r={8} fill="#FBBF24" />
        <Circle cx={32} cy={-12} r={8} fill="#EF4444" />
      </G>
      <G transform="translate(112 56) rotate(28)">
        <Path d="M-4-12h8L2 46h-4z" fill="#4A1230" />
        <Rect x={-4.5} y={-20} width={9} height={10} fill="#E7E5E4" />
        <Path d="M-4.5-20Q-11-32 2-44 1-35 6-30q2 5-1.5 10z" fill="#67E8F9" />
      </G>
      <Stroke d="M-164 46V22l20-5v24M-164 29l20-5M176 50V26q8 2 10 10M-236 34V16q6 2 8 8" stroke="#FFFFFF" strokeWidth={2.5} />
      <Dots placements={[[-168, 46, 5], [-148, 41, 5], [172, 50, 5], [-239, 34, 4]]} />
      <Sparkles placements={[[-16, 24, 6], [212, 28, 5], [-202, 30, 4], [256, 100, 5]]} fill="#FDE68A" />
    </CoverCanvas>
  );
}
