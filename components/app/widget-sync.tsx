import { useEffect } from "react";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import { useTranslation } from "@/hooks/use-translation";
import { buildWidgetTimeline } from "@/lib/widget-timeline";
import { selectHomeView } from "@/store/home-selectors";

/** Rewrites the widget's timeline whenever the streak, account, language or zone changes. */
export function WidgetSync(): null {
  const { homeWidget } = useServices();
  const { language } = useTranslation();
  const streak = useAppSelector(
    (state) => selectHomeView(state)?.streak ?? null,
    shallowEqual,
  );
  const date = useAppSelector((state) => state.device.date);
  const timeZone = useAppSelector((state) => state.device.timeZone);

  useEffect(() => {
    void homeWidget.setTimeline(buildWidgetTimeline(streak, date, language));
  }, [homeWidget, streak, date, language, timeZone]);

  return null;
}
