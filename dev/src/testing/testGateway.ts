import { systemClock, type Clock } from "@hereabouts/contract";
import {
  createGateway,
  type Gateway,
  type GatewayDependencies,
  type ProtocolName,
} from "@hereabouts/gateway/createGateway";
import { createLogger } from "@hereabouts/server/logger";
import { once } from "node:events";
import { createConnection, type Socket } from "node:net";
import { TrackerSimulator, type TrackerSimulatorOptions } from "../simulator/TrackerSimulator";
import { TEST_GATEWAY_TOKEN } from "./testServer";

export interface RawConnection {
  socket: Socket;
  /** Returns all bytes that the gateway has sent. */
  getReceivedText(encoding?: BufferEncoding): string;
}

export interface TestGateway extends Gateway {
  logLines: string[];
  /** Connects a simulated tracker, which `close` disconnects. */
  connectTracker(
    protocol: ProtocolName,
    imei: string,
    options?: Partial<TrackerSimulatorOptions>,
  ): Promise<TrackerSimulator>;
  connectSocket(protocol: ProtocolName): Promise<RawConnection>;
}

export async function openRawConnection(port: number): Promise<RawConnection> {
  const socket = createConnection({ host: "127.0.0.1", port, noDelay: true });
  const chunks: Buffer[] = [];
  await once(socket, "connect");
  socket.on("data", (chunk) => chunks.push(chunk)).on("error", () => socket.destroy());
  return { socket, getReceivedText: (encoding = "latin1") => Buffer.concat(chunks).toString(encoding) };
}

/** Starts the real gateway for `server` on free loopback ports, with short polling intervals. */
export async function startTestGateway(
  { url, clock = systemClock }: { url: string; clock?: Clock },
  overrides: Partial<GatewayDependencies> = {},
): Promise<TestGateway> {
  const logLines: string[] = [];
  const trackers: TrackerSimulator[] = [];
  const { ports, close } = await createGateway({
    apiUrl: url,
    gatewayToken: TEST_GATEWAY_TOKEN,
    host: "127.0.0.1",
    ports: { watch: 0, eview: 0 },
    clock,
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    ...overrides,
    limits: { commandPollIntervalMs: 50, deadlineCheckIntervalMs: 10, drainTimeoutMs: 500, ...overrides.limits },
  });
  return {
    ports,
    logLines,
    connectTracker: async (protocol, imei, options) => {
      const tracker = new TrackerSimulator({ protocol, imei, port: ports[protocol], clock, ...options });
      trackers.push(tracker);
      await tracker.connect();
      return tracker;
    },
    connectSocket: (protocol) => openRawConnection(ports[protocol]),
    close: async () => {
      await close();
      for (const tracker of trackers) tracker.disconnect();
    },
  };
}
