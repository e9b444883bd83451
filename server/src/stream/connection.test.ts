import { createTestDevice, createTestUser } from "@hereabouts/dev/testing/fixtures";
import { openStream, StreamClient } from "@hereabouts/dev/testing/streamClient";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { once } from "node:events";
import { connect } from "node:net";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { LISTENER_APPLICATION_NAME } from "./ChangeListener";
import { publishChanges, type Change } from "./publishChanges";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createStateChange(deviceId: string, firmware: string): Change {
  const state = { lastFix: null, lastSeenAtMs: null, batteryPct: null, firmware };
  return { type: "deviceState", deviceId, state };
}

function createFenceRemoval(deviceId: string, fenceId: string): Change {
  return { type: "event", deviceId, event: { type: "fenceRemoved", deviceId, fenceId } };
}

test("changes that span many payloads arrive complete and in order", async () => {
  const owner = await createTestUser(server);
  const device = await createTestDevice(server, owner);
  const stream = await openStream(server, owner);
  const expectedIds = Array.from({ length: 1000 }, (_, index) => `"👵\r\n${index}`);
  await publishChanges(
    server.context.db,
    expectedIds.map((fenceId) => createFenceRemoval(device.id, fenceId)),
  );
  await expect.poll(() => stream.getEvents("fenceRemoved").map(({ fenceId }) => fenceId)).toEqual(expectedIds);
});

test("consecutive states of a device are reduced to the newest, in order with other events", async () => {
  const owner = await createTestUser(server);
  const stream = await openStream(server, owner);
  const [{ id: firstId }, { id: secondId }] = [
    await createTestDevice(server, owner),
    await createTestDevice(server, owner),
  ];
  await expect.poll(() => stream.getEvents("members")).toHaveLength(2);
  await publishChanges(server.context.db, [
    createStateChange(firstId, "replaced"),
    createStateChange(secondId, "b"),
    createStateChange(firstId, "a"),
    createFenceRemoval(firstId, "c"),
    createStateChange(firstId, "d"),
  ]);
  const getValues = () => stream.events.flatMap((event) => event.state?.firmware ?? event.fenceId ?? []);
  await expect.poll(getValues).toEqual(["a", "b", "c", "d"]);
});

test.each([
  ["an unknown token", JSON.stringify({ type: "auth", token: "unknown" }), 4401],
  ["malformed JSON", "{", 1008],
  ["another message type", JSON.stringify({ type: "subscribe" }), 1008],
  ["a message of 1,025 bytes", "x".repeat(1025), 1009],
])("%s closes the stream", async (_description, message, expectedCode) => {
  const stream = new StreamClient(server);
  await once(stream.socket, "open");
  stream.socket.send(message);
  expect(await stream.closeCode).toBe(expectedCode);
  expect(stream.events).toEqual([]);
});

test("a stream that never authenticates and a refused upgrade time out; an idle authenticated stream does not", async () => {
  const authenticatedStream = await openStream(server, await createTestUser(server));
  const refusedSocket = connect(Number(new URL(server.url).port), "127.0.0.1").resume();
  refusedSocket.write("GET /devices HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n");
  expect(await new StreamClient(server).closeCode).toBe(1008);
  await expect.poll(() => refusedSocket.closed).toBe(true);
  expect(authenticatedStream.socket.readyState).toBe(authenticatedStream.socket.OPEN);
});

test("a heartbeat carries the server time", async () => {
  const stream = await openStream(server, await createTestUser(server));
  server.app.streamHub.sendHeartbeats();
  expect((await stream.waitForEvent("heartbeat")).serverTime).toBe(server.clock.getNow().toISOString());
});

test("a peer that does not answer a ping is disconnected", async () => {
  const user = await createTestUser(server);
  const deadStream = await openStream(server, user, { autoPong: false });
  const liveStream = await openStream(server, user);
  server.app.streamHub.pingPeers();
  await once(liveStream.socket, "ping");
  // The server answers this ping after it has read the preceding pong.
  liveStream.socket.ping();
  await once(liveStream.socket, "pong");
  server.app.streamHub.pingPeers();
  expect(await deadStream.closeCode).toBe(1006);
  const device = await createTestDevice(server, user);
  expect((await liveStream.waitForEvent("device")).device.id).toBe(device.id);
});

test("a client that stops reading is disconnected while another receives every event", async () => {
  const owner = await createTestUser(server);
  const device = await createTestDevice(server, owner);
  const pausedStream = await openStream(server, owner);
  const readingStream = await openStream(server, owner);
  pausedStream.socket.pause();
  const changes = Array.from({ length: 20 }, (_, index) => createFenceRemoval(device.id, String(index).padEnd(7000)));
  // 14 MB in total, which exceeds the kernel's socket buffers.
  for (let batchCount = 1; batchCount <= 100; batchCount++) {
    await publishChanges(server.context.db, changes);
    await expect.poll(() => readingStream.getEvents("fenceRemoved").length, { interval: 1 }).toBe(batchCount * 20);
  }
  pausedStream.socket.resume();
  expect(await pausedStream.closeCode).toBe(1006);
  expect(pausedStream.events.length).toBeLessThan(2000);
});

test("a lost LISTEN connection closes streams with a transient code, and events resume after it reconnects", async () => {
  const owner = await createTestUser(server);
  const stream = await openStream(server, owner);
  await server.context.pool.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1",
    [LISTENER_APPLICATION_NAME],
  );
  expect(await stream.closeCode).toBe(1013);
  const newStream = await vi.waitFor(() => openStream(server, owner), { timeout: 20_000 });
  const device = await createTestDevice(server, owner);
  expect((await newStream.waitForEvent("device")).device.id).toBe(device.id);
});

test("a database error closes a stream with a transient code, during and after authentication", async () => {
  const owner = await createTestUser(server);
  const device = await createTestDevice(server, owner);
  const readyStream = await openStream(server, owner);
  await server.context.pool.query("ALTER TABLE sessions RENAME TO unavailable_sessions");
  try {
    await expect(openStream(server, owner)).rejects.toThrow("code 1013");
    await publishChanges(server.context.db, [{ type: "deviceChanged", deviceId: device.id }]);
    expect(await readyStream.closeCode).toBe(1013);
  } finally {
    await server.context.pool.query("ALTER TABLE unavailable_sessions RENAME TO sessions");
  }
});

test("a shutdown closes streams with a transient code", async () => {
  const replica = await startTestServer({ databaseUrl: server.databaseUrl });
  const stream = await openStream(replica, await createTestUser(replica));
  await replica.close();
  expect(await stream.closeCode).toBe(1001);
});
