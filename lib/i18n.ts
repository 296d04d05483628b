import { I18n } from "i18n-js";
import { de, en, es, fr, he, pt_PT } from "make-plural";

import { formatNumber } from "@/lib/format";
import { translations, type TranslationKey } from "@/locales";
import type { Language } from "@/store/api/generated";

export type TranslationValues = Record<string, string | number>;
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

const i18n = new I18n(translations);

// Hermes has no Intl.PluralRules. A category that a text omits falls back to "other".
// Portuguese says "0 pontos" in Brazil too, which only the pt_PT rule gives.
const pluralRules = { de, en, es, fr, he, pt: pt_PT };
for (const [language, getCategory] of Object.entries(pluralRules)) {
  i18n.pluralization.register(language, (_i18n, count) => [getCategory(count), "other"]);
}

// One pass, so a placeholder inside a value (a display name) stays text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
    const value: unknown = values[name];
    return typeof value === "number" ? formatNumber(value, values.locale) : String(value);
  });

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.translate(key, { ...values, locale: language });
}

export function hasTranslation(key: string): key is TranslationKey {
  return i18n.get(key) !== undefined;
}
