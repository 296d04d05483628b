import { Circle, G, Path } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Clouds, Dots, Stroke } from "../shapes";

export function HistoryScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#F08A3C", "#FDE3A7"]} isGradientVertical>
      <Dots placements={[[-42, 52, 42]]} opacity={0.16} />
      <Circle cx={-42} cy={52} r={27} fill="#FFF7DB" />
      <Clouds placements={[[-190, 36, 6], [140, 32, 5], [236, 46, 7]]} opacity={0.45} />
      <Path d="M-300 88q70-20 150-4t170-2 160 0 120-6v44h-600z" fill="#EDB05F" />
      <Path d="M128 50l44 48H84zM-14 62l32 36h-64zM-236 62l30 32h-60z" fill="#F8CF85" />
      <Path d="M128 50l44 48h-32zM-14 62l32 36H-6zM-236 62l30 32h-22z" fill="#B8661F" />
      <Path d="M56 20l76 84H-20z" fill="#FCDD9B" />
      <Stroke d="M38 41h24M24 56h42M10 72h60M-4 88h78M48 41v15M36 56v16M56 56v16M24 72v16M48 72v16" stroke="#E3A653" strokeWidth={1.2} />
      <Path d="M56 20l76 84H78z" fill="#9A4A0B" />
      <Path d="M-300 100q90-16 190-2t210 2 200-8v28h-600z" fill="#C9752A" />
      <Path d="M-300 112q130-12 280 0t320-6v14h-600z" fill="#9A4A0B" />
      <G transform="translate(-92 80)">
        <Path d="M-18 2q0-9 6-11 4-9 10-3 5-5 9 3 5 4 7-2l2-9q4-4 10 0v4h-6q0 15-10 18l1 20H8L5 5h-14l-1 17h-3l-2-17z" fill="#6B2F08" />
      </G>
      {[-156, 196].map((x) => (
        <G key={x} transform={`translate(${x} 52)`}>
          <Stroke d="M0 0q-7 24-3 52" stroke="#6B2F08" strokeWidth={4} />
          <Path d="M0 0q-16-10-27 7Q-13 0 0 0q-8-19-24-13Q-9-10 0 0q6-20 22-15Q8-10 0 0q19-8 27 9Q14 1 0 0q12 6 10 21Q6 8 0 0q-14 4-16 20Q-9 7 0 0z" fill="#4D6B0C" />
        </G>
      ))}
    </CoverCanvas>
  );
}
