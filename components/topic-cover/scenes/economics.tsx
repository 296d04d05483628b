import { G, Path, Rect } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Sparkles, Stroke } from "../shapes";

export function EconomicsScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#F4FBD9", "#BEE36B"]}>
      <Stroke d="M-300 28h600M-300 54h600M-300 80h600" stroke="#4D6B0C" opacity={0.12} />
      <Path d="M-292 106V64h26v42zM-260 106V44h30v62zM-224 106V72h22v34zM206 106V56h26v50zM238 106V36h28v70zM272 106V68h24v38z" fill="#4D6B0C" opacity={0.18} />
      <Path d="M-12 106V88q0-4 4-4H6q4 0 4 4v18zM18 106V74q0-4 4-4h14q4 0 4 4v32z" fill="#84CC16" />
      <Path d="M48 106V66q0-4 4-4h14q4 0 4 4v40zM78 106V48q0-4 4-4h14q4 0 4 4v58z" fill="#4D8B12" />
      <Stroke d="M-12 66l32-20 18 6 48-30M72 19l16 2-5 15" stroke="#EA580C" strokeWidth={5} />
      <G transform="translate(-76 0)">
        <Path d="M-36 50h4v56h-4zM32 50h4v56h-4z" fill="#7C3F12" />
        <Dots placements={[[-23, 78, 6], [-12, 78, 6], [-18, 71, 5.5]]} fill="#EF4444" />
        <Dots placements={[[10, 78, 6], [22, 78, 6], [16, 71, 5.5]]} fill="#FB923C" />
        <Rect x={-39} y={80} width={78} height={26} rx={3} fill="#C9752A" />
        <Stroke d="M-33 89h66M-33 97h66" stroke="#9A4A0B" strokeWidth={1.5} />
        <Path d="M-35 28h70l10 22a9 9 0 0 1-18 0 9 9 0 0 1-18 0 9 9 0 0 1-18 0 9 9 0 0 1-18 0 9 9 0 0 1-18 0z" fill="#FFFFFF" />
        <Path d="M-35 28h14l-6 22a9 9 0 0 1-18 0zM-7 28H7l2 22a9 9 0 0 1-18 0zM21 28h14l10 22a9 9 0 0 1-18 0z" fill="#087A43" />
      </G>
      <Stroke d="M120 102h24M118 86h24M120 70h24M158 102h22M159 86h22M-172 102h24M-171 86h24" stroke="#E39A1F" strokeWidth={8} />
      <Stroke d="M122 94h24M121 78h24M160 94h22M-174 94h24" stroke="#FBC74D" strokeWidth={8} />
      <Dots placements={[[150, 38, 15], [-158, 48, 12]]} fill="#FCCF6B" stroke="#E39A1F" strokeWidth={3} />
      <Sparkles placements={[[150, 38, 9], [-158, 48, 7]]} fill="#C27A10" />
      <Sparkles placements={[[-12, 28, 6], [182, 60, 5], [-192, 30, 5], [118, 24, 4]]} />
      <Rect x={-300} y={106} width={600} height={14} fill="#4D6B0C" />
    </CoverCanvas>
  );
}
