import { readdirSync } from "node:fs";
import path from "node:path";

import type { ApiClient } from "./api-client";
import type { AppDriver } from "./app-driver";

type ScenarioContext = {
  api: ApiClient;
  app: AppDriver;
  /** Records the screen as it is now, under a name that is unique in the project. */
  capture: (stateName: string) => Promise<void>;
};

/** Walks through screens in any language, and captures each state on the way. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;

const SCENARIO_DIRECTORY = path.resolve(__dirname, "../scenarios");

/** Returns the `scenarios` of every file in e2e/scenarios, named `<file>: <scenario>`. */
export function loadScenarios() {
  return readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- tests must be declared synchronously
    const scenarios: Scenarios = require(`../scenarios/${fileName}`).scenarios;
    return Object.entries(scenarios).map(([name, run]) => ({
      name: `${path.parse(fileName).name}: ${name}`,
      run,
    }));
  });
}
