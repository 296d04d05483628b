/**
 * Generates both native projects in a temporary copy of the app and checks them.
 * Nothing is compiled, so this needs neither Xcode nor the Android SDK.
 */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");

function runCommand(directory: string, command: string, ...args: string[]): string {
  return execFileSync(command, args, {
    cwd: directory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
  });
}

function copyApp(projectDirectory: string): void {
  const fileNames = runCommand(
    ROOT_DIRECTORY,
    "git",
    ...["ls-files", "-z", "--cached", "--others", "--exclude-standard", ":!server"],
  ).split("\0");
  for (const fileName of fileNames.filter(Boolean)) {
    const sourcePath = path.join(ROOT_DIRECTORY, fileName);
    if (existsSync(sourcePath)) cpSync(sourcePath, path.join(projectDirectory, fileName));
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
}

function assertFileMatches(
  projectDirectory: string,
  fileName: string,
  pattern: RegExp,
): void {
  const content = readFileSync(path.join(projectDirectory, fileName), "utf8");
  assert.ok(pattern.test(content), `${fileName} does not match ${pattern}`);
}

function assertAutolinked(
  projectDirectory: string,
  platform: string,
  className: string,
): void {
  const resolvedModules = runCommand(
    projectDirectory,
    "npx",
    ...[
      "--no",
      "--",
      "expo-modules-autolinking",
      "resolve",
      "--json",
      "--platform",
      platform,
    ],
  );
  assert.ok(
    resolvedModules.includes(`"${className}"`),
    `autolinking for ${platform} does not list ${className}`,
  );
}

function checkStoreBilling(projectDirectory: string): void {
  assertFileMatches(projectDirectory, "ios/Podfile", /use_expo_modules!/);
  assertAutolinked(projectDirectory, "apple", "AppStoreBillingModule");
  assertFileMatches(projectDirectory, "android/settings.gradle", /useExpoModules\(\)/);
  assertAutolinked(
    projectDirectory,
    "android",
    "app.dayleaf.storebilling.PlayBillingModule",
  );
}

function checkIosWidget(projectDirectory: string): void {
  assertAutolinked(projectDirectory, "apple", "WidgetsModule");
  assertFileMatches(
    projectDirectory,
    "ios/ExpoWidgetsTarget/StreakWidget.swift",
    /systemSmall/,
  );
  for (const target of ["Dayleaf", "ExpoWidgetsTarget"]) {
    assertFileMatches(
      projectDirectory,
      `ios/${target}/${target}.entitlements`,
      /group\.app\.dayleaf/,
    );
  }
}

function checkAndroidWidget(projectDirectory: string): void {
  const sourceDirectory = path.join(projectDirectory, "android/app/src/main");
  assertFileMatches(
    sourceDirectory,
    "AndroidManifest.xml",
    /receiver android:name="\.widget\.StreakWidget"/,
  );
  assertFileMatches(
    sourceDirectory,
    "java/app/dayleaf/widget/StreakWidget.java",
    /AlarmManager/,
  );
}

const CHECKS = [checkAndroidWidget, checkIosWidget, checkStoreBilling];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "dayleaf-prebuild-"));
try {
  copyApp(projectDirectory);
  runCommand(projectDirectory, "npx", "--no", "--", "expo", "prebuild", "--no-install");
  for (const check of CHECKS) {
    check(projectDirectory);
    console.log(`${check.name} passed`);
  }
} finally {
  rmSync(projectDirectory, { recursive: true });
}
