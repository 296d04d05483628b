import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

export const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

const MAC_BROWSER_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function findOnPath(name: string): string | undefined {
  return process.env.PATH?.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);
}

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"].map(findOnPath).find(Boolean) ??
    MAC_BROWSER_PATHS.find(existsSync)
  );
}

function runPython(...pythonArguments: string[]): boolean {
  return spawnSync(PYTHON_PATH, pythonArguments, { cwd: SERVER_DIRECTORY }).status === 0;
}

type Prerequisite = { isMet: () => boolean; errorMessage: string };

export const SERVER_PREREQUISITES: Prerequisite[] = [
  {
    isMet: () => runPython("-c", "import fastapi, pytest"),
    errorMessage:
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt",
  },
  {
    isMet: () => runPython("-m", "dev.check_database"),
    errorMessage:
      "PostgreSQL is not usable. Start it, and give your role CREATEDB or set DATABASE_URL to a role that has it.",
  },
  {
    isMet: () => findOnPath("espeak-ng") !== undefined,
    errorMessage: "eSpeak NG is missing. Install the espeak-ng package.",
  },
];

export const BROWSER_PREREQUISITE: Prerequisite = {
  isMet: () => findChromium() !== undefined,
  errorMessage:
    "Chromium is missing. Install it, or set CHROMIUM_PATH to a Chrome executable.",
};

/** Exits with the error message of the first unmet prerequisite. */
export function requirePrerequisites(prerequisites: Prerequisite[]): void {
  const unmet = prerequisites.find(({ isMet }) => !isMet());
  if (unmet) {
    console.error(unmet.errorMessage);
    process.exit(1);
  }
}
