import { test as baseTest, expect } from "@playwright/test";

import { ApiClient } from "./api-client";
import { AppDriver } from "./app-driver";
import { startApiServer, startPreviewServer } from "./servers";

type TestFixtures = {
  language: string;
  textSize: string;
  api: ApiClient;
  app: AppDriver;
};
type WorkerFixtures = { apiUrl: string; previewUrl: string };

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

async function provideServerUrl(server, provide) {
  await provide(server.url);
  await server.stop();
}

// The dev clock is global to a server, so each worker has its own.
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  apiUrl: [
    async ({}, provide) => provideServerUrl(await startApiServer(), provide),
    { scope: "worker", timeout: 120_000 },
  ],
  previewUrl: [
    async ({}, provide) => provideServerUrl(await startPreviewServer(), provide),
    { scope: "worker" },
  ],
  language: ["en", { option: true }],
  textSize: ["normal", { option: true }],
  api: async ({ apiUrl, language, textSize }, provide) => {
    const api = new ApiClient(apiUrl, { language, text_size: textSize });
    await api.setClock(new Date());
    await provide(api);
  },
  app: async ({ page, apiUrl, previewUrl, language, textSize }, provide) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", {
      insets: SAFE_AREA_INSETS,
    });
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.stack));
    await provide(new AppDriver(page, { apiUrl, previewUrl, language, textSize }));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
