/** `npm run check:translations`: fails on a missing or unused key or a mismatched placeholder. */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { translations } from "@/locales";
import openApi from "@/server/openapi.json";

import { findTranslationErrors } from "./translation-errors";

const SOURCE_DIRECTORIES = [
  "app",
  "components",
  "constants",
  "hooks",
  "lib",
  "services",
  "store",
  "widgets",
];

const sourceText = execFileSync(
  "git",
  ["ls-files", "--cached", "--others", "--exclude-standard", ...SOURCE_DIRECTORIES],
  { encoding: "utf8" },
)
  .split("\n")
  .filter((filePath) => /\.tsx?$/.test(filePath))
  .map((filePath) => readFileSync(filePath, "utf8"))
  .join("\n");

const errors = findTranslationErrors({
  translations,
  sourceText,
  serverErrorCodes: openApi.components.schemas.ErrorCode.enum,
});
errors.forEach((error) => console.error(error));
console.log(`Translations: ${errors.length} errors.`);
process.exitCode = errors.length > 0 ? 1 : 0;
