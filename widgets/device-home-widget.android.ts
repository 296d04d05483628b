import { getLocales } from "expo-localization";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from "react-native-android-widget";
import * as v from "valibot";

import { getLocalDate } from "@/lib/dates";
import { resolveLanguage } from "@/lib/languages";
import { getWidgetState } from "@/lib/widget-timeline";
import type { HomeWidget } from "@/services/home-widget";
import type { KeyValueStorage } from "@/services/key-value-storage";

import { renderAndroidWidget } from "./android-layout";
import { WIDGET_NAME } from "./constants";

const TIMELINE_KEY = "widget-timeline:1";

const JsonTimelineSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      date: v.string(),
      state: v.object({
        headline: v.string(),
        caption: v.string(),
        status: v.string(),
        isTodayDone: v.boolean(),
      }),
    }),
  ),
);

export function createDeviceHomeWidget(storage: KeyValueStorage): HomeWidget {
  async function renderToday(): Promise<WidgetRepresentation> {
    const today = getLocalDate(new Date());
    const stored = v.safeParse(JsonTimelineSchema, await storage.getItem(TIMELINE_KEY));
    const timeline = stored.success ? stored.output : [];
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
