/**
 * `npm run check:bundles`: exports the Hermes bundles for iOS and Android into dist/, and
 * fails if one holds development code or exceeds its size limit.
 */
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"] as const;
const MAX_BYTECODE_BYTES = 6_400_000;
const MAX_TOTAL_BYTES = 11_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|tests)\//;
const TEST_PASSWORD: string = JSON.parse(readFileSync("dev/test-logins.json", "utf8"))
  .free.password;

type Platform = (typeof PLATFORMS)[number];
type ExportedFiles = { bundle: string; assets: { path: string }[] };

function readOutputFile(filePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, filePath));
}

function getFileSize(filePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, filePath)).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function exportApp(...options: string[]): Record<Platform, ExportedFiles> {
  execFileSync("expo", ["export", "--output-dir", OUTPUT_DIRECTORY, ...options], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
  });
  return JSON.parse(readOutputFile("metadata.json").toString()).fileMetadata;
}

function findSizeErrors(label: string, { bundle, assets }: ExportedFiles): string[] {
  const bytecodeSize = getFileSize(bundle);
  const totalSize = [...new Set(assets.map((asset) => asset.path))].reduce(
    (sum, assetPath) => sum + getFileSize(assetPath),
    bytecodeSize,
  );
  console.log(
    `${label}: ${formatMegabytes(bytecodeSize)} of bytecode, ${formatMegabytes(totalSize)} in all`,
  );
  const isWithinLimits =
    bytecodeSize <= MAX_BYTECODE_BYTES && totalSize <= MAX_TOTAL_BYTES;
  return isWithinLimits
    ? []
    : [
        `${label} exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)} of bytecode or ${formatMegabytes(MAX_TOTAL_BYTES)} in all.`,
      ];
}

function findContentErrors(platform: Platform, { bundle }: ExportedFiles): string[] {
  const sources: string[] = JSON.parse(
    readOutputFile(`${bundle}.map`).toString(),
  ).sources;
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `includes ${source}`);
  if (!sources.includes("/register-app.tsx")) {
    errors.push("has a source map whose paths are not relative to the repository root");
  }
  if (!bundle.endsWith(".hbc")) {
    errors.push("is not Hermes bytecode");
  }
  if (readOutputFile(bundle).includes(TEST_PASSWORD)) {
    errors.push("includes a test login");
  }
  return errors.map((error) => `The ${platform} bundle ${error}.`);
}

// Without source maps, Hermes keeps its debug information in the bytecode, which is then larger.
const errors = findSizeErrors("android", exportApp("--platform", "android").android);
const filesByPlatform = exportApp("--source-maps");
for (const platform of PLATFORMS) {
  errors.push(
    ...findSizeErrors(`${platform} with source maps`, filesByPlatform[platform]),
    ...findContentErrors(platform, filesByPlatform[platform]),
  );
}
errors.forEach((error) => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
