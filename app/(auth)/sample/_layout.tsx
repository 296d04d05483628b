import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { SampleProvider } from "@/components/sample/sample-provider";
import { STACK_OPTIONS } from "@/constants/navigation";

export default function SampleLayout(): ReactNode {
  return (
    <SampleProvider>
      <Stack screenOptions={STACK_OPTIONS} />
    </SampleProvider>
  );
}
