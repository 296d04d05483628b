import { usePathname } from "expo-router";
import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { restartApp } from "@/store/restart-thunks";

/**
 * Restarts the app when the device's time zone changes. Hermes caches the UTC offset for the
 * life of its runtime (facebook/hermes#1751), so dates and reminders would keep the old zone.
 */
export function TimeZoneRestart(): null {
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const hasZoneChanged = useAppSelector(
    ({ device }) => device.timeZone !== device.launchTimeZone,
  );

  useEffect(() => {
    if (hasZoneChanged) {
      void dispatch(restartApp(pathname));
    }
  }, [dispatch, hasZoneChanged, pathname]);
  return null;
}
