import type { Language } from "@/store/api/generated";

import { test } from "../support/fixtures";
import { loadScenarios } from "../support/scenarios";
import { Catalog } from "./catalog";
import { inspectPage, waitForStableSnapshot } from "./inspect-page";
import { DEFECT_ANNOTATION_TYPE } from "./reporter";
import type { Snapshot } from "./snapshot";
import { createVariantSwitch, VIEWPORTS, type Variant } from "./variants";

const SCENARIO_TIMEOUT_MS = 300_000;

/** Equal for two states that differ only in their scroll position. */
function getFingerprint({ texts, accessibilityLabels }: Snapshot) {
  const appearances = texts.map(({ content, color, backgrounds }) => [
    content,
    color,
    backgrounds,
  ]);
  return JSON.stringify([appearances, accessibilityLabels]);
}

/**
 * Declares a test for each scenario in each of `languages`. Every captured state is
 * inspected in each of `variants`, in place; the scenario itself runs in the last one.
 */
export function defineAudit(languages: readonly Language[], variants: Variant[]) {
  const baseVariant = variants.at(-1);
  const { width, textSize, colorScheme } = baseVariant;
  for (const language of languages) {
    test.describe(`[${language}]`, () => {
      test.use({ language, textSize, colorScheme, viewport: VIEWPORTS[width] });
      test.describe.configure({ timeout: SCENARIO_TIMEOUT_MS });
      for (const { name, run } of loadScenarios()) {
        test(name, async ({ api, app, page }, { annotations }) => {
          const catalog = new Catalog(language);
          const applyVariant = await createVariantSwitch(page, api.url, baseVariant);
          let previousFingerprint = "";

          async function capture(stateName: string) {
            const fingerprint = getFingerprint(await waitForStableSnapshot(page));
            if (fingerprint === previousFingerprint) {
              return;
            }
            previousFingerprint = fingerprint;
            for (const variant of variants) {
              await applyVariant(variant);
              const context = [stateName, language, ...Object.values(variant)].join(" ");
              for (const defect of await inspectPage(page, catalog)) {
                const description = `${context} | ${defect}`;
                annotations.push({ type: DEFECT_ANNOTATION_TYPE, description });
              }
            }
          }
          await run({ api, app, capture });
        });
      }
    });
  }
}
