import type { Page } from "@playwright/test";

import type { Catalog } from "./catalog";
import { findDefects } from "./rules";
import { takeSnapshot, type Snapshot } from "./snapshot";

const STABILITY_INTERVAL_MS = 250;
/** Bounds the wait on a screen that never stops changing, such as one with a countdown. */
const MAX_STABILITY_CHECK_COUNT = 20;

/** Runs in the page. `onLayout` reports a frame after a render, and then renders again. */
async function waitForRender() {
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}

/** JSON crosses the protocol many times faster than Playwright's own serialization. */
function readSnapshotJson(page: Page): Promise<string> {
  return page.evaluate(
    `(${waitForRender})().then(() => JSON.stringify((${takeSnapshot})()))`,
  );
}

/** Returns the page's snapshot once two in succession are equal. */
export async function waitForStableSnapshot(page: Page): Promise<Snapshot> {
  let json = await readSnapshotJson(page);
  for (let checkIndex = 0; checkIndex < MAX_STABILITY_CHECK_COUNT; checkIndex += 1) {
    const previousJson = json;
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    json = await readSnapshotJson(page);
    if (json === previousJson) {
      break;
    }
  }
  return JSON.parse(json);
}

/** Returns the page's defects, except those that a transition shows only in passing. */
export async function inspectPage(page: Page, catalog: Catalog) {
  const defects = findDefects(JSON.parse(await readSnapshotJson(page)), catalog);
  return defects.length === 0
    ? defects
    : findDefects(await waitForStableSnapshot(page), catalog);
}
