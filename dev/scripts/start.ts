/** `npm run dev`: starts the dev server with its jobs, then Expo, and stops both together. */
import { spawn, type ChildProcess } from "node:child_process";
import { networkInterfaces } from "node:os";

import testLogins from "../test-logins.json";
import {
  PYTHON_PATH,
  requirePrerequisites,
  SERVER_DIRECTORY,
  SERVER_PREREQUISITES,
} from "./prerequisites";
import { waitForServer } from "./wait-for-server";

const apiPort = process.env.PORT ?? "8000";
const metroPort = process.env.METRO_PORT ?? "8081";
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill("SIGTERM"));
}

function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap(
    (entries) => entries ?? [],
  );
  const lan = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lan?.address ?? "localhost";
}

function printInstructions(): void {
  const logins = Object.entries(testLogins).map(
    ([name, { email, password }]) => `  ${name.padEnd(9)}${email} / ${password}`,
  );
  console.log(`
Browser preview   http://localhost:${metroPort}
Phone             on the same network, open exp://${getLanAddress()}:${metroPort} or scan the QR code
Dev mailbox       http://localhost:${apiPort}/dev/mail
Test logins
${logins.join("\n")}
`);
}

async function startDevelopment(): Promise<void> {
  requirePrerequisites(SERVER_PREREQUISITES);
  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);

  const server = superviseChild(
    spawn(PYTHON_PATH, ["-m", "dev"], {
      cwd: SERVER_DIRECTORY,
      stdio: ["ignore", "inherit", "inherit"],
      // A phone reaches the API over the local network.
      env: { HOST: "0.0.0.0", ...process.env, PORT: apiPort },
    }),
  );
  await waitForServer(`http://127.0.0.1:${apiPort}`, server);
  printInstructions();
  superviseChild(
    spawn("expo", ["start", "--port", metroPort, ...process.argv.slice(2), "dev"], {
      stdio: "inherit",
      env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    }),
  );
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
  stopChildren();
});
