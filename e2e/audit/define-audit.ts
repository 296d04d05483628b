import type { Page } from "@playwright/test";

import type { Language, TextSize } from "@/store/api/generated";

import { expect, test } from "../support/fixtures";
import { loadScenarios } from "../support/scenarios";
import { Catalog } from "./catalog";
import { inspectPage, waitForStableSnapshot } from "./inspect-page";

const VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
};

const SCENARIO_TIMEOUT_MS = 600_000;

type Variant = {
  width: keyof typeof VIEWPORTS;
  textSize: TextSize;
  colorScheme: "light" | "dark";
};

/** Runs in the page. The server's web pages have no store, and so no text size. */
function chooseTextSize(textSize: TextSize) {
  window["dayleaf"]?.store.dispatch({
    type: "preferences/textSizeChosen",
    payload: textSize,
  });
}

async function applyVariant(page: Page, { width, textSize, colorScheme }: Variant) {
  await Promise.all([
    page.setViewportSize(VIEWPORTS[width]),
    page.emulateMedia({ colorScheme }),
    page.evaluate(chooseTextSize, textSize),
  ]);
}

/** Keeps the text size off the profile, whose late reply would undo a later variant. */
function blockTextSizeSync(page: Page, apiUrl: string) {
  return page
    .context()
    .route(`${apiUrl}/v1/me`, (route) =>
      route.request().postDataJSON()?.text_size ? route.abort() : route.fallback(),
    );
}

/**
 * Declares a test for each scenario in each of `languages`. Every captured state is
 * inspected in each of `variants`, in place; the scenario itself runs in the last one.
 */
export function defineAudit(languages: readonly Language[], variants: Variant[]) {
  const { width, textSize, colorScheme } = variants.at(-1);
  for (const language of languages) {
    test.describe(`[${language}]`, () => {
      test.use({ language, textSize, colorScheme, viewport: VIEWPORTS[width] });
      test.describe.configure({ timeout: SCENARIO_TIMEOUT_MS });
      for (const { name, run } of loadScenarios()) {
        test(name, async ({ api, app, page }) => {
          const catalog = new Catalog(language);
          const report: string[] = [];
          async function capture(stateName: string) {
            await waitForStableSnapshot(page);
            for (const variant of variants) {
              await applyVariant(page, variant);
              const context = [stateName, language, ...Object.values(variant)].join(" ");
              const defects = await inspectPage(page, catalog);
              report.push(...defects.map((defect) => `${context} | ${defect}`));
            }
          }
          await blockTextSizeSync(page, api.url);
          await run({ api, app, capture });
          expect(report.length, `Layout defects:\n${report.join("\n")}`).toBe(0);
        });
      }
    });
  }
}
