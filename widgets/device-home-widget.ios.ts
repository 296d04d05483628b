import { createWidget } from "expo-widgets";

import { COLORS } from "@/constants/theme";
import { getLocalInstant } from "@/lib/device-time";
import type { HomeWidget } from "@/services/home-widget";

import { HOME_URL, WIDGET_NAME } from "./constants";
import { renderIosWidget } from "./ios-layout";

export function createDeviceHomeWidget(): HomeWidget {
  const widget = createWidget(WIDGET_NAME, renderIosWidget);
  return {
    async setTimeline(timeline) {
      widget.updateTimeline(
        timeline.map(({ date, state }) => ({
          date: getLocalInstant(date, "00:00"),
          props: { state, palettes: COLORS, url: HOME_URL },
        })),
      );
    },
  };
}
