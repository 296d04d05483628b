import { useCallback, useEffect, useState } from "react";

import { useAppSelector } from "@/hooks/redux";
import { useRetryingTask } from "@/hooks/use-retrying-task";
import { useServices } from "@/hooks/use-services";
import { useSaveDeviceTokenMutation } from "@/store/api/generated";

/** Points this phone's remote notifications at the current session, or stops them without one. */
export function useDeviceTokenSync(): void {
  const { push } = useServices();
  const [saveDeviceToken] = useSaveDeviceTokenMutation();
  const sessionToken = useAppSelector((state) => state.session.token);
  const isGranted = useAppSelector(
    (state) => state.notifications.permissionStatus === "granted",
  );
  const foregroundCount = useAppSelector((state) => state.notifications.foregroundCount);

  // The system can rotate the device token at any time, so each foreground saves it again.
  const syncKey = `${foregroundCount} ${sessionToken}`;
  const [completedSyncKey, setCompletedSyncKey] = useState<string | null>(null);

  const registerDevice = useCallback(async () => {
    try {
      const { platform, token, isSandbox } = await push.registerToken();
      const apns_environment = isSandbox ? "sandbox" : "production";
      await saveDeviceToken({ platform, token, apns_environment }).unwrap();
      setCompletedSyncKey(syncKey);
    } catch {
      // useRetryingTask runs this again.
    }
  }, [push, saveDeviceToken, syncKey]);

  useRetryingTask(
    sessionToken !== null && isGranted && completedSyncKey !== syncKey,
    registerDevice,
  );

  // After an offline sign-out the server still holds the token, so the phone gives it up.
  const isOnline = useAppSelector((state) => state.device.isOnline);
  useEffect(() => {
    if (sessionToken === null && isGranted) {
      // Android needs the network for this; a change of `isOnline` tries again.
      push.unregisterToken().catch(() => {});
    }
  }, [isGranted, isOnline, push, sessionToken]);
}
