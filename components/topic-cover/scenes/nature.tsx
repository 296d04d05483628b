import { Circle, G, Path, Rect } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Clouds, Dots, Stroke } from "../shapes";

export function NatureScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#8FD8F0", "#E9FBE4"]} isGradientVertical>
      <Circle cx={-52} cy={36} r={25} fill="#FEF3C7" opacity={0.6} />
      <Circle cx={-52} cy={36} r={16} fill="#FCCF6B" />
      <Clouds placements={[[-150, 36, 7], [128, 30, 6], [-262, 42, 5], [230, 40, 7]]} opacity={0.9} />
      <Stroke d="M-12 26q5-4 9 2 4-6 9-2M-24 40q4-3 7 1 3-4 7-1" stroke="#0B5D3B" strokeWidth={1.6} />
      <Path d="M-300 76q60-32 130-8t150 0 160-4 160-2v58h-600z" fill="#9BDDA6" />
      <Path d="M-300 92q100-30 210-6t190-4 200 6v32h-600z" fill="#4CC176" />
      <Path d="M-16 91c-30 6 18 10-36 29h56c30-20-30-22-6-29z" fill="#BAE6FD" />
      <Path d="M-300 104q120-18 230 16h-230zM14 120q110-36 286-14v14z" fill="#15A05A" />
      {[[-104, 100, 1], [-132, 96, 0.75], [-206, 102, 1.1], [-236, 98, 0.7], [164, 102, 0.95], [192, 100, 0.7], [258, 104, 1]].map(([x, y, scale]) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Rect x={-2} y={-8} width={4} height={12} fill="#6B2F08" />
          <Path d="M0-54l12 20H7l11 15h-6L22-5h-44l10-14h-6l11-15h-5z" fill="#087A43" />
        </G>
      ))}
      <Dots placements={[[56, 54, 19], [74, 36, 21], [96, 52, 20], [76, 58, 18]]} fill="#0F8F4F" />
      <Dots placements={[[68, 32, 12], [52, 49, 10], [92, 44, 9]]} fill="#3CCB72" />
      <Stroke d="M76 104V66M76 82L63 68M76 76l12-12" stroke="#7C3F12" strokeWidth={5.5} />
      <Dots placements={[[60, 60, 2.8], [82, 30, 2.8], [102, 58, 2.8], [76, 50, 2.8]]} fill="#FB7185" />
      <Dots placements={[[44, 104, 2.5], [108, 108, 2.5], [124, 103, 2], [-72, 102, 2.5], [-160, 110, 2.5], [-58, 96, 2], [222, 110, 2.5]]} fill="#FEF9C3" />
    </CoverCanvas>
  );
}
