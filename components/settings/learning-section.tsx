import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { LanguageSheet } from "@/components/preferences/language-sheet";
import { TextSizeSheet } from "@/components/preferences/text-size-sheet";
import { Row, RowGroup, SwitchRow } from "@/components/ui/row";
import { SectionTitle } from "@/components/ui/screen-header";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useTranslation } from "@/hooks/use-translation";
import { LANGUAGE_NAMES } from "@/lib/languages";
import { settingsChanged } from "@/store/slices/session";

const MAX_LISTED_TOPIC_COUNT = 3;

export function LearningSection(): ReactNode {
  const { translate, language } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const textSize = useAppSelector((state) => state.preferences.textSize);
  const profile = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<"language" | "textSize" | null>(null);
  const topicNames = profile.topic_keys.map((key) => translate(`topics.${key}`));
  return (
    <>
      <SectionTitle title={translate("settings.learning")} />
      <RowGroup>
        <Row
          icon="grid"
          label={translate("settings.topics")}
          detail={
            topicNames.length > MAX_LISTED_TOPIC_COUNT
              ? translate("settings.topicCount", { total: topicNames.length })
              : topicNames.join(", ")
          }
          onPress={() => router.navigate("/account/topics")}
        />
        <Row
          icon="globe-outline"
          label={translate("preferences.language")}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet("language")}
        />
        <Row
          icon="text"
          label={translate("preferences.textSize")}
          detail={translate(`preferences.textSizes.${textSize}`)}
          onPress={() => setOpenSheet("textSize")}
        />
        <SwitchRow
          icon="volume-high"
          label={translate("settings.autoplay")}
          detail={translate("settings.autoplayDetail")}
          isOn={profile.audio_autoplay}
          onChange={(isOn) => dispatch(settingsChanged({ audio_autoplay: isOn }))}
        />
      </RowGroup>
      {openSheet === "language" && <LanguageSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === "textSize" && <TextSizeSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
