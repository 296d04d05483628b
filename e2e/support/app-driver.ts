import type { Page } from "@playwright/test";

import { PREVIEW_STORAGE_KEYS } from "@/dev/preview/storage-keys";
import { createTranslate, type TranslationValues } from "@/lib/i18n";
import { getDirection } from "@/lib/languages";
import type { TranslationKey } from "@/locales";

import type { Account } from "./api-client";

/** redux-persist stores each field as JSON inside a JSON object. */
function serializeSlice(state) {
  const fields = Object.entries(state).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  return JSON.stringify(Object.fromEntries(fields));
}

/** Drives the browser preview. Locators take translation keys, so they work in any language. */
export class AppDriver {
  readonly translate;

  constructor(
    readonly page: Page,
    private readonly options: { apiUrl: string; previewUrl: string; language; textSize },
  ) {
    this.translate = createTranslate(options.language);
  }

  /** Installs the app afresh, signed in to `account` if given, and opens `path`. */
  async launch(account: Account | null = null, path = "/") {
    const { apiUrl, previewUrl, language, textSize } = this.options;
    const storedValues = {
      [PREVIEW_STORAGE_KEYS.apiUrl]: apiUrl,
      [PREVIEW_STORAGE_KEYS.direction]: getDirection(language),
      "persist:preferences": serializeSlice({
        language,
        textSize,
        isLanguageUnsynced: false,
        isTextSizeUnsynced: false,
        restartDirection: null,
        resumePath: null,
      }),
      ...(account && {
        [PREVIEW_STORAGE_KEYS.token]: account.session_token,
        "persist:session": serializeSlice({ user: account.user }),
      }),
    };
    // A static file gives access to the origin's storage without starting the app.
    await this.page.goto(`${previewUrl}/metadata.json`);
    await this.page.evaluate((values) => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, storedValues);
    await this.openPath(path);
  }

  /** Starts the app again at `path`, with what it has stored. */
  async openPath(path = "/") {
    await this.page.goto(this.options.previewUrl + path);
  }

  getText(key: TranslationKey, values?: TranslationValues) {
    return this.page
      .getByText(this.translate(key, values), { exact: true })
      .filter({ visible: true });
  }

  getControl(role, key: TranslationKey, values?: TranslationValues) {
    return this.page.getByRole(role, { name: this.translate(key, values), exact: true });
  }

  getButton(key: TranslationKey, values?: TranslationValues) {
    return this.getControl("button", key, values);
  }

  /** Finds a row by its label, whatever its detail. */
  getRow(key: TranslationKey) {
    return this.page.getByRole("button").filter({ has: this.getText(key) });
  }

  async openTab(tab: "home" | "progress" | "league" | "friends" | "settings") {
    await this.getControl("tab", `common.tabs.${tab}`).click();
  }

  /** Cuts or restores the API and tells the app. The preview's own files keep loading. */
  async setOnline(isOnline: boolean) {
    const apiPattern = `${this.options.apiUrl}/**`;
    await (isOnline
      ? this.page.unroute(apiPattern)
      : this.page.route(apiPattern, (route) => route.abort()));
    const overrideNetworkState = (value) => {
      Object.defineProperty(navigator, "onLine", { value, configurable: true });
      window.dispatchEvent(new Event(value ? "online" : "offline"));
    };
    await this.page.addInitScript(overrideNetworkState, isOnline);
    await this.page.evaluate(overrideNetworkState, isOnline);
  }

  /** Replaces one API path's reply, for states that the server does not reach on demand. */
  async stubResponse(path: string, json, status = 200) {
    await this.page.route(this.options.apiUrl + path, (route) =>
      route.fulfill({ status, json, headers: { "Access-Control-Allow-Origin": "*" } }),
    );
  }

  /** Leaves requests to one API path unanswered, for loading states. */
  async stallResponse(path: string) {
    await this.page.route(this.options.apiUrl + path, () => {});
  }
}
