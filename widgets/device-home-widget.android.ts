import { getLocales } from "expo-localization";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from "react-native-android-widget";
import * as struct from "superstruct";

import { getLocalDate } from "@/lib/device-time";
import { resolveLanguage } from "@/lib/languages";
import { parseStoredJson } from "@/lib/stored-json";
import { getWidgetState } from "@/lib/widget-timeline";
import type { HomeWidget } from "@/services/home-widget";
import type { KeyValueStorage } from "@/services/key-value-storage";

import { renderAndroidWidget } from "./android-layout";
import { WIDGET_NAME } from "./constants";

const TIMELINE_KEY = "widget-timeline:1";

const TimelineSchema = struct.array(
  struct.type({
    date: struct.string(),
    state: struct.type({
      headline: struct.string(),
      caption: struct.string(),
      status: struct.string(),
      isTodayDone: struct.boolean(),
    }),
  }),
);

export function createDeviceHomeWidget(storage: KeyValueStorage): HomeWidget {
  async function renderToday(): Promise<WidgetRepresentation> {
    const today = getLocalDate(new Date());
    const timeline =
      parseStoredJson(await storage.getItem(TIMELINE_KEY), TimelineSchema) ?? [];
    const entry = timeline.filter(({ date }) => date <= today).pop() ?? timeline[0];
    const deviceLanguage = resolveLanguage(
      getLocales().map((locale) => locale.languageTag),
    );
    return renderAndroidWidget(
      entry?.state ?? getWidgetState(null, today, deviceLanguage),
    );
  }

  // Android runs this with no UI: when the widget is added, at midnight, and periodically.
  registerWidgetTaskHandler(async ({ renderWidget }) =>
    renderWidget(await renderToday()),
  );

  return {
    async setTimeline(timeline) {
      await storage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderToday });
    },
  };
}
