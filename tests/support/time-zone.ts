import { runInThisContext } from "node:vm";

/** Changes the device's time zone. Jest's own `process.env` is a copy that Node never reads. */
export function setDeviceTimeZone(timeZone: string) {
  runInThisContext("process").env.TZ = timeZone;
}
