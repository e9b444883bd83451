import { HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import { createSharedDevice, createTestSession, postReportAndWait } from "@hereabouts/dev/testing/alertFixtures";
import { createTestUser, registerPushToken } from "@hereabouts/dev/testing/fixtures";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";

let server, owner, viewers, device;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ owner, viewers, device } = await createSharedDevice(server, 3));
});
afterAll(() => server.close());

const fetchSafetyCheck = (user = viewers[0]) => user.client.fetchJson("GET", `/devices/${device.id}/safety-check`);

test("a new device has no battery estimate and no SOS contacts", async () => {
  expect(await fetchSafetyCheck()).toEqual({
    batteryHoursRemaining: null,
    sosContactsState: "none",
    memberCount: 4,
    reachableMemberCount: 4,
    hasPushToken: true,
  });
});

test("a non-member receives 404", async () => {
  const { client } = await createTestUser(server);
  expect((await client.sendRequest("GET", `/devices/${device.id}/safety-check`)).status).toBe(404);
});

test("a member is reachable, and counted once, with SOS alerts on and a push token", async () => {
  await registerPushToken(await createTestSession(server, owner));
  await viewers[1].client.fetchJson("PATCH", "/me", { alertPrefs: { sos: false } });
  await viewers[2].client.fetchJson("POST", "/auth/logout");
  expect(await fetchSafetyCheck(await createTestSession(server, owner))).toMatchObject({
    memberCount: 4,
    reachableMemberCount: 2,
    hasPushToken: false,
  });
});

test("a phone that denies notifications keeps its token, and is not counted until it registers again", async () => {
  await owner.client.fetchJson("DELETE", "/me/push-permission");
  expect(await fetchSafetyCheck()).toMatchObject({ reachableMemberCount: 3, hasPushToken: true });
  await registerPushToken(owner);
  expect((await fetchSafetyCheck()).reachableMemberCount).toBe(4);
});

test("no member is reachable without a sender", async () => {
  const replica = await startTestServer({
    databaseUrl: server.databaseUrl,
    clock: server.clock,
    overrides: { pushSender: null },
  });
  onTestFinished(() => replica.close());
  expect((await fetchSafetyCheck(await createTestSession(replica, owner))).reachableMemberCount).toBe(0);
});

test("the battery estimate follows the reported levels", async () => {
  for (let batteryPct = 80; batteryPct >= 60; batteryPct -= 4) {
    server.clock.advanceBy(HOUR_MS);
    await postReportAndWait(server, device, { batteryPct });
  }
  expect((await fetchSafetyCheck()).batteryHoursRemaining).toBeCloseTo(15);
});

test("sosContactsState follows the newest setSosContacts command", async () => {
  await owner.client.fetchJson("PATCH", `/devices/${device.id}`, { sosContacts: ["+14155550100"] });
  expect((await fetchSafetyCheck()).sosContactsState).toBe("pending");
  const { commands } = await owner.client.fetchJson("GET", `/devices/${device.id}/commands`);
  await server.gateway.fetchJson("POST", `/gateway/commands/${commands[0].id}/result`, { state: "applied" });
  await server.advanceClock(100 * 24 * HOUR_MS);
  expect((await fetchSafetyCheck()).sosContactsState).toBe("confirmed");
  await owner.client.fetchJson("PATCH", `/devices/${device.id}`, { sosContacts: ["+14155550101"] });
  server.clock.advanceBy(10 * MINUTE_MS);
  expect((await fetchSafetyCheck()).sosContactsState).toBe("failed");
});
