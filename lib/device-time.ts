/**
 * Converts between instants and the device's local time. Use these instead of `Date`'s local
 * methods, which Hermes keeps in the launch's time zone (facebook/hermes#1751). `Intl` follows
 * a change of zone.
 */
import type { LocalDate } from "@/lib/dates";
import type { TimeOfDay } from "@/lib/time-of-day";

const DAY_MS = 24 * 60 * 60 * 1000;

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** A formatter keeps the zone that it was created in, so it must not be cached. */
function createLocalTimeFormat(): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat("en-US", {
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    hour12: false,
  });
}

/** Returns a date whose UTC fields are the local time of `timestamp`, to the minute. */
function getLocalTime(timestamp: number, format = createLocalTimeFormat()): Date {
  const fields = format.format(timestamp).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
  // With `hour12: false`, the hour after midnight can be written as 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

export function getLocalDate(instant: Date): LocalDate {
  return getLocalTime(instant.getTime()).toISOString().slice(0, 10);
}

export function getLocalHour(instant: Date): number {
  return getLocalTime(instant.getTime()).getUTCHours();
}

/** A `time` that a DST transition skips or repeats takes the offset from before it. */
export function getLocalInstant(date: LocalDate, time: TimeOfDay): Date {
  const format = createLocalTimeFormat();
  const getOffset = (timestamp: number) =>
    getLocalTime(timestamp, format).getTime() - timestamp;

  const localTime = Date.parse(`${date}T${time}Z`);
  const estimate = localTime - getOffset(localTime - DAY_MS);
  const correctedEstimate = localTime - getOffset(estimate);
  const isSkipped = getOffset(correctedEstimate) !== getOffset(estimate);
  return new Date(isSkipped ? estimate : correctedEstimate);
}
