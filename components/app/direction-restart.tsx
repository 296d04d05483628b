import { usePathname, useRouter } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { getDirection, LANGUAGE_NAMES } from "@/lib/languages";
import { restartForLanguage } from "@/store/direction-thunks";
import { resumePathOpened } from "@/store/slices/preferences";

/**
 * Announces the restart when the account's language, set on another phone, needs the other
 * direction. After any such restart, reopens the screen that the user was on.
 */
export function DirectionRestart(): ReactNode {
  const { translate, language } = useTranslation();
  const { layoutDirection } = useServices();
  const dispatch = useAppDispatch();
  const router = useRouter();
  const pathname = usePathname();
  const { restartDirection, resumePath } = useAppSelector((state) => state.preferences);
  const [resumePathAtLaunch] = useState(resumePath);
  const direction = getDirection(language);

  useEffect(() => {
    if (resumePathAtLaunch) {
      dispatch(resumePathOpened());
      router.navigate(resumePathAtLaunch);
    }
  }, [dispatch, router, resumePathAtLaunch]);

  if (direction === layoutDirection.getDirection() || direction === restartDirection) {
    return null;
  }
  const restartApp = () => void dispatch(restartForLanguage(pathname));
  return (
    <Sheet title={translate("preferences.restartTitle")} onClose={restartApp}>
      <Text color="muted-foreground">
        {translate("preferences.restartMessage", {
          name: isolateText(LANGUAGE_NAMES[language]),
        })}
      </Text>
      <Button label={translate("preferences.restartNow")} onPress={restartApp} />
    </Sheet>
  );
}
