import { getDestination, MAX_FENCES_PER_DEVICE } from "@hereabouts/contract";
import {
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  HOME_POSITION,
  shareDevice,
} from "@hereabouts/dev/testing/fixtures";
import { openStream } from "@hereabouts/dev/testing/streamClient";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

const SETTINGS = {
  name: "Home",
  centerLat: HOME_POSITION.lat,
  centerLng: HOME_POSITION.lng,
  radiusM: 200,
  alertsOn: true,
};

let server, owner, device;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await createTestUser(server);
  device = await createTestDevice(server, owner);
});
afterAll(() => server.close());

const postFence = (overrides, user = owner) =>
  user.client.sendRequest("POST", `/devices/${device.id}/fences`, { ...SETTINGS, ...overrides });
const patchFence = (fence, update) => owner.client.fetchJson("PATCH", `/fences/${fence.id}`, update);
const listFences = async (user = owner) => (await user.client.fetchJson("GET", `/devices/${device.id}/fences`)).fences;
const listAlerts = async () => (await owner.client.fetchJson("GET", "/alerts")).alerts;

async function postFix(distanceM, accuracyM) {
  server.clock.advanceBy(1000);
  await server.gateway.postReports([{ imei: device.imei, fix: createFixAtDistance(distanceM, accuracyM) }]);
}

test("a fence is created, listed, updated and deleted", async () => {
  const otherFence = await createTestFence(owner, (await createTestDevice(server, owner)).id);
  server.clock.advanceBy(1);
  const { status, body: fence } = await postFence({ name: "  Café 🏠 " });
  expect(status).toBe(201);
  expect(fence).toEqual({
    ...SETTINGS,
    name: "Café 🏠",
    id: expect.any(String),
    deviceId: device.id,
    enterAlertsOn: false,
    lastInside: false,
  });
  expect(await listFences()).toEqual([fence]);
  expect(await owner.client.fetchJson("GET", "/fences")).toEqual({ fences: [otherFence, fence] });
  expect(await patchFence(fence, {})).toEqual(fence);
  expect(await patchFence(fence, { enterAlertsOn: true })).toEqual({ ...fence, enterAlertsOn: true });
  expect((await owner.client.sendRequest("DELETE", `/fences/${fence.id}`)).status).toBe(204);
  expect(await listFences()).toEqual([]);
});

test.each([
  ["radiusM", 49],
  ["radiusM", 5001],
  ["name", " "],
  ["name", "x".repeat(61)],
  ["centerLat", 90.01],
  ["centerLng", -180.01],
  ["lastInside", true],
])("%s = %j is refused with the field named, and nothing is stored", async (field, value) => {
  const fence = await createTestFence(owner, device.id);
  const expectedResponse = { status: 400, body: { code: "VALIDATION_FAILED", fields: [{ field }] } };
  expect(await postFence({ [field]: value })).toMatchObject(expectedResponse);
  expect(await owner.client.sendRequest("PATCH", `/fences/${fence.id}`, { [field]: value })).toMatchObject(
    expectedResponse,
  );
  expect(await listFences()).toEqual([fence]);
});

test.each([50, 5000])("radiusM = %i is accepted", async (radiusM) => {
  expect(await postFence({ radiusM })).toMatchObject({ status: 201, body: { radiusM } });
});

test("requests with the same id store one fence, with the last settings", async () => {
  const id = randomUUID();
  const responses = await Promise.all([postFence({ id }), postFence({ id })]);
  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  await postFence({ id, name: "Garden" });
  expect(await listFences()).toMatchObject([{ id, name: "Garden" }]);
});

test("the id of another account's fence is refused and changes nothing", async () => {
  const otherOwner = await createTestUser(server);
  const otherFence = await createTestFence(otherOwner, (await createTestDevice(server, otherOwner)).id);
  expect(await postFence({ id: otherFence.id, radiusM: 999 })).toMatchObject({
    status: 400,
    body: { fields: [{ field: "id" }] },
  });
  expect(await otherOwner.client.fetchJson("GET", "/fences")).toEqual({ fences: [otherFence] });
  expect(await owner.client.fetchJson("GET", "/fences")).toEqual({ fences: [] });
});

test("concurrent requests stop at 100 fences, and a retry succeeds at the limit", async () => {
  const responses = await Promise.all(Array.from({ length: MAX_FENCES_PER_DEVICE + 1 }, () => postFence({})));
  expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
    { status: 409, body: { code: "FENCE_LIMIT_REACHED" } },
  ]);
  const fences = await listFences();
  expect(fences).toHaveLength(100);
  expect((await postFence({ id: fences[0].id })).status).toBe(201);
});

test.each([
  ["manager", [200, 201, 200, 204]],
  ["viewer", [200, 403, 403, 403]],
  [null, [404, 404, 404, 404]],
])("role %s receives %j for list, create, update and delete", async (role, expectedStatuses) => {
  const fence = await createTestFence(owner, device.id);
  const user = await createTestUser(server);
  if (role) await shareDevice(owner, device.id, user, role);
  const responses = [
    await user.client.sendRequest("GET", `/devices/${device.id}/fences`),
    await postFence({}, user),
    await user.client.sendRequest("PATCH", `/fences/${fence.id}`, { name: "Garden" }),
    await user.client.sendRequest("DELETE", `/fences/${fence.id}`),
  ];
  expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
});

test("creating, resizing and moving set lastInside from the newest usable fix and raise nothing", async () => {
  await postFix(150, 10);
  await postFix(3000, 1400);
  const fence = await createTestFence(owner, device.id, { enterAlertsOn: true });
  expect(fence.lastInside).toBe(true);
  const distantLng = getDestination(HOME_POSITION, 1000, 270).lng;
  for (const [update, expectedLastInside] of [
    [{ radiusM: 50 }, false],
    [{ radiusM: 300 }, true],
    [{ centerLng: distantLng }, false],
  ]) {
    expect((await patchFence(fence, update)).lastInside).toBe(expectedLastInside);
    await postFix(150, 10);
  }
  expect(await listAlerts()).toEqual([]);
});

test("saving an unchanged circle keeps a pending arrival, and its alert outlives the fence", async () => {
  const fence = await createTestFence(owner, device.id, { enterAlertsOn: true });
  await postFix(900, 10);
  await postFix(220, 30);
  await patchFence(fence, { ...SETTINGS, name: "Garden" });
  await postFix(0, 10);
  await owner.client.fetchJson("DELETE", `/fences/${fence.id}`);
  expect(await listAlerts()).toMatchObject([{ type: "fenceEnter", fenceId: fence.id, fenceName: "Garden" }]);
});

test("members receive each change on the stream", async () => {
  const stream = await openStream(server, owner);
  const fence = await createTestFence(owner, device.id);
  const updatedFence = await patchFence(fence, { radiusM: 300 });
  await owner.client.fetchJson("DELETE", `/fences/${fence.id}`);
  expect(await stream.waitForEvent("fenceRemoved")).toMatchObject({ deviceId: device.id, fenceId: fence.id });
  expect(stream.getEvents("fence").map((event) => event.fence)).toEqual([fence, updatedFence]);
  await stream.close();
});
