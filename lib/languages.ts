import type { Language } from "@/store/api/generated";

export type Direction = "ltr" | "rtl";

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  he: "עברית",
  es: "Español",
  de: "Deutsch",
  fr: "Français",
  pt: "Português",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

function isLanguage(code: string): code is Language {
  return code in LANGUAGE_NAMES;
}

export function getLanguageCode(localeTag: string): string {
  const code = localeTag.toLowerCase().replace(/[-_].*/, "");
  // Android reports Hebrew by its withdrawn ISO 639 code.
  return code === "iw" ? "he" : code;
}

/** Returns the first supported language among the device's BCP 47 `localeTags`. */
export function resolveLanguage(localeTags: string[]): Language {
  return localeTags.map(getLanguageCode).find(isLanguage) ?? "en";
}

export function getDirection(language: Language): Direction {
  return language === "he" ? "rtl" : "ltr";
}
