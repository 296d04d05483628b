import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

/** A calendar date as `YYYY-MM-DD`. Such strings compare in date order. */
export type LocalDate = string;

function formatDate(date: Date): LocalDate {
  return formatISO(date, { representation: "date" });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatDate(addDays(parseISO(date), dayCount));
}

export function getWeekStart(date: LocalDate): LocalDate {
  return formatDate(startOfISOWeek(parseISO(date)));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addLocalDays(weekStart, index));
}

/** Returns the Monday of the league week, which runs in UTC. */
export function getLeagueWeekStart(instant: Date): LocalDate {
  return getWeekStart(instant.toISOString().slice(0, 10));
}
