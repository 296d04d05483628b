import type { ReactNode } from "react";

import { PremiumSheet } from "@/components/premium/premium-sheet";
import { useGoBack } from "@/hooks/use-go-back";

export default function PremiumRoute(): ReactNode {
  return <PremiumSheet onClose={useGoBack()} />;
}
