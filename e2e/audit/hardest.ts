/** `npm run audit:layout:hardest`: the longest words and right-to-left, in the least room. */
import { defineAudit } from "./define-audit";

defineAudit(
  ["de", "he"],
  [
    { width: 320, textSize: "xl", colorScheme: "dark" },
    { width: 320, textSize: "xl", colorScheme: "light" },
  ],
);
