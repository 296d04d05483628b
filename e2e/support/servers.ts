import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";

import { PYTHON_PATH, SERVER_DIRECTORY } from "@/dev/scripts/prerequisites";
import { waitForServer } from "@/dev/scripts/wait-for-server";

const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dev/dist");

async function listenOnFreePort(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

export async function startPreviewServer() {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}

/** Starts the real dev server on a database of its own. */
export async function startApiServer() {
  const portProbe = createServer();
  const port = await listenOnFreePort(portProbe);
  await once(portProbe.close(), "close");

  const serverProcess = spawn(PYTHON_PATH, ["-m", "dev.temporary_server"], {
    cwd: SERVER_DIRECTORY,
    stdio: ["pipe", "ignore", "inherit"],
    env: { ...process.env, HOST: "127.0.0.1", PORT: String(port), LOG_LEVEL: "WARNING" },
  });
  const url = `http://127.0.0.1:${port}`;
  await waitForServer(url, serverProcess);
  return {
    url,
    async stop() {
      serverProcess.stdin.end();
      await once(serverProcess, "exit");
    },
  };
}
