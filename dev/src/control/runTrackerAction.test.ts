import { COMMAND_TIMEOUT_MS, MINUTE_MS } from "@hereabouts/contract";
import type { ProtocolName } from "@hereabouts/gateway/createGateway";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createTemporaryDatabase, type TemporaryDatabase } from "../database/databases";
import { startBackend, type Backend } from "../environment/startBackend";
import { SEED_DEVICES } from "../seed/devices";
import { ApiClient } from "../standIns/ApiClient";
import { loadStreetNetwork } from "../streets/StreetNetwork";
import {
  createTestDevice,
  createTestFence,
  createTestUser,
  generateImei,
  registerPushToken,
} from "../testing/fixtures";
import { openStream } from "../testing/streamClient";
import type { TrackerAction } from "./schemas";

const streets = await loadStreetNetwork();
let database: TemporaryDatabase;
let backend: Backend;
let controlClient: ApiClient;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  backend = await startBackend({ databaseUrl: database.url });
  controlClient = new ApiClient(backend.controlUrl);
});
afterAll(async () => {
  await backend.close();
  await database.drop();
});

async function startTracker(protocol: ProtocolName) {
  const owner = await createTestUser(backend);
  const device = await createTestDevice(backend, owner);
  const stream = await openStream(backend, owner);
  await backend.fleet.startTrackers([{ ...SEED_DEVICES[0], imei: device.imei, protocol }], streets);
  await stream.waitForEvent("deviceState", ({ state }) => !!state.lastFix);
  const tracker = backend.fleet.trackers.at(-1);
  return {
    owner,
    device,
    stream,
    runAction: (action: TrackerAction) => controlClient.fetchJson("POST", `/trackers/${device.imei}/actions`, action),
    waitForAlert: async (type: string) =>
      (await stream.waitForEvent("alert", ({ alert }) => alert.type === type)).alert,
    runTicks: (tickCount: number) => {
      for (let index = 0; index < tickCount; index++) {
        backend.clock.advanceBy(1000);
        tracker.runTick();
      }
    },
  };
}

describe.each(["watch", "eview"] as const)("%s", (protocol) => {
  test.each([
    ["sendSos", "sos", 0],
    ["sendSosWithoutFix", "sos", 0],
    ["sendLateSos", "sos", 40],
    ["sendFall", "fall", 0],
  ] as const)(
    "%s raises %s with a delay of %i minutes, and its push is listed",
    async (type, alertType, delayMinutes) => {
      const { owner, runAction, waitForAlert } = await startTracker(protocol);
      await registerPushToken(owner);
      await runAction({ type });
      const { id, ts, receivedAt } = await waitForAlert(alertType);
      expect((Date.parse(receivedAt) - Date.parse(ts)) / MINUTE_MS).toBeCloseTo(delayMinutes, 0);
      await expect
        .poll(async () =>
          (await controlClient.fetchJson("GET", "/state")).pushes.find(({ data }) => data.alertId === id),
        )
        .toMatchObject({ recipient: owner.email });
    },
  );

  test("leaveHome, returnHome and setBattery raise their alerts", async () => {
    const { owner, device, runAction, runTicks, waitForAlert } = await startTracker(protocol);
    await createTestFence(owner, device.id, { enterAlertsOn: true });
    await runAction({ type: "leaveHome" });
    runTicks(30);
    expect((await waitForAlert("fenceExit")).fenceName).toBe("Home");
    await runAction({ type: "returnHome" });
    runTicks(30);
    expect((await waitForAlert("fenceEnter")).fenceName).toBe("Home");
    await runAction({ type: "setBattery", batteryPct: 12 });
    runTicks(2);
    expect((await waitForAlert("lowBattery")).batteryPct).toBe(12);
  });
});

test("raiseReportTimeout raises an alert for its tracker only", async () => {
  const connectedTracker = await startTracker("eview");
  const { runAction, waitForAlert } = await startTracker("watch");
  await runAction({ type: "raiseReportTimeout" });
  await waitForAlert("reportTimeout");
  expect((await connectedTracker.owner.client.fetchJson("GET", "/alerts")).alerts).toEqual([]);
  const { trackers } = await runAction({ type: "setConnected", isConnected: true });
  expect(trackers.at(-1).isConnected).toBe(true);
});

test("a command to a tracker that ignores commands fails when the clock is advanced", async () => {
  const { owner, device, stream, runAction } = await startTracker("watch");
  await stream.waitForEvent("command", ({ command }) => command.state === "applied");
  await runAction({ type: "setIgnoringCommands", isIgnoringCommands: true });
  await owner.client.fetchJson("POST", `/devices/${device.id}/commands`, { kind: "setInterval", value: 30 });
  await controlClient.fetchJson("POST", "/clock/advance", { durationMs: COMMAND_TIMEOUT_MS });
  const { command } = await stream.waitForEvent("command", (event) => event.command.state === "failed");
  expect(command).toMatchObject({ value: 30, failureReason: "timeout" });
});

test("an unknown tracker and an invalid action are refused", async () => {
  const path = `/trackers/${generateImei()}/actions`;
  expect((await controlClient.sendRequest("POST", path, { type: "sendSos" })).status).toBe(404);
  const { body } = await controlClient.sendRequest("POST", path, { type: "setBattery", batteryPct: 101 });
  expect(body.fields).toMatchObject([{ field: "batteryPct" }]);
});
