const { DateTimeFormat } = Intl;

/** Changes the device's time zone as Hermes sees it: `Intl` follows, and `Date` stays in UTC. */
export function setDeviceTimeZone(timeZone: string) {
  Intl.DateTimeFormat = function (locale, options) {
    return new DateTimeFormat(locale, { timeZone, ...options });
  };
}
