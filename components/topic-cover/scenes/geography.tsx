import { Circle, G, Path } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Clouds, Stroke } from "../shapes";

export function GeographyScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#0B5469", "#22B8CF"]}>
      <Stroke d="M-300 30h600M-300 60h600M-300 90h600M-240 0v120M-180 0v120M-120 0v120M-60 0v120M0 0v120M120 0v120M180 0v120M240 0v120" stroke="#FFFFFF" opacity={0.1} />
      <Path d="M128 120l48-62 22 28 26-44 58 78zM-300 120l44-58 46 58z" fill="#0B5469" opacity={0.7} />
      <Path d="M176 58l13 17-9-2-5 6-4-6-8 2zM224 42l16 22-10-3-7 7-4-7-8 3zM-256 62l12 15-8-2-4 5-4-5-7 2z" fill="#ECFEFF" />
      <G transform="translate(56 60)">
        <Circle r={52} fill="#FFFFFF" opacity={0.14} />
        <Circle r={43} fill="#7DD3FC" />
        <Path d="M-36-23q8-12 20-17 10 4 4 12t-8 12-2 10q12 0 15 9t-5 16-6 19q-8-4-8-16t-6-18-4-27zM8-42q22 5 32 26-8 4-14-1t-10-1q-10-2-6-10T8-42zM6-8q8-7 18-2t13 9q-6 6-7 15T20 29q-6-4-5-14T4 4 6-8z" fill="#22A861" />
        <Path d="M28-33A43 43 0 1 1-33 28 52 52 0 0 0 28-33z" fill="#0B5469" opacity={0.2} />
      </G>
      <Stroke d="M-190 84q20-60 84-62T28 42M80 62q40-44 84-30" stroke="#FFFFFF" strokeWidth={2} strokeDasharray="1 6" />
      {[[28, 44], [80, 64], [-190, 86]].map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Path d="M0 0C-4-6-8-10-8-15a8 8 0 0 1 16 0C8-10 4-6 0 0z" fill="#F43F5E" />
          <Circle cy={-15} r={3} fill="#FFFFFF" />
        </G>
      ))}
      <G transform="translate(-74 70)">
        <Circle r={28} fill="#FFF7E6" stroke="#F2B441" strokeWidth={4} />
        <Path d="M0-5l13-8-8 13 8 13-13-8-13 8 8-13-8-13z" fill="#9CC9D4" />
        <Path d="M-23 0l18-5H5l18 5L5 5 0 23-5 5z" fill="#0E7490" />
        <Path d="M0-23L6 0H-6z" fill="#F43F5E" />
        <Circle r={3} fill="#FFF7E6" />
      </G>
      <Clouds placements={[[-24, 104, 5], [-150, 102, 5], [-262, 34, 6]]} opacity={0.85} />
    </CoverCanvas>
  );
}
