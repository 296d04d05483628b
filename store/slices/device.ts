import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getLeagueWeekStart, type LocalDate } from "@/lib/dates";
import { getDeviceTimeZone, getLocalDate, getLocalHour } from "@/lib/device-time";
import { getDayPeriod, type DayPeriod } from "@/lib/greeting";

type Calendar = {
  date: LocalDate;
  dayPeriod: DayPeriod;
  leagueWeekStart: LocalDate;
  timeZone: string;
};

type DeviceState = Calendar & {
  isLaunched: boolean;
  isOnline: boolean;
  isForeground: boolean;
};

function readCalendar(): Calendar {
  const currentTime = new Date();
  return {
    date: getLocalDate(currentTime),
    dayPeriod: getDayPeriod(getLocalHour(currentTime)),
    leagueWeekStart: getLeagueWeekStart(currentTime),
    timeZone: getDeviceTimeZone(),
  };
}

export const deviceSlice = createSlice({
  name: "device",
  initialState: (): DeviceState => ({
    ...readCalendar(),
    isLaunched: false,
    isOnline: true,
    isForeground: true,
  }),
  reducers: {
    appLaunched(state) {
      state.isLaunched = true;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    calendarRead: {
      prepare: () => ({ payload: readCalendar() }),
      reducer(state, { payload }: PayloadAction<Calendar>) {
        Object.assign(state, payload);
      },
    },
  },
  selectors: {
    /** True while background work should run: in the foreground, with a network. */
    selectIsActive: (state) => state.isOnline && state.isForeground,
  },
});

export const { appLaunched, calendarRead, connectivityChanged, foregroundChanged } =
  deviceSlice.actions;
export const { selectIsActive } = deviceSlice.selectors;
