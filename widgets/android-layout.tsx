import type { ReactElement } from "react";
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { COLORS, RADII, type ColorName, type ColorScheme } from "@/constants/theme";
import type { WidgetState } from "@/lib/widget-timeline";

import { HOME_URL } from "./constants";

const FLAME_PATH =
  "M12 1c1 5 8 8 8 14a8 8 0 0 1-16 0c0-2.5 1-4.5 3-6.5.3 2 1 3 2 3.5C9 8 9.5 4 12 1z";

function renderLayout(state: WidgetState, colorScheme: ColorScheme): ReactElement {
  const colors = COLORS[colorScheme] as Record<ColorName, HexColor>;
  const isSignedIn = state.status !== "";
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: HOME_URL }}
      accessibilityLabel={`${state.headline} ${state.caption}. ${state.status}`}
      style={{
        width: "match_parent",
        height: "match_parent",
        alignItems: "center",
        justifyContent: "center",
        padding: 10,
        borderRadius: RADII.hero,
        backgroundColor: state.isTodayDone
          ? colors["primary-tint"]
          : colors["streak-tint"],
      }}
    >
      <FlexWidget style={{ flexDirection: "row", alignItems: "center", flexGap: 4 }}>
        {isSignedIn && (
          <SvgWidget
            svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${FLAME_PATH}" fill="${colors.flame}"/></svg>`}
            style={{ width: 32, height: 32 }}
          />
        )}
        <TextWidget
          text={state.headline}
          style={{
            fontSize: isSignedIn ? 38 : 22,
            fontWeight: "bold",
            color: colors.foreground,
          }}
        />
      </FlexWidget>
      <TextWidget
        text={state.caption}
        style={{ fontSize: 15, textAlign: "center", color: colors["muted-foreground"] }}
      />
      {isSignedIn && (
        <TextWidget
          text={state.isTodayDone ? `✓ ${state.status}` : state.status}
          style={{
            marginTop: 6,
            fontSize: 15,
            fontWeight: "500",
            textAlign: "center",
            color: state.isTodayDone ? colors.primary : colors.foreground,
          }}
        />
      )}
    </FlexWidget>
  );
}

export function renderAndroidWidget(state: WidgetState): WidgetRepresentation {
  return { light: renderLayout(state, "light"), dark: renderLayout(state, "dark") };
}
