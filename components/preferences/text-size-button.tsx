import { useState, type ReactNode } from "react";

import { TextSizeSheet } from "@/components/preferences/text-size-sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/use-translation";

export function TextSizeButton(): ReactNode {
  const { translate } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={translate("preferences.textSize")}
        onPress={() => setIsSheetOpen(true)}
        className="h-12 w-12 items-center justify-center rounded-full bg-card-muted"
      >
        <Text weight="medium" maxScale={1.2}>
          {translate("preferences.textSizeGlyph")}
        </Text>
      </Touchable>
      {isSheetOpen && <TextSizeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
