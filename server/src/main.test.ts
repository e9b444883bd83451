import { createTemporaryDatabase } from "@hereabouts/dev/database/databases";
import { GatewayClient } from "@hereabouts/dev/standIns/GatewayClient";
import { startLocalPushRelay } from "@hereabouts/dev/standIns/localPushRelay";
import { createSharedDevice } from "@hereabouts/dev/testing/alertFixtures";
import { TEST_GATEWAY_TOKEN } from "@hereabouts/dev/testing/testServer";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";

let database, relay;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  relay = await startLocalPushRelay();
});
afterAll(async () => {
  await relay.close();
  await database.drop();
});

function spawnServer(overrides) {
  const env = {
    DATABASE_URL: database.url,
    GATEWAY_TOKEN: TEST_GATEWAY_TOKEN,
    SMTP_URL: relay.url.replace("http", "smtp"),
    MAIL_FROM: "no-reply@example.com",
    PORT: "0",
    ...overrides,
  };
  const child = spawn(process.execPath, ["--import", "tsx", "main.ts"], { cwd: import.meta.dirname, env });
  onTestFinished(() => child.kill("SIGKILL"));
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"]) child[name].on("data", (chunk) => (output[name] += chunk));
  return { child, output, exitCode: once(child, "close").then(([code]) => code) };
}

async function expectStartupError(overrides, expectedCause) {
  const { output, exitCode } = spawnServer(overrides);
  expect(await exitCode).toBe(1);
  expect(output.stderr.trimEnd().split("\n")).toEqual([expect.stringContaining(expectedCause)]);
  expect(output.stderr).not.toContain("secret");
}

test("a relay without a bundle id stops the server with one line", () =>
  expectStartupError({ PUSH_RELAY_URL: relay.url }, "IOS_BUNDLE_ID is required when PUSH_RELAY_URL is set"));

test("a port in use stops the server with one line", () =>
  expectStartupError({ PORT: new URL(relay.url).port }, "EADDRINUSE"));

test("an unreachable database stops the server with one line", async () => {
  const closedListener = await startLocalPushRelay();
  const { host } = new URL(closedListener.url);
  await closedListener.close();
  await expectStartupError(
    { DATABASE_URL: `postgres://user:secret@${host}/hereabouts` },
    `Cannot connect to PostgreSQL at ${host}`,
  );
});

test("the server retries an SOS through the relay, and exits on SIGTERM while the relay hangs", async () => {
  const { child, output, exitCode } = spawnServer({ PUSH_RELAY_URL: relay.url, IOS_BUNDLE_ID: "com.example.app" });
  const url = await vi.waitUntil(() => /listening at (http[^"]+)/.exec(output.stdout)?.[1], 40_000);
  const gateway = new GatewayClient(url, TEST_GATEWAY_TOKEN);
  const { owner, device } = await createSharedDevice({ url, gateway });

  relay.mode = "fail";
  await gateway.postReports([{ imei: device.imei, alarms: ["sos"] }]);
  await expect.poll(() => output.stdout).toContain("The relay returned status 503");
  relay.mode = "deliver";
  await expect
    .poll(() => relay.recordedPushes)
    .toMatchObject([{ token: owner.pushToken, notification: { topic: "com.example.app", title: "SOS" } }]);

  relay.mode = "hang";
  const { requestCount } = relay;
  await gateway.postReports([{ imei: device.imei, alarms: ["fall"] }]);
  await expect.poll(() => relay.requestCount).toBe(requestCount + 1);
  child.kill("SIGTERM");
  expect(await exitCode).toBe(0);
  expect(output.stdout).not.toContain(owner.pushToken);
});
