import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@hereabouts/contract";
import { createTemporaryDatabase } from "@hereabouts/dev/database/databases";
import {
  createSharedDevice,
  createTestSession,
  fetchAlerts,
  getPushes,
  getPushTypes,
  postReportAndWait,
} from "@hereabouts/dev/testing/alertFixtures";
import { registerPushToken } from "@hereabouts/dev/testing/fixtures";
import { openStream } from "@hereabouts/dev/testing/streamClient";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterEach, beforeEach, expect, test } from "vitest";

let database, server, replica, owner, viewers, device;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  server = await startTestServer({ databaseUrl: database.url });
  replica = null;
  ({ owner, viewers, device } = await createSharedDevice(server, 2));
});
afterEach(async () => {
  await replica?.close();
  await server.close();
  await database.drop();
});

const startReplica = () =>
  startTestServer({ databaseUrl: database.url, clock: server.clock, pushSender: server.pushSender });
const countSosPushes = (recipient = owner) => getPushTypes(server, recipient).filter((type) => type === "sos").length;

async function acknowledgeNewestAlert(user) {
  const [alert] = await fetchAlerts(server, user);
  return user.client.fetchJson("POST", `/alerts/${alert.id}/ack`);
}

test("an SOS repeats every minute for 15 minutes, then every 15 minutes for a day", async () => {
  const startMs = server.clock.getNow().getTime();
  const pushMinutes = [];
  server.pushSender.on("push", ({ token, payload }) => {
    if (token === owner.pushToken && payload.data.type === "sos")
      pushMinutes.push((server.clock.getNow() - startMs) / MINUTE_MS);
  });
  const expectedMinutes = [...Array(16).keys(), ...Array.from({ length: 96 }, (_, index) => 30 + 15 * index)];
  await postReportAndWait(server, device, { alarms: ["sos"] });
  for (const minute of expectedMinutes.slice(1)) {
    await server.advanceClock(startMs + minute * MINUTE_MS - 1 - server.clock.getNow());
    await server.advanceClock(1);
  }
  await server.advanceClock(HOUR_MS);
  expect(pushMinutes).toEqual(expectedMinutes);
  expect((await fetchAlerts(server, owner))[0]).toMatchObject({ type: "sos", state: "open" });
});

test.each(["sos", "fall"])(
  "repeats of %s replace each other and end with one quiet push to the other members",
  async (type) => {
    await viewers[1].client.fetchJson("PATCH", "/me", { alertPrefs: { [type]: false } });
    await postReportAndWait(server, device, { alarms: [type] });
    await server.advanceClock(MINUTE_MS);
    const alert = await acknowledgeNewestAlert(viewers[0]);
    await server.advanceClock(20 * MINUTE_MS);
    const expectedPush = {
      priority: "high",
      collapseId: alert.id,
      data: { type, alertId: alert.id, deviceId: device.id },
    };
    expect(getPushes(server, owner)).toMatchObject([
      expectedPush,
      expectedPush,
      { priority: "quiet", collapseId: alert.id, data: { type: "acknowledgement", alertId: alert.id } },
    ]);
    expect(viewers.map((viewer) => getPushTypes(server, viewer))).toEqual([[type, type], []]);
  },
);

test("an SOS push that fails before or after the acknowledgement is not retried", async () => {
  const failure = { status: "failed", reason: "outage" };
  let resolveSend;
  server.pushSender.resultsByToken.set(viewers[0].pushToken, failure);
  server.pushSender.resultsByToken.set(viewers[1].pushToken, new Promise((resolve) => (resolveSend = resolve)));
  await server.gateway.postReports([{ imei: device.imei, alarms: ["sos"] }]);
  await expect.poll(countSosPushes).toBe(1);
  server.pushSender.resultsByToken.clear();
  await acknowledgeNewestAlert(owner);
  resolveSend(failure);
  await server.advanceClock(5 * MINUTE_MS);
  expect(viewers.map((viewer) => getPushTypes(server, viewer))).toEqual([["acknowledgement"], ["acknowledgement"]]);
});

test("repeats during a sender outage result in one push after it", async () => {
  server.pushSender.resultsByToken.set(owner.pushToken, { status: "failed", reason: "outage" });
  await postReportAndWait(server, device, { alarms: ["sos"] });
  for (let minute = 0; minute < 10; minute++) await server.advanceClock(MINUTE_MS);
  server.pushSender.resultsByToken.clear();
  await server.advanceClock(15 * SECOND_MS);
  expect(countSosPushes()).toBe(1);
});

test("a repeat reaches a token registered after the alert, without runDueTasks", async () => {
  await postReportAndWait(server, device, { alarms: ["sos"] });
  const pushToken = await registerPushToken(await createTestSession(server, owner));
  server.clock.advanceBy(MINUTE_MS);
  await expect.poll(() => countSosPushes({ pushToken })).toBe(1);
});

test("an SOS that arrives 40 minutes late is pushed, has both times and repeats from its arrival", async () => {
  const ts = server.clock.getNow().toISOString();
  await server.advanceClock(40 * MINUTE_MS);
  await postReportAndWait(server, device, { ts, alarms: ["sos"] });
  expect(await fetchAlerts(server, owner)).toMatchObject([{ ts, receivedAt: server.clock.getNow().toISOString() }]);
  expect(getPushes(server, owner)).toMatchObject([{ message: "Rosa pressed the SOS button 40 minutes ago." }]);
  for (let minute = 0; minute < 16; minute++) await server.advanceClock(MINUTE_MS);
  expect(countSosPushes()).toBe(16);
});

test("two servers given the same SOS store one alert, stream it from both, and send each push once", async () => {
  replica = await startReplica();
  const servers = [server, replica];
  const streams = await Promise.all(servers.map((instance) => openStream(instance, owner)));
  await Promise.all(servers.map((instance) => postReportAndWait(instance, device, { alarms: ["sos"] })));
  for (const stream of streams) {
    expect(await fetchAlerts(server, owner)).toEqual([(await stream.waitForEvent("alert")).alert]);
    await stream.close();
  }
  for (let minute = 0; minute <= 15; minute++) {
    await Promise.all(servers.map((instance) => instance.advanceClock(0)));
    await expect.poll(() => server.context.db.selectFrom("pushDeliveries").select("id").execute()).toEqual([]);
    expect([owner, ...viewers].map(countSosPushes)).toEqual(Array(3).fill(minute + 1));
    server.clock.advanceBy(MINUTE_MS);
  }
});

test("a restart keeps the schedule, and the repeats missed during downtime result in one push", async () => {
  await postReportAndWait(server, device, { alarms: ["sos"] });
  await server.close();
  server = await startReplica();
  expect(countSosPushes()).toBe(1);
  await server.advanceClock(MINUTE_MS);
  expect(countSosPushes()).toBe(2);

  await server.close();
  server.clock.advanceBy(5.5 * MINUTE_MS);
  server = await startReplica();
  await server.advanceClock(29 * SECOND_MS);
  expect(countSosPushes()).toBe(3);
  await server.advanceClock(SECOND_MS);
  expect(countSosPushes()).toBe(4);
});
