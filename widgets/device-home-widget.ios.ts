import { parseISO } from "date-fns/parseISO";
import { createWidget } from "expo-widgets";

import { COLORS } from "@/constants/theme";
import type { HomeWidget } from "@/services/home-widget";

import { HOME_URL, WIDGET_NAME } from "./constants";
import { renderIosWidget } from "./ios-layout";

export function createDeviceHomeWidget(): HomeWidget {
  const widget = createWidget(WIDGET_NAME, renderIosWidget);
  return {
    async setTimeline(timeline) {
      widget.updateTimeline(
        timeline.map(({ date, state }) => ({
          // parseISO reads a bare date as local midnight.
          date: parseISO(date),
          props: { state, palettes: COLORS, url: HOME_URL },
        })),
      );
    },
  };
}
