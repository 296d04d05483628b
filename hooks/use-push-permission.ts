import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import type { PushPermissionStatus } from "@/services/push";
import { permissionOffered, permissionStatusRead } from "@/store/slices/notifications";

type PushPermission = {
  /** Undefined until the system has answered. */
  status: PushPermissionStatus | undefined;
  requestPermission: () => Promise<PushPermissionStatus>;
  openSystemSettings: () => Promise<void>;
};

/** The notification permission, read again whenever the app returns to the foreground. */
export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.notifications.permissionStatus);
  const isForeground = useAppSelector((state) => state.device.isForeground);

  useEffect(() => {
    if (isForeground) {
      void push
        .getPermissionStatus()
        .then((currentStatus) => dispatch(permissionStatusRead(currentStatus)));
    }
  }, [dispatch, isForeground, push]);

  async function requestPermission(): Promise<PushPermissionStatus> {
    const newStatus = await push.requestPermission();
    dispatch(permissionOffered());
    dispatch(permissionStatusRead(newStatus));
    return newStatus;
  }

  return {
    status,
    requestPermission,
    openSystemSettings: () => push.openSystemSettings(),
  };
}
