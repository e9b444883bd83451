import { DAY_MS, MINUTE_MS, SECOND_MS } from "@hereabouts/contract";
import { createTemporaryDatabase } from "@hereabouts/dev/database/databases";
import {
  createSharedDevice,
  createTestSession,
  fetchAlerts,
  getPushes,
  getPushTypes,
  postReportAndWait,
} from "@hereabouts/dev/testing/alertFixtures";
import { createFixAtDistance, createTestFence, registerPushToken } from "@hereabouts/dev/testing/fixtures";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createAlerts } from "../alerts/createAlerts";
import { leaseDueDeliveries } from "./deliveryAttempts";
import { MAX_CONCURRENT_SEND_COUNT } from "./DeliveryWorker";

const FAILURE = { status: "failed", reason: "outage" };
const LOW_BATTERY_REPORT = { batteryPct: 10 };

let database, server, owner, viewers, device;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  server = await startTestServer({ databaseUrl: database.url });
  ({ owner, viewers, device } = await createSharedDevice(server, 3));
});
afterEach(async () => {
  await server.close();
  await database.drop();
});

async function restartServer(overrides) {
  await server.close();
  server = await startTestServer({ databaseUrl: database.url, clock: server.clock, overrides });
}

/** Makes sends to `recipients` hang until the returned function is called. */
function blockSends(...recipients) {
  let resolveSends;
  const result = new Promise((resolve) => (resolveSends = resolve));
  for (const { pushToken } of recipients) server.pushSender.resultsByToken.set(pushToken, result);
  return () => resolveSends({ status: "sent" });
}

function storeLowBatteryAlerts(db, alertCount) {
  const now = server.clock.getNow();
  return createAlerts(
    db,
    Array(alertCount).fill({ deviceId: device.id, type: "lowBattery", ts: now, receivedAt: now }),
    now,
  );
}

const listDeliveries = () => server.context.db.selectFrom("pushDeliveries").selectAll().execute();

test("a fence exit sends one push, which contains only the device name, type and ids", async () => {
  await createTestFence(owner, device.id);
  await postReportAndWait(server, device, { fix: createFixAtDistance(0) });
  server.clock.advanceBy(MINUTE_MS);
  await postReportAndWait(server, device, { fix: createFixAtDistance(400, 20), heartRate: 71, batteryPct: 80 });
  const [{ id: alertId }] = await fetchAlerts(server, owner);
  expect(getPushes(server, owner)).toEqual([
    {
      title: "Left a fence",
      message: "Rosa left a fenced area.",
      priority: "high",
      collapseId: alertId,
      data: { type: "fenceExit", alertId, deviceId: device.id },
    },
  ]);
});

test("field case 10: an SOS posted three times gives one alert and one push per working token", async () => {
  server.pushSender.resultsByToken.set(viewers[0].pushToken, { status: "invalidToken" });
  for (let postCount = 0; postCount < 3; postCount++) await postReportAndWait(server, device, { alarms: ["sos"] });
  expect(await fetchAlerts(server, owner)).toHaveLength(1);
  expect([owner, ...viewers].map((member) => getPushTypes(server, member))).toEqual([["sos"], [], ["sos"], ["sos"]]);
  expect((await viewers[0].client.fetchJson("GET", "/me")).pushTokens).toEqual([]);
  expect(server.logLines.join()).not.toContain(viewers[0].pushToken);
});

test("alertPrefs govern pushes, not the feed", async () => {
  await owner.client.fetchJson("PATCH", "/me", { alertPrefs: { lowBattery: false } });
  await postReportAndWait(server, device, { ...LOW_BATTERY_REPORT, alarms: ["sos"] });
  expect(getPushTypes(server, owner)).toEqual(["sos"]);
  expect(getPushTypes(server, viewers[0]).sort()).toEqual(["lowBattery", "sos"]);
  expect(await fetchAlerts(server, owner)).toHaveLength(2);
});

test("a failed push is retried with exponential backoff, without runDueTasks", async () => {
  server.pushSender.resultsByToken.set(owner.pushToken, FAILURE);
  await postReportAndWait(server, device, LOW_BATTERY_REPORT);
  const sendSpy = vi.spyOn(server.pushSender, "send");
  for (const [index, delaySec] of [1, 2, 4, 8, 16, 32, 64, 120, 120].entries()) {
    await server.advanceClock(delaySec * SECOND_MS - 1);
    expect(sendSpy).toHaveBeenCalledTimes(index);
    await server.advanceClock(1);
    expect(sendSpy).toHaveBeenCalledTimes(index + 1);
  }
  server.pushSender.resultsByToken.clear();
  server.clock.advanceBy(120 * SECOND_MS);
  await expect.poll(listDeliveries).toEqual([]);
  expect(server.pushSender.recordedPushes).toHaveLength(4);
});

test("a send that throws is retried", async () => {
  vi.spyOn(server.pushSender, "send").mockRejectedValueOnce(new Error("outage"));
  await postReportAndWait(server, device, LOW_BATTERY_REPORT);
  expect(server.pushSender.recordedPushes).toHaveLength(3);
  await server.advanceClock(SECOND_MS);
  expect(server.pushSender.recordedPushes).toHaveLength(4);
});

test("a hanging token delays no other, times out and is retried", async () => {
  blockSends(owner);
  await server.gateway.postReports([{ imei: device.imei, alarms: ["sos"] }]);
  await server.gateway.postReports([{ imei: device.imei, alarms: ["fall"] }]);
  await expect.poll(() => server.pushSender.recordedPushes).toHaveLength(6);
  expect(server.logLines.join()).not.toContain("No result within");
  server.pushSender.resultsByToken.clear();
  await server.advanceClock(SECOND_MS);
  expect(server.logLines.join()).toContain("No result within");
  expect(getPushTypes(server, owner).sort()).toEqual(["fall", "sos"]);
});

test("concurrent sends are bounded, and an SOS bypasses the backlog", async () => {
  const otherAccount = await createSharedDevice(server);
  const unblockSends = blockSends(owner, ...viewers);
  const sendSpy = vi.spyOn(server.pushSender, "send");
  await storeLowBatteryAlerts(server.context.db, MAX_CONCURRENT_SEND_COUNT);
  await expect.poll(() => sendSpy.mock.calls.length).toBe(MAX_CONCURRENT_SEND_COUNT);
  await server.gateway.postReports([{ imei: otherAccount.device.imei, alarms: ["sos"] }]);
  await expect.poll(() => getPushTypes(server, otherAccount.owner)).toEqual(["sos"]);
  expect(sendSpy).toHaveBeenCalledTimes(MAX_CONCURRENT_SEND_COUNT + 1);
  unblockSends();
  await server.context.backgroundTasks.waitUntilIdle();
  expect(server.pushSender.recordedPushes).toHaveLength(4 * MAX_CONCURRENT_SEND_COUNT + 1);
});

test("a delivery leased by a crashed server is sent once when its lease ends", async () => {
  await server.context.db.transaction().execute(async (transaction) => {
    await storeLowBatteryAlerts(transaction, 1);
    await leaseDueDeliveries(transaction, { isEmergency: false, maxCount: 4 }, server.clock.getNow());
  });
  await restartServer();
  await server.advanceClock(29 * SECOND_MS);
  expect(server.pushSender.recordedPushes).toHaveLength(0);
  await server.advanceClock(SECOND_MS);
  expect(server.pushSender.recordedPushes).toHaveLength(4);
  expect(await listDeliveries()).toEqual([]);
});

test("shutdown aborts a hanging send, and the next server sends it", async () => {
  blockSends(owner);
  await server.gateway.postReports([{ imei: device.imei, alarms: ["sos"] }]);
  await expect.poll(() => server.pushSender.recordedPushes).toHaveLength(3);
  const { logLines } = server;
  await restartServer();
  await server.advanceClock(SECOND_MS);
  expect(logLines.join()).toContain("The server is shutting down");
  expect(server.pushSender.recordedPushes).toMatchObject([{ token: owner.pushToken }]);
});

test.each([
  ["revoking the member", () => owner.client.fetchJson("DELETE", `/devices/${device.id}/members/${viewers[0].id}`)],
  ["removing the device", () => owner.client.fetchJson("DELETE", `/devices/${device.id}`)],
  ["signing out", () => viewers[0].client.fetchJson("POST", "/auth/logout")],
  ["deleting the account", () => viewers[0].client.fetchJson("DELETE", "/me")],
  [
    "reassigning the token",
    () => owner.client.fetchJson("PUT", "/me/push-token", { token: viewers[0].pushToken, platform: "ios" }),
  ],
  ["expiry after a day", () => server.clock.advanceBy(DAY_MS)],
])("%s drops a queued push", async (_description, cancelPush) => {
  server.pushSender.resultsByToken.set(viewers[0].pushToken, FAILURE);
  await postReportAndWait(server, device, LOW_BATTERY_REPORT);
  expect(await listDeliveries()).toHaveLength(1);
  await cancelPush();
  server.pushSender.resultsByToken.clear();
  await server.advanceClock(MINUTE_MS);
  expect(getPushTypes(server, viewers[0])).not.toContain("lowBattery");
  expect(await listDeliveries()).toEqual([]);
});

test("an expired session receives no push", async () => {
  server.clock.advanceBy(365 * DAY_MS);
  const token = await registerPushToken(await createTestSession(server, owner));
  await postReportAndWait(server, device, { alarms: ["sos"] });
  expect(server.pushSender.recordedPushes).toMatchObject([{ token }]);
});

test("a session deleted during the ingest transaction does not fail the report", async () => {
  const { db, pool } = server.context;
  const transaction = await db.startTransaction().execute();
  await transaction.deleteFrom("sessions").where("userId", "=", viewers[0].id).execute();
  const ingestion = postReportAndWait(server, device, { alarms: ["sos"] });
  const lockWaitQuery = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await expect.poll(async () => (await pool.query(lockWaitQuery)).rowCount).toBe(1);
  await transaction.commit().execute();
  await ingestion;
  expect(server.pushSender.recordedPushes).toHaveLength(3);
});

test("without a sender the feed fills, and unsent deliveries expire", async () => {
  await restartServer({ pushSender: null });
  await storeLowBatteryAlerts(server.context.db, 1);
  await server.advanceClock(DAY_MS);
  expect(await fetchAlerts(server, owner)).toMatchObject([{ type: "lowBattery" }]);
  expect(await listDeliveries()).toEqual([]);
});
