import type { WidgetTimeline } from "@/lib/widget-timeline";

/** The home-screen widget, which shows its timeline with the app closed. */
export interface HomeWidget {
  setTimeline(timeline: WidgetTimeline): Promise<void>;
}
