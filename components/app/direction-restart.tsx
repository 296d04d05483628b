import { usePathname } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { getDirection, LANGUAGE_NAMES } from "@/lib/languages";
import { restartApp } from "@/store/restart-thunks";

/**
 * Announces the restart when the account's language, set on another phone, needs the other
 * direction.
 */
export function DirectionRestart(): ReactNode {
  const { translate, language } = useTranslation();
  const { layoutDirection } = useServices();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const restartDirection = useAppSelector((state) => state.preferences.restartDirection);
  const direction = getDirection(language);

  if (direction === layoutDirection.getDirection() || direction === restartDirection) {
    return null;
  }
  const confirmRestart = () => void dispatch(restartApp(pathname));
  return (
    <Sheet title={translate("preferences.restartTitle")} onClose={confirmRestart}>
      <Text color="muted-foreground">
        {translate("preferences.restartMessage", {
          name: isolateText(LANGUAGE_NAMES[language]),
        })}
      </Text>
      <Button label={translate("preferences.restartNow")} onPress={confirmRestart} />
    </Sheet>
  );
}
