import type { ChildProcess } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 200;

/** Resolves once `apiUrl` is healthy. Rejects if `serverProcess` exits first. */
export async function waitForServer(
  apiUrl: string,
  serverProcess: ChildProcess,
): Promise<void> {
  while (serverProcess.exitCode === null && serverProcess.signalCode === null) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The server exited before ${apiUrl}/health answered.`);
}
