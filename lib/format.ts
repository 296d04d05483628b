import { parseISO } from "date-fns/parseISO";

import type { LocalDate } from "@/lib/dates";
import type { Language } from "@/store/api/generated";

// Constructing an Intl formatter crosses into native code on Hermes, so each is reused.
const numberFormats: Partial<Record<Language, Intl.NumberFormat>> = {};
const dateFormats: Record<string, Intl.DateTimeFormat> = {};

export function formatNumber(value: number, language: Language): string {
  numberFormats[language] ??= new Intl.NumberFormat(language);
  return numberFormats[language].format(value);
}

export function formatLocalDate(
  date: LocalDate,
  language: Language,
  options: Intl.DateTimeFormatOptions,
): string {
  // Formatting in UTC keeps a cached formatter right after the device changes zone.
  const cacheKey = language + JSON.stringify(options);
  dateFormats[cacheKey] ??= new Intl.DateTimeFormat(language, {
    ...options,
    timeZone: "UTC",
  });
  return dateFormats[cacheKey].format(parseISO(`${date}T12:00:00Z`));
}
