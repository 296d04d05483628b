import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { AuthHeading } from "@/components/auth/auth-heading";
import { ReminderTimeButton } from "@/components/onboarding/reminder-time-button";
import { TopicGrid } from "@/components/onboarding/topic-grid";
import { SignOutSheet } from "@/components/settings/sign-out-sheet";
import { Button } from "@/components/ui/button";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useTranslation } from "@/hooks/use-translation";
import { formatEmail } from "@/lib/account-inputs";
import type { TopicKey } from "@/store/api/generated";

export default function TopicPickerScreen(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const [topicKeys, setTopicKeys] = useState<TopicKey[]>([]);
  const [reminderTime, setReminderTime] = useState(user.reminder_time);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function openProfileStep(): void {
    const params = { topics: topicKeys.join(), reminderTime };
    router.navigate({ pathname: "/onboarding/profile", params });
  }

  return (
    <Screen
      footer={
        <ScreenFooter className="border-t border-border">
          <ReminderTimeButton time={reminderTime} onChange={setReminderTime} />
          <Button
            label={translate("common.continue")}
            isDisabled={topicKeys.length === 0}
            onPress={openProfileStep}
          />
        </ScreenFooter>
      }
    >
      <AuthHeading
        title={translate("onboarding.topicsTitle")}
        message={translate("onboarding.topicsMessage")}
      />
      <TopicGrid selectedKeys={topicKeys} onChange={setTopicKeys} />
      <Text variant="caption" color="muted-foreground" isCentered className="pt-2">
        {translate("auth.signedInAs", { email: formatEmail(user.email) })}
      </Text>
      <Button
        label={translate("settings.signOut")}
        variant="link"
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
