import { SECOND_MS } from "@hereabouts/contract";
import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Backend } from "./startBackend";

const POLL_INTERVAL_MS = 200;
const STOP_TIMEOUT_MS = 5 * SECOND_MS;

/** Expo's development server for the browser preview. */
export class PreviewProcess {
  readonly url: string;
  /** Resolves when the process has exited. */
  readonly exited: Promise<unknown>;
  private readonly child: ChildProcess;

  constructor(port: number, backend: Pick<Backend, "url" | "controlUrl">) {
    this.url = `http://localhost:${port}`;
    const expoPath = createRequire(import.meta.url).resolve("expo/bin/cli");
    this.child = spawn(process.execPath, [expoPath, "start", "--web", "--localhost", "--port", String(port)], {
      cwd: join(import.meta.dirname, "../.."),
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        BROWSER: "none",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_PUBLIC_API_URL: backend.url,
        EXPO_PUBLIC_CONTROL_URL: backend.controlUrl,
      },
    });
    this.exited = once(this.child, "exit");
  }

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Resolves when the server answers or the process has exited. */
  async waitUntilListening(): Promise<void> {
    while (this.isRunning && !(await fetch(`${this.url}/status`).catch(() => null))) await sleep(POLL_INTERVAL_MS);
  }

  async close(): Promise<void> {
    this.child.kill("SIGTERM");
    const killTimer = setTimeout(() => this.child.kill("SIGKILL"), STOP_TIMEOUT_MS);
    await this.exited;
    clearTimeout(killTimer);
  }
}
