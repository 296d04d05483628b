import { buildReminderWindow } from "@/lib/reminder-window";

import { setDeviceTimeZone } from "../support/time-zone";

function listTriggers(currentTime: string, options = {}) {
  return buildReminderWindow({
    currentTime: new Date(currentTime),
    reminderTime: "08:00",
    lastCompletedDate: null,
    ...options,
  }).map(({ triggerAt }) => triggerAt.toISOString().slice(0, 16));
}

afterEach(() => setDeviceTimeZone("UTC"));

test("the window has one reminder on each of 30 days", () => {
  const triggers = listTriggers("2027-03-10T07:00Z");

  expect(triggers).toHaveLength(30);
  expect([triggers[0], triggers[29]]).toEqual(["2027-03-10T08:00", "2027-04-08T08:00"]);
});

test("the window starts tomorrow once the reminder time is reached", () => {
  expect(listTriggers("2027-03-10T08:00Z")[0]).toBe("2027-03-11T08:00");
});

test("a completed day gets no reminder", () => {
  const triggers = listTriggers("2027-03-10T07:30Z", { lastCompletedDate: "2027-03-10" });

  expect(triggers[0]).toBe("2027-03-11T08:00");
});

test("after flying from Sydney to Los Angeles, neither completed date gets a reminder", () => {
  setDeviceTimeZone("America/Los_Angeles");

  const triggers = listTriggers("2027-06-02T07:00-07:00", {
    lastCompletedDate: "2027-06-03",
  });

  expect(triggers[0]).toBe("2027-06-04T15:00");
});

test("a time that Athens skips on 28 March is reminded an hour later", () => {
  setDeviceTimeZone("Europe/Athens");

  const triggers = listTriggers("2027-03-27T00:00Z", { reminderTime: "03:30" });

  expect(triggers.slice(0, 3)).toEqual([
    "2027-03-27T01:30",
    "2027-03-28T01:30",
    "2027-03-29T00:30",
  ]);
});

test("a time that Athens repeats on 31 October is reminded once", () => {
  setDeviceTimeZone("Europe/Athens");

  const triggers = listTriggers("2027-10-30T00:00Z", { reminderTime: "03:30" });

  expect(triggers.slice(0, 3)).toEqual([
    "2027-10-30T00:30",
    "2027-10-31T00:30",
    "2027-11-01T01:30",
  ]);
});
