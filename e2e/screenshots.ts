/** `npm run screenshots`: writes every scenario's states to screenshots/<variant>/. */
import { test } from "./support/fixtures";
import { loadScenarios } from "./support/scenarios";

const VARIANTS = {
  light: {},
  dark: { colorScheme: "dark" },
  "hebrew-xl": { language: "he", textSize: "xl" },
  "german-320": { language: "de", textSize: "xl", viewport: { width: 320, height: 640 } },
};

/** Lets sheets finish opening and the companion draw its first frame. */
const SETTLE_TIME_MS = 700;

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ ...options, deviceScaleFactor: 1.5 });
    for (const { name, run } of loadScenarios()) {
      test(name, async ({ api, app, page }) => {
        async function capture(stateName) {
          await page.waitForTimeout(SETTLE_TIME_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
        }
        await run({ api, app, capture });
      });
    }
  });
}
