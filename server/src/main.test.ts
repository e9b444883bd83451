import { createTemporaryDatabase } from "@hereabouts/dev/database/databases";
import { startLocalPushRelay } from "@hereabouts/dev/standIns/localPushRelay";
import { createSharedDevice } from "@hereabouts/dev/testing/alertFixtures";
import { startServerProcess } from "@hereabouts/dev/testing/productionProcess";
import { TEST_GATEWAY_TOKEN } from "@hereabouts/dev/testing/testServer";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";

let database, relay;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  relay = await startLocalPushRelay();
});
afterEach(async () => {
  await relay.close();
  await database.drop();
});

async function startServer() {
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    PUSH_RELAY_URL: relay.url,
    IOS_BUNDLE_ID: "com.example.app",
  });
  onTestFinished(() => server.kill("SIGKILL"));
  return server;
}

async function expectStartupError(overrides, expectedCause) {
  const env = {
    DATABASE_URL: database.url,
    GATEWAY_TOKEN: TEST_GATEWAY_TOKEN,
    SMTP_URL: relay.url.replace("http", "smtp"),
    MAIL_FROM: "no-reply@example.com",
    PORT: "0",
    ...overrides,
  };
  const options = { cwd: import.meta.dirname, env: { ...process.env, ...env }, timeout: 50_000 };
  const { code, stderr } = await promisify(execFile)(process.execPath, ["--import", "tsx", "main.ts"], options).catch(
    (error) => error,
  );
  expect(code).toBe(1);
  expect(stderr.trimEnd().split("\n")).toEqual([expect.stringContaining(expectedCause)]);
  expect(stderr).not.toContain("secret");
}

/** Posts a low battery level, which is never repeated, and waits until its push hangs in the relay. */
async function startHangingPush(server, device) {
  relay.mode = "hang";
  const { requestCount } = relay;
  await server.gateway.postReports([{ imei: device.imei, batteryPct: 10 }]);
  await expect.poll(() => relay.requestCount).toBeGreaterThan(requestCount);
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
  const server = await startServer();
  const { owner, device } = await createSharedDevice(server);
  relay.mode = "fail";
  await server.gateway.postReports([{ imei: device.imei, alarms: ["sos"] }]);
  await expect.poll(server.getLog).toContain("The relay returned status 503");
  relay.mode = "deliver";
  await expect
    .poll(() => relay.recordedPushes)
    .toMatchObject([{ token: owner.pushToken, notification: { topic: "com.example.app", title: "SOS" } }]);

  await startHangingPush(server, device);
  expect(await server.kill("SIGTERM")).toBe(0);
  expect(server.getLog()).not.toContain(owner.pushToken);
});

test("a push in flight during SIGKILL is sent within 2 minutes of the restart", { timeout: 240_000 }, async () => {
  const server = await startServer();
  const { owner, device } = await createSharedDevice(server);
  await startHangingPush(server, device);
  await server.kill("SIGKILL");
  relay.mode = "deliver";
  await startServer();
  await expect.poll(() => relay.recordedPushes, { timeout: 120_000 }).toMatchObject([{ token: owner.pushToken }]);
});
