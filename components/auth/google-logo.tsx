import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

const LOGO_SIZE = 20;

/** Sectors of a ring with radii 24 and 14.5, clockwise from the crossbar. */
const SEGMENTS = [
  {
    color: "#4285F4",
    path: "M24 20H46.6A24 24 0 0 1 39.9 42L32.2 36A14.5 14.5 0 0 0 37 29H24Z",
  },
  {
    color: "#34A853",
    path: "M39.9 42A24 24 0 0 1 2.6 34.8L10.3 28.7A14.5 14.5 0 0 0 32.2 36Z",
  },
  {
    color: "#FBBC05",
    path: "M2.6 34.8A24 24 0 0 1 2.6 13.2L10.3 19.3A14.5 14.5 0 0 0 10.3 28.7Z",
  },
  {
    color: "#EA4335",
    path: "M2.6 13.2A24 24 0 0 1 40.1 6.2L33.4 13A14.5 14.5 0 0 0 10.3 19.3Z",
  },
];

/** The four-colour "G", which Google's branding rules require on a sign-in button. */
export function GoogleLogo(): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 48 48">
        {SEGMENTS.map(({ color, path }) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
