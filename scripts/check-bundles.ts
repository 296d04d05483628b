/**
 * `npm run check:bundles`: exports the Hermes bundles for iOS and Android into dist/, and
 * fails if one holds development code or exceeds its size limit.
 */
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 6_400_000;
const MAX_TOTAL_BYTES = 11_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|tests)\//;
const TEST_PASSWORD: string = JSON.parse(readFileSync("dev/test-logins.json", "utf8"))
  .free.password;

type PlatformFiles = { bundle: string; assets: { path: string }[] };

function readOutputFile(filePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, filePath));
}

function getFileSize(filePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, filePath)).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function findBundleErrors(platform: string, { bundle, assets }: PlatformFiles): string[] {
  const sources: string[] = JSON.parse(
    readOutputFile(`${bundle}.map`).toString(),
  ).sources;
  const bytecodeSize = getFileSize(bundle);
  const totalSize = [...new Set(assets.map((asset) => asset.path))].reduce(
    (sum, assetPath) => sum + getFileSize(assetPath),
    bytecodeSize,
  );
  console.log(
    `${platform}: ${formatMegabytes(bytecodeSize)} of bytecode, ${formatMegabytes(totalSize)} in all`,
  );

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
  if (bytecodeSize > MAX_BYTECODE_BYTES) {
    errors.push(`exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)} of bytecode`);
  }
  if (totalSize > MAX_TOTAL_BYTES) {
    errors.push(`exceeds ${formatMegabytes(MAX_TOTAL_BYTES)} in all`);
  }
  return errors.map((error) => `The ${platform} export ${error}.`);
}

execFileSync("expo", ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: ["ignore", "ignore", "inherit"],
  env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
});

const filesByPlatform: Record<"ios" | "android", PlatformFiles> = JSON.parse(
  readOutputFile("metadata.json").toString(),
).fileMetadata;
const errors = (["ios", "android"] as const).flatMap((platform) =>
  findBundleErrors(platform, filesByPlatform[platform]),
);
errors.forEach((error) => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
