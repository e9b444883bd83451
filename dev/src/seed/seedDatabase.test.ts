import { DAY_MS, getDistanceM, isPinnedAlert, type Device, type Role } from "@hereabouts/contract";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createTemporaryDatabase, type TemporaryDatabase } from "../database/databases";
import { startBackend, type Backend } from "../environment/startBackend";
import { ApiClient } from "../standIns/ApiClient";
import { loadStreetNetwork } from "../streets/StreetNetwork";
import { SEED_DEVICES } from "./devices";
import { DEV_EMAILS, DEV_PASSWORD } from "./logins";
import { seedDatabase } from "./seedDatabase";

const streets = await loadStreetNetwork();
let database: TemporaryDatabase;
let backend: Backend;
let ownerClient: ApiClient;
let devices: Device[];

async function signIn(role: Role) {
  const credentials = { email: DEV_EMAILS[role], password: DEV_PASSWORD };
  const { token } = await new ApiClient(backend.url).fetchJson("POST", "/auth/login", credentials);
  return new ApiClient(backend.url, token);
}

function formatRange(fromAgeDays: number, toAgeDays: number) {
  const [from, to] = [fromAgeDays, toAgeDays].map((ageDays) => new Date(Date.now() - ageDays * DAY_MS).toISOString());
  return `from=${from}&to=${to}`;
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  await seedDatabase(database.url, streets);
  backend = await startBackend({ databaseUrl: database.url });
  ownerClient = await signIn("owner");
  ({ devices } = await ownerClient.fetchJson("GET", "/devices"));
}, 180_000);
afterAll(async () => {
  await backend?.close();
  await database.drop();
});

test.each([
  ["owner", 3],
  ["manager", 3],
  ["viewer", 2],
] as const)("the %s login has that role in %i devices", async (role, expectedCount) => {
  const deviceList = await (await signIn(role)).fetchJson("GET", "/devices");
  expect(deviceList.devices.map((device) => device.role)).toEqual(Array(expectedCount).fill(role));
});

test("the feed has a few past alerts, and none is pinned", async () => {
  const { alerts } = await ownerClient.fetchJson("GET", "/alerts");
  const expectedTypes = ["sos", "fall", "lowBattery", "fenceExit", "fenceEnter"];
  expect(new Set(alerts.map((alert) => alert.type))).toEqual(new Set(expectedTypes));
  expect(alerts.length).toBeLessThan(25);
  expect(alerts.filter(isPinnedAlert)).toEqual([]);
});

test("every whole day has a plausible step count and heart rate", async () => {
  for (const { id } of devices) {
    const { days } = await ownerClient.fetchJson("GET", `/devices/${id}/health?${formatRange(90, 0)}&timeZone=UTC`);
    const wholeDays = days.slice(2, -1);
    expect(wholeDays.length).toBeGreaterThanOrEqual(88);
    expect(wholeDays.filter(({ steps }) => !(steps > 1000 && steps < 20_000))).toEqual([]);
    expect(wholeDays.filter(({ heartRate }) => !(heartRate?.min > 45 && heartRate.max < 130))).toEqual([]);
  }
});

test("the days of a week consist of stops and trips without gaps", async () => {
  const kinds = new Set();
  for (let ageDays = 82; ageDays < 89; ageDays++) {
    const path = `/devices/${devices[0].id}/timeline?${formatRange(ageDays + 1, ageDays)}`;
    for (const { kind } of (await ownerClient.fetchJson("GET", path)).segments) kinds.add(kind);
  }
  expect(kinds).toEqual(new Set(["stop", "trip"]));
});

test("trackers continue from the stored state of their devices", async () => {
  await backend.fleet.startTrackers(SEED_DEVICES, streets);
  for (const { imei, lastFix, batteryPct, updateIntervalSec, sosContacts } of devices) {
    const { simulator, walker } = backend.fleet.trackers.find(({ profile }) => profile.imei === imei);
    expect(simulator).toMatchObject({ batteryPct: expect.closeTo(batteryPct, 0), updateIntervalSec, sosContacts });
    expect(getDistanceM(walker.position, lastFix)).toBeLessThan(20);
  }
});
