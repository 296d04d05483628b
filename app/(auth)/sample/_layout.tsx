import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { SampleProvider } from "@/components/sample/sample-provider";

export default function SampleLayout(): ReactNode {
  return (
    <SampleProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SampleProvider>
  );
}
