import { COMMAND_TIMEOUT_MS } from "@hereabouts/contract";
import { createFixAtDistance, createTestDevice, createTestUser, shareDevice } from "@hereabouts/dev/testing/fixtures";
import { countOutcomes, getOutcome } from "@hereabouts/dev/testing/responses";
import { openStream } from "@hereabouts/dev/testing/streamClient";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

let server: TestServer;
let owner, device, path;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await createTestUser(server);
  device = await createTestDevice(server, owner);
  path = `/devices/${device.id}`;
});
afterAll(() => server.close());

const postCommand = (command, { client } = owner) => client.sendRequest("POST", `${path}/commands`, command);
const requestInterval = async (value) => (await postCommand({ kind: "setInterval", value })).body;
const postResult = ({ id }, state) => server.gateway.sendRequest("POST", `/gateway/commands/${id}/result`, { state });
const listCommands = async () => (await owner.client.fetchJson("GET", `${path}/commands`)).commands;
const listStates = async () => (await listCommands()).map(({ state, failureReason }) => failureReason ?? state);
const getIntervalSec = async () => (await owner.client.fetchJson("GET", path)).updateIntervalSec;

async function listGatewayCommands() {
  const { commands } = await server.gateway.fetchJson("GET", "/gateway/commands");
  return commands.filter(({ imei }) => imei === device.imei);
}

test("updateIntervalSec changes only when the tracker confirms", async () => {
  const stream = await openStream(server, owner);
  const command = await requestInterval(30);
  expect(command).toMatchObject({ deviceId: device.id, state: "pending", failureReason: null });
  expect(await getIntervalSec()).toBe(60);
  const { imei } = device;
  expect(await listGatewayCommands()).toEqual([
    { id: command.id, imei, protocolDeviceId: imei.slice(4, 14), kind: "setInterval", value: 30 },
  ]);

  expect((await postResult(command, "applied")).status).toBe(204);
  expect([await getIntervalSec(), await listStates(), await listGatewayCommands()]).toEqual([30, ["applied"], []]);
  await stream.waitForEvent("command", (event) => event.command.state === "applied");
  await stream.waitForEvent("device", (event) => event.device.updateIntervalSec === 30);
  await stream.close();
});

test("an interval outside the six values is refused", async () => {
  expect(await requestInterval(45)).toMatchObject({ code: "VALIDATION_FAILED", fields: [{ field: "value" }] });
});

test("a command fails at 10 minutes, whether or not runDueTasks has run", async () => {
  const stream = await openStream(server, owner);
  await requestInterval(30);
  await server.advanceClock(COMMAND_TIMEOUT_MS - 1);
  expect(await listStates()).toEqual(["pending"]);
  expect(await listGatewayCommands()).toHaveLength(1);
  server.clock.advanceBy(1);
  expect([await listStates(), await listGatewayCommands()]).toEqual([["timeout"], []]);
  await server.runDueTasks();
  await stream.waitForEvent("command", (event) => event.command.failureReason === "timeout");
  await stream.close();
});

test("a retry leaves an expired command failed by timeout", async () => {
  await requestInterval(30);
  server.clock.advanceBy(COMMAND_TIMEOUT_MS);
  await requestInterval(30);
  expect(await listStates()).toEqual(["pending", "timeout"]);
});

test("a rejection fails a pending command and does not undo an applied one", async () => {
  const appliedCommand = await requestInterval(30);
  await postResult(appliedCommand, "applied");
  await postResult(appliedCommand, "failed");
  await postResult(await requestInterval(10), "failed");
  expect([await getIntervalSec(), await listStates()]).toEqual([30, ["rejected", "applied"]]);
});

test("of concurrent commands of one kind, only the newest stays pending", async () => {
  expect(await countOutcomes([10, 30, 300].map((value) => postCommand({ kind: "setInterval", value })))).toEqual({
    OK: 3,
  });
  await postCommand({ kind: "requestFix" });
  expect(await listStates()).toEqual(["pending", "pending", "superseded", "superseded"]);
  expect(await listGatewayCommands()).toMatchObject([{ kind: "setInterval" }, { kind: "requestFix", value: null }]);
});

test("the stream sends a new command before the failure of the one that it supersedes", async () => {
  const stream = await openStream(server, owner);
  await requestInterval(10);
  await requestInterval(30);
  await stream.waitForEvent("command", ({ command }) => command.failureReason === "superseded");
  expect(stream.getEvents("command").map(({ command }) => command.state)).toEqual(["pending", "pending", "failed"]);
  await stream.close();
});

test("a late confirmation is recorded unless a newer command was applied", async () => {
  const oldestCommand = await requestInterval(10);
  const expiredCommand = await requestInterval(30);
  await server.advanceClock(COMMAND_TIMEOUT_MS);
  const newestCommand = await requestInterval(300);
  await postResult(expiredCommand, "applied");
  await postResult(oldestCommand, "applied");
  expect([await getIntervalSec(), await listStates()]).toEqual([30, ["pending", "applied", "superseded"]]);
  await postResult(newestCommand, "applied");
  await postResult(expiredCommand, "applied");
  expect(await getIntervalSec()).toBe(300);
});

test("each PATCH with sosContacts creates a command, also for an unchanged or empty list", async () => {
  await owner.client.fetchJson("PATCH", path, { sosContacts: ["+1 415 555 0100"] });
  await server.advanceClock(COMMAND_TIMEOUT_MS);
  await owner.client.fetchJson("PATCH", path, { sosContacts: ["+14155550100"] });
  expect(await listStates()).toEqual(["pending", "timeout"]);
  expect(await listGatewayCommands()).toMatchObject([{ kind: "setSosContacts", value: ["+14155550100"] }]);
  await owner.client.fetchJson("PATCH", path, { sosContacts: [] });
  expect(await listGatewayCommands()).toMatchObject([{ kind: "setSosContacts", value: [] }]);
});

test("the list holds the 10 newest commands of each kind", async () => {
  await requestInterval(30);
  for (let index = 0; index < 11; index++) await postCommand({ kind: "requestFix" });
  expect((await listCommands()).map(({ kind }) => kind)).toEqual([...Array(10).fill("requestFix"), "setInterval"]);
});

test("a removed device's command is not sent to the tracker after a new claim", async () => {
  const command = await requestInterval(30);
  await owner.client.fetchJson("DELETE", path);
  await createTestDevice(server, owner, { imei: device.imei });
  expect(await listGatewayCommands()).toEqual([]);
  await server.context.backgroundTasks.waitUntilIdle();
  expect(await getOutcome(postResult(command, "applied"))).toBe("NOT_FOUND");
});

test.each(["sos", "fall"])("a viewer can request a fix only while a %s alert is open", async (alarm) => {
  const viewer = await createTestUser(server);
  await shareDevice(owner, device.id, viewer, "viewer");
  const requestFix = () => getOutcome(postCommand({ kind: "requestFix" }, viewer));
  await server.gateway.postReports([{ imei: device.imei, batteryPct: 5 }]);
  expect(await requestFix()).toBe("INSUFFICIENT_ROLE");

  await server.gateway.postReports([{ imei: device.imei, fix: createFixAtDistance(0), alarms: [alarm] }]);
  expect(await requestFix()).toBe("OK");
  expect(await getOutcome(postCommand({ kind: "setInterval", value: 10 }, viewer))).toBe("INSUFFICIENT_ROLE");

  const { alerts } = await viewer.client.fetchJson("GET", "/alerts");
  await viewer.client.fetchJson("POST", `/alerts/${alerts[0].id}/ack`);
  expect(await requestFix()).toBe("INSUFFICIENT_ROLE");
});
