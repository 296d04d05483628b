import { useState, type ReactNode } from "react";

import { TextSizeSheet } from "@/components/preferences/text-size-sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/use-translation";

/** `isLabelled` spells the button's purpose out beside its glyph. */
export function TextSizeButton({
  isLabelled = false,
}: {
  isLabelled?: boolean;
}): ReactNode {
  const { translate } = useTranslation();
  const label = translate("preferences.textSize");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={label}
        onPress={() => setIsSheetOpen(true)}
        className={`flex-row items-center justify-center gap-2 rounded-full ${isLabelled ? "border border-border px-4" : "bg-card-muted"}`}
      >
        <Text weight="medium" maxScale={1.2}>
          {translate("preferences.textSizeGlyph")}
        </Text>
        {isLabelled && <Text weight="medium">{label}</Text>}
      </Touchable>
      {isSheetOpen && <TextSizeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
