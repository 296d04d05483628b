import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/scripts/prerequisites";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // Each worker runs a dev server and a browser.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: [["list"], ["./e2e/audit/reporter.ts"]],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--autoplay-policy=no-user-gesture-required"],
    },
  },
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.ts" },
    { name: "benchmark", testMatch: "benchmark.ts" },
    { name: "layout-audit", testMatch: "audit/full-matrix.ts" },
    { name: "layout-audit-hardest", testMatch: "audit/hardest.ts" },
  ],
});
