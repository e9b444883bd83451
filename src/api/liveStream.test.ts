import { STREAM_HEARTBEAT_INTERVAL_MS } from "@hereabouts/contract";
import { EventEmitter, once } from "node:events";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { WebSocket, WebSocketServer } from "ws";
import { setApiUrl } from "./httpClient";
import { openLiveStream } from "./liveStream";

vi.stubGlobal(
  "WebSocket",
  class extends WebSocket {
    // Unlike the phone's WebSocket, ws throws an error event that has no listener.
    constructor(url) {
      super(url).on("error", () => {});
    }
  },
);

const emitter = new EventEmitter();
let server, serverSocket, stream, onInterrupt;

beforeEach(async () => {
  server = new WebSocketServer({ host: "127.0.0.1", port: 0 }).on("connection", (socket) => {
    serverSocket = socket.once("message", () => socket.send(JSON.stringify({ type: "ready" })));
  });
  await once(server, "listening");
  setApiUrl(`http://127.0.0.1:${server.address().port}`);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onInterrupt = vi.fn(() => emitter.emit("interrupt"));
  stream = openLiveStream("token", ({ type }) => emitter.emit(type), onInterrupt);
  await once(emitter, "ready");
});
afterEach(() => {
  stream.close();
  server.close();
  vi.useRealTimers();
});

test("a closed connection reports the interruption and reconnects within 1 s", async () => {
  serverSocket.terminate();
  await once(emitter, "interrupt");
  expect(stream.isReady()).toBe(false);
  vi.advanceTimersByTime(1000);
  await once(emitter, "ready");
  expect(stream.isReady()).toBe(true);
});

test("heartbeats keep a connection open, and a connection without them is replaced", async () => {
  for (let heartbeatCount = 0; heartbeatCount < 3; heartbeatCount++) {
    vi.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);
    serverSocket.send(JSON.stringify({ type: "heartbeat" }));
    await once(emitter, "heartbeat");
  }
  expect(onInterrupt).not.toHaveBeenCalled();

  vi.advanceTimersByTime(2 * STREAM_HEARTBEAT_INTERVAL_MS);
  expect(onInterrupt).toHaveBeenCalledOnce();
  await once(emitter, "ready");
  expect(stream.isReady()).toBe(true);
});
