import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { STACK_OPTIONS } from "@/constants/navigation";

export const unstable_settings = { anchor: "welcome" };

export default function AuthLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
