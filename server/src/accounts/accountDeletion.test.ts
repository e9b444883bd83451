import { DAY_MS, MINUTE_MS } from "@hereabouts/contract";
import { findTablesContaining } from "@hereabouts/dev/testing/databaseSearch";
import {
  createAnonymousClient,
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  registerPushToken,
  shareDevice,
} from "@hereabouts/dev/testing/fixtures";
import { createPhotoForm, createSolidImage } from "@hereabouts/dev/testing/photos";
import { requestResetCode } from "@hereabouts/dev/testing/resetCodes";
import { countOutcomes, getOutcome } from "@hereabouts/dev/testing/responses";
import { deleteAccount } from "./accountDeletion";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const findTables = (text) => findTablesContaining(server.context.pool, text);

function getRecentRange() {
  const nowMs = server.clock.getNow().getTime();
  return { from: new Date(nowMs - DAY_MS / 2).toISOString(), to: new Date(nowMs + MINUTE_MS).toISOString() };
}

function createFullReport({ imei }, ageMs = 0) {
  const ts = new Date(server.clock.getNow().getTime() - ageMs).toISOString();
  return { imei, ts, fix: createFixAtDistance(0), batteryPct: 10, heartRate: 70, stepDelta: 12, alarms: ["sos"] };
}

/** Writes a row to every table that holds data of a device. */
async function populateDevice(user, device) {
  const path = `/devices/${device.id}`;
  await createTestFence(user, device.id);
  await server.gateway.postReports([createFullReport(device)]);
  await user.client.fetchJson("PATCH", path, { sosContacts: ["+14155550188"] });
  await user.client.fetchJson("POST", `${path}/exports`, { ...getRecentRange(), format: "gpx" });
  const { alerts } = await user.client.fetchJson("GET", `/alerts?deviceId=${device.id}`);
  await user.client.fetchJson("POST", `/alerts/${alerts[0].id}/ack`);
}

async function countDeviceData({ client }, { id }) {
  const { fixes } = await client.fetchJson("GET", `/devices/${id}/fixes?${new URLSearchParams(getRecentRange())}`);
  const { fences } = await client.fetchJson("GET", `/devices/${id}/fences`);
  const { alerts } = await client.fetchJson("GET", `/alerts?deviceId=${id}`);
  return { fixCount: fixes.length, fenceCount: fences.length, alertCount: alerts.length };
}

test("the summary counts owned devices and their distinct other members", async () => {
  const [owner, first, second] = await Promise.all([1, 2, 3].map(() => createTestUser(server)));
  const devices = await Promise.all([1, 2, 3].map(() => createTestDevice(server, owner)));
  await shareDevice(owner, devices[0].id, first, "viewer");
  await shareDevice(owner, devices[1].id, first, "manager");
  await shareDevice(owner, devices[1].id, second, "viewer");
  expect(await owner.client.fetchJson("GET", "/me/deletion-summary")).toEqual({
    ownedDeviceCount: 3,
    affectedUserCount: 2,
  });
  expect(await first.client.fetchJson("GET", "/me/deletion-summary")).toEqual({
    ownedDeviceCount: 0,
    affectedUserCount: 0,
  });
});

describe("after DELETE /me", () => {
  let user, otherUser, ownedDevice, joinedDevice, populatedTables;

  beforeAll(async () => {
    [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
    ownedDevice = await createTestDevice(server, user, { name: "Grandpa Joe" });
    joinedDevice = await createTestDevice(server, otherUser);
    await shareDevice(user, ownedDevice.id, otherUser, "viewer");
    await shareDevice(otherUser, joinedDevice.id, user, "manager");
    await registerPushToken(user);
    await populateDevice(user, ownedDevice);
    await populateDevice(user, joinedDevice);
    const photoForm = createPhotoForm(await createSolidImage(8, 8).png().toBuffer());
    await user.client.fetchJson("PUT", `/devices/${ownedDevice.id}/photo`, photoForm);
    await requestResetCode(server, user.email);
    populatedTables = await findTables(ownedDevice.id);
    await user.client.fetchJson("DELETE", "/me");
    await server.context.backgroundTasks.waitUntilIdle();
  });

  test("the session has ended and signing in fails", async () => {
    expect(await getOutcome(user.client.sendRequest("GET", "/me"))).toBe("UNAUTHENTICATED");
    const credentials = { email: user.email, password: user.password };
    expect(await getOutcome(createAnonymousClient(server).sendRequest("POST", "/auth/login", credentials))).toBe(
      "INVALID_CREDENTIALS",
    );
  });

  test("no table contains the email, the user's id, or the owned device's id or name", async () => {
    expect(populatedTables).toEqual(
      expect.arrayContaining(["alerts", "commands", "device_photos", "fences", "fixes", "health_readings", "invites"]),
    );
    for (const text of [user.email, user.id, ownedDevice.id, ownedDevice.name])
      expect(await findTables(text), text).toEqual([]);
  });

  test("only the other member gets the lost-access mail", () => {
    const messages = server.inbox.messages.filter(({ subject }) => subject.includes("ended"));
    expect(messages).toMatchObject([{ to: otherUser.email, subject: "Alerts for Grandpa Joe have ended" }]);
  });

  test("a joined device keeps its data", async () => {
    expect(await countDeviceData(otherUser, joinedDevice)).toEqual({ fixCount: 1, fenceCount: 1, alertCount: 2 });
  });

  test("the next owner of the tracker sees nothing of the previous one", async () => {
    const device = await createTestDevice(server, otherUser, { imei: ownedDevice.imei });
    expect(device).toMatchObject({ lastFix: null, batteryPct: null, photoUrl: null, sosContacts: [] });
    expect(await countDeviceData(otherUser, device)).toEqual({ fixCount: 0, fenceCount: 0, alertCount: 0 });
  });
});

test("runDueTasks finishes an erasure that never started", async () => {
  const user = await createTestUser(server);
  const device = await createTestDevice(server, user);
  await populateDevice(user, device);
  await server.context.db
    .transaction()
    .execute((transaction) => deleteAccount(transaction, user.id, server.clock.getNow()));
  await server.advanceClock(MINUTE_MS);
  expect(await findTables(device.id)).toEqual([]);
});

test("members who delete their accounts at once, during alarms, cause no deadlock and leave no data", async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => createTestUser(server)));
  const devices = await Promise.all(users.map((user) => createTestDevice(server, user)));
  for (const [index, owner] of users.entries()) {
    await registerPushToken(owner);
    for (const member of users.toSpliced(index, 1)) await shareDevice(owner, devices[index].id, member, "viewer");
  }
  const responses = users.flatMap(({ client }, index) => [
    server.gateway.sendRequest("POST", "/gateway/reports", {
      reports: devices.map((device) => createFullReport(device, index)),
    }),
    client.sendRequest("DELETE", "/me"),
  ]);
  expect(await countOutcomes(responses)).toEqual({ OK: 8 });
  await server.context.backgroundTasks.waitUntilIdle();
  for (const { id } of [...users, ...devices]) expect(await findTables(id)).toEqual([]);
  expect(server.logLines.join()).not.toContain("deadlock");
});
