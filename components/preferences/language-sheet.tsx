import { usePathname } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Confirmation } from "@/components/ui/confirmation-sheet";
import { RadioOption } from "@/components/ui/radio-option";
import { Sheet } from "@/components/ui/sheet";
import { useAppDispatch } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { getDirection, LANGUAGE_NAMES, LANGUAGES } from "@/lib/languages";
import type { Language } from "@/store/api/generated";
import { restartApp } from "@/store/restart-thunks";
import { languageChosen } from "@/store/slices/preferences";

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { translate, language: currentLanguage } = useTranslation();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const [languageToConfirm, setLanguageToConfirm] = useState<Language | null>(null);

  function chooseLanguage(language: Language): void {
    if (getDirection(language) === getDirection(currentLanguage)) {
      dispatch(languageChosen(language));
      onClose();
    } else {
      setLanguageToConfirm(language);
    }
  }

  if (languageToConfirm) {
    return (
      <Sheet title={translate("preferences.restartTitle")} onClose={onClose}>
        <Confirmation
          message={translate("preferences.restartMessage", {
            name: isolateText(LANGUAGE_NAMES[languageToConfirm]),
          })}
          confirmLabel={translate("preferences.restartNow")}
          onConfirm={() => {
            dispatch(languageChosen(languageToConfirm));
            void dispatch(restartApp(pathname));
            onClose();
          }}
          onCancel={() => setLanguageToConfirm(null)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={translate("preferences.language")} onClose={onClose}>
      <View role="radiogroup" className="gap-2.5">
        {LANGUAGES.map((language) => (
          <RadioOption
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={language === currentLanguage}
            onSelect={() => chooseLanguage(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}
