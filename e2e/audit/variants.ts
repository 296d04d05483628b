import type { Page } from "@playwright/test";

import type { TextSize } from "@/store/api/generated";

export const VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
};

export type Variant = {
  width: keyof typeof VIEWPORTS;
  textSize: TextSize;
  colorScheme: "light" | "dark";
};

/** Runs in the page, so that `notifyPage` can reach the lists that the app listens to. */
function recordMediaQueries() {
  const matchMedia = window.matchMedia.bind(window);
  window["mediaQueryLists"] = [];
  window.matchMedia = (query) => {
    const list = matchMedia(query);
    window["mediaQueryLists"].push(list);
    return list;
  };
}

/** Runs in the page. The server's pages and mail have no store, and so no text size. */
function notifyPage({ textSize, hasThemeChanged }) {
  const store = window["dayleaf"]?.store;
  if (store && store.getState().preferences.textSize !== textSize) {
    store.dispatch({ type: "preferences/textSizeChosen", payload: textSize });
  }
  // Chromium drops its own event when a render reads `matches` before the next frame.
  for (const list of hasThemeChanged ? (window["mediaQueryLists"] ?? []) : []) {
    list.dispatchEvent(new MediaQueryListEvent("change", { matches: list.matches }));
  }
}

/** Returns a function that puts the open page into a variant, without reloading it. */
export async function createVariantSwitch(page: Page, apiUrl: string, initial: Variant) {
  await page.addInitScript(recordMediaQueries);
  // The text size stays off the profile, whose late reply would undo a later variant.
  await page
    .context()
    .route(`${apiUrl}/v1/me`, (route) =>
      route.request().postDataJSON()?.text_size ? route.abort() : route.fallback(),
    );

  let current = initial;
  return async function applyVariant(variant: Variant) {
    const hasThemeChanged = variant.colorScheme !== current.colorScheme;
    if (hasThemeChanged) {
      await page.emulateMedia({ colorScheme: variant.colorScheme });
    }
    if (variant.width !== current.width) {
      await page.setViewportSize(VIEWPORTS[variant.width]);
    }
    await page.evaluate(notifyPage, { textSize: variant.textSize, hasThemeChanged });
    current = variant;
  };
}
