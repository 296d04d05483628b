import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LinkResult } from "@/components/auth/link-result";
import { Screen } from "@/components/ui/screen";
import { useHomePath } from "@/hooks/use-home-path";

export default function SignInLinkScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const homePath = useHomePath();
  if (!token) {
    return <Redirect href={homePath} />;
  }
  return (
    <Screen>
      <LinkResult key={token} token={token} />
    </Screen>
  );
}
