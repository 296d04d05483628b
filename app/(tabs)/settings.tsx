import type { ReactNode } from "react";

import { PremiumRow } from "@/components/premium/premium-row";
import { AboutSection } from "@/components/settings/about-section";
import { AccountSection } from "@/components/settings/account-section";
import { LeagueSection } from "@/components/settings/league-section";
import { LearningSection } from "@/components/settings/learning-section";
import { ProfileSection } from "@/components/settings/profile-section";
import { ReminderSection } from "@/components/settings/reminder-section";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-header";
import { useTranslation } from "@/hooks/use-translation";

export default function SettingsScreen(): ReactNode {
  const { translate } = useTranslation();
  return (
    <Screen isTab>
      <ScreenTitle title={translate("settings.title")} />
      <ProfileSection />
      <PremiumRow />
      <LearningSection />
      <ReminderSection />
      <LeagueSection />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
