import { SECOND_MS } from "@hereabouts/contract";
import { findTablesContaining } from "@hereabouts/dev/testing/databaseSearch";
import {
  createFixAtDistance,
  createTestDevice,
  createTestUser,
  generateImei,
  shareDevice,
} from "@hereabouts/dev/testing/fixtures";
import { countOutcomes, getOutcome } from "@hereabouts/dev/testing/responses";
import { openStream } from "@hereabouts/dev/testing/streamClient";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const claimTracker = ({ client }, claim) =>
  client.sendRequest("POST", "/devices", { name: "Rosa", simNumber: "+14155550123", ...claim });
const registerImei = async (registration) => (await server.gateway.registerTracker(generateImei(), registration)).imei;

async function createManagedDevice() {
  const [owner, manager] = [await createTestUser(server), await createTestUser(server)];
  const device = await createTestDevice(server, owner);
  await shareDevice(owner, device.id, manager, "manager");
  return { owner, manager, device, path: `/devices/${device.id}` };
}

describe("POST /devices", () => {
  test("normalizes typed input and applies the defaults", async () => {
    const owner = await createTestUser(server);
    await server.gateway.registerTracker("350000001234569", { voicePlan: true });
    const response = await claimTracker(owner, {
      imei: "35-000000 123456-9",
      name: " おばあちゃん 👵 ",
      simNumber: "+1 (415) 555-0123",
    });
    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      imei: "350000001234569",
      name: "おばあちゃん 👵",
      simNumber: "+14155550123",
      ownerId: owner.id,
      role: "owner",
      voicePlan: true,
      updateIntervalSec: 60,
      lowBatteryPct: 20,
      status: "offline",
    });
  });

  test("voicePlan overrides the registered value", async () => {
    const imei = await registerImei({ voicePlan: true });
    expect((await claimTracker(await createTestUser(server), { imei, voicePlan: false })).body.voicePlan).toBe(false);
  });

  test("concurrent retries return one device", async () => {
    const [owner, imei] = [await createTestUser(server), await registerImei()];
    const responses = await Promise.all([1, 2, 3].map(() => claimTracker(owner, { imei })));
    const { devices } = await owner.client.fetchJson("GET", "/devices");
    for (const { body } of responses) expect([body]).toEqual(devices);
  });

  test("one of several concurrent accounts gets the tracker", async () => {
    const users = await Promise.all([1, 2, 3].map(() => createTestUser(server)));
    const imei = await registerImei();
    expect(await countOutcomes(users.map((user) => claimTracker(user, { imei })))).toEqual({
      OK: 1,
      TRACKER_ALREADY_CLAIMED: 2,
    });
  });

  test("with 49 devices, concurrent claims and joins admit exactly one", async () => {
    const [user, inviter] = [await createTestUser(server), await createTestUser(server)];
    const devices = await Promise.all(Array.from({ length: 49 }, () => createTestDevice(server, user)));
    const requests = [];
    for (let index = 0; index < 7; index++) {
      const [imei, { id }] = [await registerImei(), await createTestDevice(server, inviter)];
      const { code } = await inviter.client.fetchJson("POST", `/devices/${id}/invites`, {
        email: user.email,
        role: "viewer",
      });
      requests.push(
        () => claimTracker(user, { imei }),
        () => user.client.sendRequest("POST", `/invites/${code}/join`),
      );
    }
    const sendLastJoin = requests.pop();
    expect(await countOutcomes(requests.map((sendRequest) => sendRequest()))).toEqual({
      OK: 1,
      DEVICE_LIMIT_REACHED: 12,
    });
    expect(await sendLastJoin()).toMatchObject({ status: 409, body: { code: "DEVICE_LIMIT_REACHED" } });
    expect((await user.client.fetchJson("GET", "/devices")).devices).toHaveLength(50);
    expect((await claimTracker(user, { imei: devices[0].imei })).body.id).toBe(devices[0].id);

    await user.client.fetchJson("DELETE", `/devices/${devices[0].id}`);
    expect(await getOutcome(sendLastJoin())).toBe("OK");
  });
});

describe("PATCH /devices/:id", () => {
  test("the owner changes every field, and a member's stream receives the device without its imei", async () => {
    const { owner, manager, path } = await createManagedDevice();
    const stream = await openStream(server, manager);
    const update = {
      name: "Nana",
      simNumber: "+442079460000",
      voicePlan: true,
      lowBatteryPct: 35,
      sosContacts: ["+14155550100"],
    };
    expect(await owner.client.fetchJson("PATCH", path, update)).toMatchObject(update);
    const { device } = await stream.waitForEvent("device", (event) => event.device.name === "Nana");
    expect(device).toEqual(await manager.client.fetchJson("GET", path));
    expect(device).not.toHaveProperty("imei");
    await stream.close();
  });

  test.each([
    [{ name: "Nana" }, "INSUFFICIENT_ROLE"],
    [{ simNumber: "+442079460000" }, "INSUFFICIENT_ROLE"],
    [{ voicePlan: true }, "INSUFFICIENT_ROLE"],
    [{ ownerId: crypto.randomUUID() }, "VALIDATION_FAILED"],
    [{ updateIntervalSec: 10 }, "VALIDATION_FAILED"],
  ])("a manager's request with forbidden field %# gives an error and changes nothing", async (update, expected) => {
    const { owner, manager, device, path } = await createManagedDevice();
    expect(await getOutcome(manager.client.sendRequest("PATCH", path, { lowBatteryPct: 30, ...update }))).toBe(
      expected,
    );
    expect(await owner.client.fetchJson("GET", path)).toEqual(device);
  });

  test.each([
    [{}, "OK"],
    [{ lowBatteryPct: 4 }, "VALIDATION_FAILED"],
    [{ lowBatteryPct: 5 }, "OK"],
    [{ lowBatteryPct: 50 }, "OK"],
    [{ lowBatteryPct: 51 }, "VALIDATION_FAILED"],
    [{ sosContacts: ["+14155550101", "+14155550102", "+14155550103"] }, "OK"],
    [{ sosContacts: ["+14155550101", "+14155550102", "+14155550103", "+14155550104"] }, "VALIDATION_FAILED"],
  ])("a manager's update %j gives %s", async (update, expected) => {
    const { manager, path } = await createManagedDevice();
    expect(await getOutcome(manager.client.sendRequest("PATCH", path, update))).toBe(expected);
  });

  test.each([
    { levels: [18], lowBatteryPct: 15, expectedAlertCount: 2 },
    { levels: [18], lowBatteryPct: 30, expectedAlertCount: 1 },
    { levels: [18, 22], lowBatteryPct: 20, expectedAlertCount: 1 },
  ])(
    "levels $levels, threshold $lowBatteryPct, then level 14 raise $expectedAlertCount",
    async ({ levels, lowBatteryPct, expectedAlertCount }) => {
      const { owner, device, path } = await createManagedDevice();
      const reportBattery = (batteryPct) => {
        server.clock.advanceBy(SECOND_MS);
        return server.gateway.postReports([{ imei: device.imei, batteryPct }]);
      };
      for (const level of levels) await reportBattery(level);
      await owner.client.fetchJson("PATCH", path, { lowBatteryPct });
      await reportBattery(14);
      expect((await owner.client.fetchJson("GET", "/alerts")).alerts).toHaveLength(expectedAlertCount);
    },
  );
});

test("DELETE /devices/:id ends every member's access and erases the data", async () => {
  const { owner, manager, device, path } = await createManagedDevice();
  await server.gateway.postReports([{ imei: device.imei, fix: createFixAtDistance(0), alarms: ["sos"] }]);
  const stream = await openStream(server, manager);
  expect((await owner.client.sendRequest("DELETE", path)).status).toBe(204);
  for (const { client } of [owner, manager]) expect((await client.fetchJson("GET", "/devices")).devices).toEqual([]);
  expect(await stream.waitForEvent("deviceRemoved")).toMatchObject({ deviceId: device.id });
  await server.context.backgroundTasks.waitUntilIdle();
  expect(await findTablesContaining(server.context.pool, device.id)).toEqual([]);
  await stream.close();
});
