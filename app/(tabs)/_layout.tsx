import { Tabs } from "expo-router";
import type { ReactNode } from "react";

import { TabBar } from "@/components/app/tab-bar";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
