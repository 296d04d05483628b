import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Sparkles, Stroke } from "../shapes";

export function ScienceScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#1E3A9E", "#38A5F8"]}>
      <Stroke d="M-270 40l16-9 16 9v18l-16 9-16-9zM-238 58l16 9v18M-238 40l16-9M214 34l16-9 16 9v18l-16 9-16-9zM246 52l16 9 16-9M230 61v18" stroke="#FFFFFF" strokeWidth={2} opacity={0.3} />
      <G transform="translate(-76 54)">
        {[0, 60, 120].map((angle) => (
          <Ellipse key={angle} rx={36} ry={13} transform={`rotate(${angle})`} fill="none" stroke="#BFDBFE" strokeWidth={2} />
        ))}
        <Circle r={7} fill="#FCCF6B" />
        <Dots placements={[[36, 0, 3.5], [-18, -31, 3.5], [-18, 31, 3.5]]} fill="#67E8F9" />
      </G>
      <Stroke d="M-166 62l-22-20M-166 62l20-24M-166 62l-4 26" stroke="#BFDBFE" strokeWidth={3} />
      <Dots placements={[[-188, 42, 6], [-146, 38, 5], [-170, 88, 5]]} />
      <Circle cx={-166} cy={62} r={10} fill="#FB7185" />
      <Rect x={-300} y={104} width={600} height={16} fill="#172C7A" />
      <Path d="M14 30h20v22l25 43q4 9-6 9H-5q-10 0-6-9l25-43z" fill="#FFFFFF" fillOpacity={0.3} />
      <Path d="M3 72q11-5 21 0t21 0l14 23q4 9-6 9H-5q-10 0-6-9z" fill="#4ADE80" />
      <Path d="M76 76h44a22 22 0 0 1-44 6z" fill="#F472B6" />
      <Stroke d="M11 30h26M14 30v22l-25 43q-4 9 6 9h58q10 0 6-9L34 52V30M89 42h18M92 42v18a22.5 22.5 0 1 0 12 0V42" stroke="#FFFFFF" strokeWidth={3} />
      <Dots placements={[[14, 90, 4], [31, 84, 2.5], [38, 95, 3], [25, 62, 2.5], [92, 90, 3], [105, 85, 2]]} opacity={0.7} />
      <Dots placements={[[22, 19, 4], [34, 12, 2.5], [100, 30, 3.5], [92, 20, 2.5], [106, 15, 2]]} fill="#D1FAE5" opacity={0.8} />
      <Stroke d="M148 74v22M166 64v32M184 80v16" stroke="#FCCF6B" strokeWidth={9} />
      <Stroke d="M142 54v42a6 6 0 0 0 12 0V54M160 54v42a6 6 0 0 0 12 0V54M178 54v42a6 6 0 0 0 12 0V54M136 103V68h60v35" stroke="#FFFFFF" strokeWidth={2} />
      <Sparkles placements={[[-18, 26, 5], [64, 44, 5], [164, 28, 6], [-212, 84, 4]]} fill="#FDE68A" />
    </CoverCanvas>
  );
}
