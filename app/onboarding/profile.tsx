import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProfileForm } from "@/components/onboarding/profile-form";
import { TOPIC_KEYS } from "@/constants/topics";

export default function OnboardingProfileScreen(): ReactNode {
  const { topics = "", reminderTime } = useLocalSearchParams<{
    topics?: string;
    reminderTime?: string;
  }>();
  const topicKeys = TOPIC_KEYS.filter((key) => topics.split(",").includes(key));
  if (topicKeys.length === 0 || !reminderTime) {
    return <Redirect href="/onboarding" />;
  }
  return <ProfileForm topicKeys={topicKeys} reminderTime={reminderTime} />;
}
