import type { ReactNode } from "react";

import { PremiumSheet } from "@/components/premium/premium-sheet";
import { useGoBack } from "@/hooks/use-go-back";
import { useModalQueue } from "@/hooks/use-modal-queue";

export default function PremiumRoute(): ReactNode {
  // The navigator presents this route as a modal, so other sheets must wait for it.
  useModalQueue();
  return <PremiumSheet onClose={useGoBack()} />;
}
