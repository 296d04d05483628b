import { Circle, G, Path } from "react-native-svg";

import { CoverCanvas } from "../cover-canvas";
import { Dots, Stroke } from "../shapes";

export function HealthScene() {
  // prettier-ignore
  return (
    <CoverCanvas gradient={["#FFE4E6", "#FDA4AF"]}>
      <Dots placements={[[0, 60, 56]]} opacity={0.4} />
      <Dots placements={[[0, 60, 78], [-230, 110, 52], [236, 6, 48]]} opacity={0.22} />
      <Stroke d="M-300 64h60l7-14 10 28 7-14h170M40 64h130l7-16 11 32 8-16h104" stroke="#BE123C" strokeWidth={2.5} opacity={0.5} />
      <Path d="M0 100C-24 82-44 66-44 45c0-26 34-33 44-9 10-24 44-17 44 9 0 21-20 37-44 55z" fill="#E11D48" />
      <Path d="M0 100c24-18 44-34 44-55 0-10-5-17-12-20 8 26-14 52-40 69z" fill="#BE123C" />
      <Stroke d="M-35 42q1-9 10-11" stroke="#FDA4AF" strokeWidth={4} />
      <Stroke d="M-38 64h20l7-15 11 30 8-23 5 8h25" stroke="#FFFFFF" strokeWidth={4} />
      <G transform="translate(-94 68)">
        <Path d="M0-16c14-9 27 2 23 20C20 18 10 26 0 21-10 26-20 18-23 4c-4-18 9-29 23-20z" fill="#65B32E" />
        <Stroke d="M0-15q-1-8-5-12" stroke="#6B2F08" strokeWidth={3} />
        <Path d="M1-20q2-13 16-12-2 13-16 12z" fill="#087A43" />
        <Stroke d="M-16 0q0-7 6-9" stroke="#D9F99D" strokeWidth={3} />
      </G>
      <G transform="translate(94 62)">
        <Path d="M0-28C9-14 20-4 20 8a20 20 0 0 1-40 0C-20-4-9-14 0-28z" fill="#38A5F8" />
        <Stroke d="M-12 8q0 10 9 12" stroke="#E0F2FE" strokeWidth={3} />
      </G>
      <G transform="translate(-168 36) rotate(-24)">
        <Stroke d="M-22 0h44" stroke="#57534E" strokeWidth={4} />
        <Stroke d="M-12-9V9M12-9V9M-18-5V5M18-5V5" stroke="#6D28D9" strokeWidth={6} />
      </G>
      <Circle cx={156} cy={92} r={14} fill="#FB923C" />
      <Stroke d="M146 92h20M151 83l10 18M161 83l-10 18" stroke="#FFEDD5" strokeWidth={1.5} />
      <Stroke d="M-60 20v10M-65 25h10M140 24v14M133 31h14M-150 92v10M-155 97h10M60 96v8M56 100h8M240 86v12M234 92h12M-252 24v10M-257 29h10" stroke="#FFFFFF" strokeWidth={3.5} />
    </CoverCanvas>
  );
}
