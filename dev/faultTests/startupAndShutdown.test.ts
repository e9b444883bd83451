import { DAY_MS } from "@hereabouts/contract";
import { connectDatabase } from "@hereabouts/server/database/connection";
import { createLogger } from "@hereabouts/server/logger";
import getPort from "get-port";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";
import { GatewayClient } from "../src/standIns/GatewayClient";
import { startLocalInbox } from "../src/standIns/localInbox";
import { createTestDevice, createTestUser, HOME_POSITION } from "../src/testing/fixtures";
import { createTimedFix, formatRange, storeFixes } from "../src/testing/historyData";
import { startServerProcess } from "../src/testing/productionProcess";
import { openStream } from "../src/testing/streamClient";
import { openRawConnection } from "../src/testing/testGateway";
import { TEST_GATEWAY_TOKEN } from "../src/testing/testServer";
import { closeAfterTest, connectTestClient, createTestDatabase } from "./support/deployment";
import { SosSource } from "./support/reportSources";
import {
  FAULT_TEST_OPTIONS,
  waitForAcknowledgements,
  waitForAssertion,
  waitForBlockedQueries,
} from "./support/waiting";

const HOST = "127.0.0.1";

async function runNpmStart(workspace, settings) {
  // The process group lets the cleanup reach a program that npm has left behind.
  const child = spawn("npm", ["start", "--workspace", workspace], {
    cwd: new URL("../../", import.meta.url),
    env: { ...process.env, ...settings },
    detached: true,
  });
  let log = "";
  let isClosed = false;
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (log += chunk));
  const closed = once(child, "close").finally(() => (isClosed = true));
  onTestFinished(async () => {
    if (!isClosed) process.kill(-child.pid, "SIGKILL");
    await closed;
  });
  await waitForAssertion(() => expect(log).toContain("listening"));
  return { child, closed, getLog: () => log };
}

test("two servers that migrate an empty database at once both serve it", FAULT_TEST_OPTIONS, async () => {
  const databaseUrl = await createTestDatabase();
  const databaseClient = await connectTestClient(databaseUrl);
  // The uncommitted table blocks the first statement of both migrations, and the rollback releases them together.
  await databaseClient.query("BEGIN; CREATE TABLE kysely_migration ()");
  const startups = [1, 2].map(() => startServerProcess({ DATABASE_URL: databaseUrl }));
  const results = Promise.allSettled(startups);
  onTestFinished(async () => {
    for (const { value: server } of await results) await server?.kill("SIGKILL");
  });
  await waitForBlockedQueries({ databaseClient }, 2);
  await databaseClient.query("ROLLBACK");

  const [firstServer, secondServer] = await Promise.all(startups);
  const owner = await createTestUser(firstServer);
  const { id, imei } = await createTestDevice(secondServer, owner);
  const stream = closeAfterTest(await openStream(firstServer, owner));
  await secondServer.gateway.postReports([{ imei, alarms: ["sos"] }]);
  expect((await stream.waitForEvent("alert")).alert).toMatchObject({ deviceId: id, type: "sos" });
});

test("SIGTERM to npm start ends both programs, whatever their peers do", FAULT_TEST_OPTIONS, async () => {
  const inbox = closeAfterTest(await startLocalInbox());
  const [port, watchPort, eviewPort] = await Promise.all([1, 2, 3].map(() => getPort({ host: HOST })));
  const url = `http://${HOST}:${port}`;
  const settings = {
    HOST,
    PORT: port,
    WATCH_PORT: watchPort,
    EVIEW_PORT: eviewPort,
    API_URL: url,
    DATABASE_URL: await createTestDatabase(),
    GATEWAY_TOKEN: TEST_GATEWAY_TOKEN,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: "no-reply@example.com",
    PUSH_RELAY_URL: "",
    LOG_LEVEL: "info",
  };
  const [server, gateway] = await Promise.all(["server", "gateway"].map((name) => runNpmStart(name, settings)));
  const endpoint = { url, gateway: new GatewayClient(url, TEST_GATEWAY_TOKEN) };
  const owner = await createTestUser(endpoint);
  const device = await createTestDevice(endpoint, owner, { name: "👵".repeat(60) });
  const stream = closeAfterTest(await openStream(endpoint, owner));
  await waitForAcknowledgements({ sources: [closeAfterTest(new SosSource(device, "watch", watchPort))] });

  // About 18 MB of CSV, which exceeds the socket buffers.
  const fromMs = Date.now() - DAY_MS;
  const fixes = Array.from({ length: 60_000 }, (_, index) => createTimedFix(fromMs + index * 1000, HOME_POSITION));
  const { db } = await connectDatabase(settings.DATABASE_URL, createLogger("silent"));
  await storeFixes(db, device.id, fixes).finally(() => db.destroy());
  const exportCreation = { ...formatRange(fromMs, Date.now()), format: "csv" };
  const { downloadPath } = await owner.client.fetchJson("POST", `/devices/${device.id}/exports`, exportCreation);
  const download = await fetch(url + downloadPath);

  gateway.child.kill("SIGTERM");
  expect(await gateway.closed).toEqual([0, null]);
  expect(gateway.getLog()).toMatch(/"unsentReportCount":0.*Gateway stopped/);

  const { socket } = await openRawConnection(port);
  socket.write("POST /auth/login HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{");
  inbox.mode = "hang";
  await owner.client.fetchJson("POST", "/auth/forgot", { email: owner.email });
  await waitForAssertion(() => expect(inbox.attemptCount).toBe(1));

  server.child.kill("SIGTERM");
  await waitForAssertion(() => expect(server.child.exitCode).toBe(0));
  await server.closed;
  // The server has not waited for the SMTP timeout, and the mail is still queued.
  expect(server.getLog()).not.toContain("Mail delivery failed");
  const databaseClient = await connectTestClient(settings.DATABASE_URL);
  expect((await databaseClient.query("SELECT recipient FROM queued_mails")).rows).toEqual([{ recipient: owner.email }]);
  expect(await stream.closeCode).toBe(1001);
  await expect(download.text()).rejects.toThrow("terminated");
});
