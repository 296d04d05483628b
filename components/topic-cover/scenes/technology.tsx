import { Circle, G, Path, Rect } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Stroke } from "../shapes";

export function TechnologyScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#0F172A", "#3F5270"]}>
      <Stroke d="M-300 44h70l18-18h62M-300 84h96l16 16h50M-244 64h92M-40 48H6l8-8h18M-40 72H8l8 8h16M-10 60h42M88 40h30l16-16h64M88 60h76l14 14h122M88 80h22l20 20h84M222 44h30l16-16h32M48 32V0M72 32V18L86 4M48 88v14l-14 18M72 88v32" stroke="#22D3EE" strokeWidth={2} opacity={0.55} />
      <Dots placements={[[-150, 26, 4], [-138, 100, 4], [-152, 64, 4], [-244, 64, 4], [-10, 60, 3.5], [198, 24, 4], [214, 100, 4], [222, 44, 4]]} fill="#16233A" stroke="#67E8F9" strokeWidth={2} />
      <Dots placements={[[140, 60, 3], [160, 24, 3], [-190, 64, 3], [246, 74, 3], [164, 100, 3]]} fill="#4ADE80" />
      <G transform="translate(60 60)">
        <Stroke d="M-12-35v70M0-35v70M12-35v70M-35-20h70M-35 0h70M-35 20h70" stroke="#FCCF6B" strokeWidth={4} />
        <Rect x={-29} y={-29} width={58} height={58} rx={9} fill="#0B1220" stroke="#94A3B8" strokeWidth={2} />
        <Rect x={-19} y={-19} width={38} height={38} rx={6} fill="#22D3EE" />
        <Path d="M3-13L-8 2h7l-2 11L8-3H1z" fill="#0B1220" />
      </G>
      <G transform="translate(-76 62)">
        <Stroke d="M0-24v-12M-35-6V8M35-6V8M0 24v12" stroke="#94A3B8" strokeWidth={6} />
        <Circle cy={-39} r={5.5} fill="#FB7185" />
        <Rect x={-26} y={33} width={52} height={36} rx={13} fill="#CBD5E1" />
        <Circle cy={47} r={5} fill="#FCCF6B" />
        <Rect x={-33} y={-26} width={66} height={53} rx={17} fill="#F1F5F9" />
        <Rect x={-25} y={-17} width={50} height={35} rx={12} fill="#0B1220" />
        <Stroke d="M-11-6v5M11-6v5" stroke="#67E8F9" strokeWidth={6} />
        <Stroke d="M-6 8q6 5 12 0" stroke="#67E8F9" strokeWidth={2.5} />
      </G>
    </CoverCanvas>
  );
}
