import type { WidgetTimeline } from "@/lib/widget-timeline";
import type { HomeWidget } from "@/services/home-widget";

/** Records the latest timeline. Neither Expo Go nor a browser has widgets. */
export class FakeHomeWidget implements HomeWidget {
  timeline: WidgetTimeline = [];

  async setTimeline(timeline: WidgetTimeline): Promise<void> {
    this.timeline = timeline;
  }
}
