import { useMemo } from "react";

import { useAppSelector } from "@/hooks/redux";
import { getErrorCode } from "@/lib/api-error";
import { createTranslate, hasTranslation, type Translate } from "@/lib/i18n";
import type { Language } from "@/store/api/generated";

type Translation = {
  language: Language;
  translate: Translate;
  /** Returns the text of `errors.<code>`, or a general one for any other error. */
  translateError: (error: unknown) => string;
};

export function useTranslation(): Translation {
  const language = useAppSelector((state) => state.preferences.language);
  return useMemo(() => {
    const translate = createTranslate(language);
    function translateError(error: unknown): string {
      const key = `errors.${getErrorCode(error)}`;
      return translate(hasTranslation(key) ? key : "errors.unknown");
    }
    return { language, translate, translateError };
  }, [language]);
}
