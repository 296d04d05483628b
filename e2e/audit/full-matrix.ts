/** `npm run audit:layout` */
import { translations } from "@/locales";
import type { Language } from "@/store/api/generated";

import { defineAudit } from "./define-audit";

// A theme changes only colours, so only the two extreme layouts need both. Each variant
// differs from the one before in one value, which costs one render.
defineAudit(Object.keys(translations) as Language[], [
  { width: 390, textSize: "large", colorScheme: "light" },
  { width: 390, textSize: "xl", colorScheme: "light" },
  { width: 320, textSize: "xl", colorScheme: "light" },
  { width: 320, textSize: "xl", colorScheme: "dark" },
  { width: 320, textSize: "large", colorScheme: "dark" },
  { width: 320, textSize: "normal", colorScheme: "dark" },
  { width: 390, textSize: "normal", colorScheme: "dark" },
  { width: 390, textSize: "normal", colorScheme: "light" },
]);
