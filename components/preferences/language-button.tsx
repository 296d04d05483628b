import { useState, type ReactNode } from "react";

import { LanguageSheet } from "@/components/preferences/language-sheet";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/use-translation";
import { LANGUAGE_NAMES } from "@/lib/languages";

export function LanguageButton(): ReactNode {
  const { translate, language } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = LANGUAGE_NAMES[language];
  return (
    <>
      <Touchable
        accessibilityLabel={translate("preferences.languageButton", { name })}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-2 rounded-full border border-border px-4"
      >
        <Icon name="globe-outline" size={20} />
        <Text weight="medium" maxScale={1.5}>
          {name}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
