import { useState, type ReactNode } from "react";

import { TopicGrid } from "@/components/onboarding/topic-grid";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/use-go-back";
import { useProfileEditor } from "@/hooks/use-profile-editor";
import { useTranslation } from "@/hooks/use-translation";

export default function TopicsScreen(): ReactNode {
  const { translate } = useTranslation();
  const goBack = useGoBack();
  const { profile, saveProfile, isSaving, error } = useProfileEditor();
  const [topicKeys, setTopicKeys] = useState(profile.topic_keys);

  async function saveTopics(): Promise<void> {
    if (await saveProfile({ topic_keys: topicKeys })) {
      goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={translate("settings.topics")} />}
      footer={
        <ScreenFooter className="border-t border-border">
          <ErrorNotice error={error} />
          <Button
            label={translate("common.save")}
            isDisabled={topicKeys.length === 0}
            isLoading={isSaving}
            onPress={saveTopics}
          />
        </ScreenFooter>
      }
    >
      <Text color="muted-foreground">{translate("settings.topicsMessage")}</Text>
      <TopicGrid selectedKeys={topicKeys} onChange={setTopicKeys} />
    </Screen>
  );
}
