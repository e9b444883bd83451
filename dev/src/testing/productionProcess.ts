import { MINUTE_MS } from "@hereabouts/contract";
import getPort from "get-port";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { connect } from "node:net";
import { setTimeout } from "node:timers/promises";
import { GatewayClient } from "../standIns/GatewayClient";
import type { ApiEndpoint } from "./fixtures";
import { TEST_GATEWAY_TOKEN } from "./testServer";

/** Environment variables. */
export type Settings = Record<string, string>;

export interface ProductionProcess {
  pid: number;
  /** Includes the ports. Passing these settings again restarts the program at the same address. */
  settings: Settings;
  /** Returns stdout and stderr so far. */
  getLog(): string;
  /** Sends `signal` and waits for the exit. Resolves to the exit code, or to null if the signal ended the process. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

export type ServerProcess = ProductionProcess & ApiEndpoint;
export type GatewayProcess = ProductionProcess & { watchPort: number; eviewPort: number };

const HOST = "127.0.0.1";
const STARTUP_TIMEOUT_MS = MINUTE_MS;
const POLL_INTERVAL_MS = 50;

async function findFreePort(): Promise<string> {
  return String(await getPort({ host: HOST }));
}

function isListening(port: string): Promise<boolean> {
  const socket = connect(Number(port), HOST);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Returns the arguments that `npm start` passes to Node in `directory`. */
async function readStartArguments(directory: URL): Promise<string[]> {
  const manifest = await readFile(new URL("package.json", directory), "utf8");
  const words = (JSON.parse(manifest) as { scripts: { start: string } }).scripts.start.split(" ");
  return words.slice(words.indexOf("node") + 1);
}

async function startProcess(workspace: string, settings: Settings, ports: string[]): Promise<ProductionProcess> {
  const directory = new URL(`../../../${workspace}/`, import.meta.url);
  const child = spawn(process.execPath, await readStartArguments(directory), {
    cwd: directory,
    env: { ...process.env, ...settings },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let log = "";
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (text) => (log += text));
  const killOnParentExit = (): boolean => child.kill("SIGKILL");
  process.once("exit", killOnParentExit);
  const closed = once(child, "close").finally(() => process.off("exit", killOnParentExit));
  const kill: ProductionProcess["kill"] = async (signal = "SIGTERM") => {
    child.kill(signal);
    await closed;
    return child.exitCode;
  };

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while ((await Promise.all(ports.map(isListening))).includes(false)) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      throw new Error(`The ${workspace} did not start, exit code ${await kill("SIGKILL")}: ${log}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { pid: child.pid as number, settings, getLog: () => log, kill };
}

/** Starts server/src/main.ts and waits until it listens. `overrides` must contain DATABASE_URL. */
export async function startServerProcess(overrides: Settings): Promise<ServerProcess> {
  const settings = {
    HOST,
    PORT: await findFreePort(),
    GATEWAY_TOKEN: TEST_GATEWAY_TOKEN,
    // Nothing listens on this port.
    SMTP_URL: `smtp://${HOST}:${await findFreePort()}`,
    MAIL_FROM: "no-reply@example.com",
    PUSH_RELAY_URL: "",
    ...overrides,
  };
  const url = `http://${HOST}:${settings.PORT}`;
  const gateway = new GatewayClient(url, settings.GATEWAY_TOKEN);
  return { ...(await startProcess("server", settings, [settings.PORT])), url, gateway };
}

/** Starts gateway/src/main.ts and waits until it listens. `overrides` must contain API_URL. */
export async function startGatewayProcess(overrides: Settings): Promise<GatewayProcess> {
  const settings = {
    HOST,
    WATCH_PORT: await findFreePort(),
    EVIEW_PORT: await findFreePort(),
    GATEWAY_TOKEN: TEST_GATEWAY_TOKEN,
    ...overrides,
  };
  const gatewayProcess = await startProcess("gateway", settings, [settings.WATCH_PORT, settings.EVIEW_PORT]);
  return { ...gatewayProcess, watchPort: Number(settings.WATCH_PORT), eviewPort: Number(settings.EVIEW_PORT) };
}
