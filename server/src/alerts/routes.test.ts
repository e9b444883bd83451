import { DAY_MS, MINUTE_MS } from "@hereabouts/contract";
import {
  createSharedDevice,
  fetchAlerts,
  getPushTypes,
  postReportAndWait,
} from "@hereabouts/dev/testing/alertFixtures";
import { createTestDevice, createTestUser } from "@hereabouts/dev/testing/fixtures";
import { openStream } from "@hereabouts/dev/testing/streamClient";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { createAlerts } from "./createAlerts";

let server, owner, viewers, device;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ owner, viewers, device } = await createSharedDevice(server, 2));
});
afterAll(() => server.close());

function storeAlerts(entries) {
  const now = server.clock.getNow();
  const newAlerts = entries.map(({ ageMs = 0, type = "lowBattery", deviceId = device.id }) => ({
    deviceId,
    type,
    ts: new Date(now.getTime() - ageMs),
    receivedAt: now,
  }));
  return server.context.db.transaction().execute((transaction) => createAlerts(transaction, newAlerts, now));
}

async function fetchAllPages() {
  const pages = [await owner.client.fetchJson("GET", "/alerts")];
  while (pages.at(-1).nextCursor)
    pages.push(await owner.client.fetchJson("GET", `/alerts?cursor=${pages.at(-1).nextCursor}`));
  return pages.map((page) => page.alerts);
}

test("the feed starts with every pinned alert, then pages through equal timestamps across devices", async () => {
  const deviceIds = [device.id, (await createTestDevice(server, owner)).id];
  const pinnedAlerts = await storeAlerts(
    Array.from({ length: 60 }, (_, index) => ({ type: index % 2 ? "sos" : "fall", ageMs: DAY_MS - index })),
  );
  const otherAlerts = await storeAlerts(
    Array.from({ length: 150 }, (_, index) => ({ deviceId: deviceIds[index % 2], ageMs: 100 - Math.floor(index / 7) })),
  );
  const pages = await fetchAllPages();
  expect(pages.map((alerts) => alerts.length)).toEqual([110, 50, 50]);
  expect(pages.flat()).toEqual([...pinnedAlerts.toReversed(), ...otherAlerts.toReversed()]);
});

test("an acknowledged SOS returns to its position in time order", async () => {
  const [sos] = await storeAlerts([{ type: "sos", ageMs: MINUTE_MS }, { type: "fenceExit" }]);
  await owner.client.fetchJson("POST", `/alerts/${sos.id}/ack`);
  expect(await fetchAlerts(server, owner)).toMatchObject([
    { type: "fenceExit" },
    { type: "sos", state: "acknowledged" },
  ]);
});

test("deviceId restricts the feed to one device", async () => {
  const otherDevice = await createTestDevice(server, owner);
  const [alert] = await storeAlerts([{}, { deviceId: otherDevice.id, type: "sos" }]);
  expect(await owner.client.fetchJson("GET", `/alerts?deviceId=${device.id}`)).toEqual({
    alerts: [alert],
    nextCursor: null,
  });
});

test.each(["abc", "1_", "999999999999999999_1", "1_99999999999999999999"])("cursor %s is refused", async (cursor) => {
  expect(await owner.client.sendRequest("GET", `/alerts?cursor=${cursor}`)).toMatchObject({
    status: 400,
    body: { fields: [{ field: "cursor" }] },
  });
});

test("an alert older than 90 days is not readable before the purge", async () => {
  const [expiredAlert, retainedAlert] = await storeAlerts([
    { type: "sos", ageMs: 90 * DAY_MS + 1 },
    { ageMs: 90 * DAY_MS },
  ]);
  expect(await fetchAlerts(server, owner)).toEqual([retainedAlert]);
  expect(await owner.client.fetchJson("GET", `/alerts/${retainedAlert.id}`)).toEqual(retainedAlert);
  expect((await owner.client.sendRequest("GET", `/alerts/${expiredAlert.id}`)).status).toBe(404);
});

test("a non-member and a revoked member can neither read nor acknowledge an alert", async () => {
  const [alert] = await storeAlerts([{ type: "sos" }]);
  await owner.client.fetchJson("DELETE", `/devices/${device.id}/members/${viewers[0].id}`);
  for (const user of [viewers[0], await createTestUser(server)]) {
    expect(await fetchAlerts(server, user)).toEqual([]);
    expect((await user.client.sendRequest("GET", `/alerts?deviceId=${device.id}`)).status).toBe(404);
    expect((await user.client.sendRequest("GET", `/alerts/${alert.id}`)).status).toBe(404);
    expect((await user.client.sendRequest("POST", `/alerts/${alert.id}/ack`)).status).toBe(404);
  }
  expect(await fetchAlerts(server, owner)).toEqual([alert]);
});

test("the first acknowledgement wins, and every member sees who and when", async () => {
  const stream = await openStream(server, owner);
  await postReportAndWait(server, device, { alarms: ["sos"] });
  const { alert } = await stream.waitForEvent("alert");
  const postAcknowledgement = (user) => user.client.fetchJson("POST", `/alerts/${alert.id}/ack`);
  const ackAt = server.clock.getNow().toISOString();
  const responses = await Promise.all(viewers.map(postAcknowledgement));
  const responder = viewers.find(({ id }) => id === responses[0].ackBy);
  const expectedAlert = { ...alert, state: "acknowledged", ackBy: responder.id, ackByEmail: responder.email, ackAt };
  await server.advanceClock(MINUTE_MS);
  expect([...responses, await postAcknowledgement(owner)]).toEqual([expectedAlert, expectedAlert, expectedAlert]);
  expect((await stream.waitForEvent("alert", (event) => event.alert.ackAt !== null)).alert).toEqual(expectedAlert);
  await server.advanceClock(MINUTE_MS);
  expect(getPushTypes(server, owner)).toEqual(["sos", "acknowledgement"]);
  await stream.close();
});

test("an alert stays acknowledged after the responder's account is deleted", async () => {
  const [alert] = await storeAlerts([{ type: "sos" }]);
  await viewers[0].client.fetchJson("POST", `/alerts/${alert.id}/ack`);
  await viewers[0].client.fetchJson("DELETE", "/me");
  expect(await fetchAlerts(server, owner)).toMatchObject([{ state: "acknowledged", ackBy: null, ackByEmail: null }]);
});

test("one call stores 5,000 alerts, and each is pushed once per member", async () => {
  expect(await storeAlerts(Array(5000).fill({}))).toHaveLength(5000);
  await server.advanceClock(0);
  for (const member of [owner, ...viewers]) expect(getPushTypes(server, member)).toHaveLength(5000);
});
