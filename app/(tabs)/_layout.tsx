import { Tabs } from "expo-router";
import type { ReactNode } from "react";

import { TabBar } from "@/components/app/tab-bar";
import { useInvitationRedirect } from "@/hooks/use-invitation-redirect";

export default function TabsLayout(): ReactNode {
  useInvitationRedirect();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
