import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTranslation } from "@/hooks/use-translation";
import type { PurchaseOutcome } from "@/store/purchase-thunks";

const NOTICE_KINDS = {
  cancelled: "info",
  notFound: "info",
  pending: "warning",
  unconfirmed: "warning",
  ownedByOtherAccount: "warning",
  invalid: "error",
  refused: "error",
  unreachable: "error",
} as const;

export function OutcomeNotice({
  outcome,
}: {
  outcome: PurchaseOutcome | null;
}): ReactNode {
  const { translate } = useTranslation();
  const notice =
    outcome && outcome !== "subscribed"
      ? { kind: NOTICE_KINDS[outcome], message: translate(`premium.outcomes.${outcome}`) }
      : null;
  // Notice announces errors itself.
  useAnnouncement(notice?.kind === "error" ? null : notice?.message);
  return (
    notice && <Notice {...notice} icon={outcome === "pending" ? "time" : undefined} />
  );
}
