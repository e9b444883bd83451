import type { Clock } from "@hereabouts/contract";
import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import { ServerClient } from "./api/ServerClient";
import { CommandDispatcher } from "./commands/CommandDispatcher";
import { ConnectionRegistry } from "./connections/ConnectionRegistry";
import { ReadScheduler } from "./connections/ReadScheduler";
import { TrackerConnection, type ConnectionContext } from "./connections/TrackerConnection";
import type { GatewayContext } from "./context";
import { DEFAULT_LIMITS, type Limits } from "./limits";
import { eviewProtocol } from "./protocols/eview";
import type { Protocol } from "./protocols/protocol";
import { watchProtocol } from "./protocols/watch";
import { RateLimitedLogger } from "./RateLimitedLogger";
import { ReportQueue } from "./reports/ReportQueue";

export type ProtocolName = "watch" | "eview";
export type GatewayPorts = Record<ProtocolName, number>;

export interface GatewayDependencies {
  apiUrl: string;
  gatewayToken: string;
  host: string;
  /** Port 0 selects a free port. */
  ports: GatewayPorts;
  clock: Clock;
  logger: Logger;
  limits?: Partial<Limits>;
}

export interface Gateway {
  /** The bound ports. */
  ports: GatewayPorts;
  /** Stops reading, uploads the queued reports for up to limits.drainTimeoutMs, and closes all connections. */
  close(): Promise<void>;
}

/** A whole fleet reconnects at once after a restart. */
const LISTEN_BACKLOG = 4096;
/** A socket stops reading at this many unprocessed bytes, so that a backlog stays in the kernel. */
const SOCKET_HIGH_WATER_MARK_BYTES = 256;
const DRAIN_POLL_INTERVAL_MS = 10;

function createContext(dependencies: GatewayDependencies, closeSignal: AbortSignal): ConnectionContext {
  const { apiUrl, gatewayToken, clock, logger } = dependencies;
  const limits = { ...DEFAULT_LIMITS, ...dependencies.limits };
  const serverClient = new ServerClient(apiUrl, gatewayToken, limits.requestTimeoutMs);
  const rateLimitedLogger = new RateLimitedLogger(logger);
  const context: GatewayContext = { serverClient, clock, limits, logger, rateLimitedLogger, closeSignal };
  const registry = new ConnectionRegistry();
  const commandDispatcher = new CommandDispatcher(context, registry);
  return {
    ...context,
    registry,
    commandDispatcher,
    readScheduler: new ReadScheduler(),
    reportQueue: new ReportQueue(context),
  };
}

async function runDeadlineLoop({ registry, limits, closeSignal }: ConnectionContext): Promise<void> {
  while (!closeSignal.aborted) {
    await registry.visitConnections((connection, nowMs) => connection.checkDeadlines(nowMs));
    await sleep(limits.deadlineCheckIntervalMs, undefined, { ref: false });
  }
}

async function drainQueues({ reportQueue, commandDispatcher, limits, logger }: ConnectionContext): Promise<void> {
  const deadlineMs = performance.now() + limits.drainTimeoutMs;
  const hasUnsentItems = (): boolean =>
    reportQueue.getUnsentCounts().unsentReportCount > 0 || commandDispatcher.hasUnsentResults;
  while (hasUnsentItems() && performance.now() < deadlineMs) await sleep(DRAIN_POLL_INTERVAL_MS);
  reportQueue.logDroppedReports();
  logger[hasUnsentItems() ? "error" : "info"](reportQueue.getUnsentCounts(), "Gateway stopped");
}

/** Returns a gateway that listens for the trackers of every protocol. It does not need the server to be reachable. */
export async function createGateway(dependencies: GatewayDependencies): Promise<Gateway> {
  const { host, logger } = dependencies;
  const closeController = new AbortController();
  const context = createContext(dependencies, closeController.signal);
  const { registry, commandDispatcher } = context;
  const listeners: Server[] = [];

  async function startListener<Frame>(name: ProtocolName, protocol: Protocol<Frame>): Promise<number> {
    const port = dependencies.ports[name];
    const listener = createServer({ noDelay: true, highWaterMark: SOCKET_HIGH_WATER_MARK_BYTES }, (socket) =>
      registry.addConnection(new TrackerConnection(context, protocol, socket)),
    );
    listeners.push(listener.listen({ host, port, backlog: LISTEN_BACKLOG }));
    await once(listener, "listening").catch((error: NodeJS.ErrnoException) => {
      for (const openListener of listeners) openListener.close();
      throw new Error(
        `Cannot listen on ${host}:${port}: ${error.code}. Free the port, or change HOST or ${name.toUpperCase()}_PORT.`,
      );
    });
    listener.on("error", (error) =>
      context.rateLimitedLogger.writeLine("error", { cause: error.message }, "Cannot accept a connection"),
    );
    return (listener.address() as AddressInfo).port;
  }

  const ports = {
    watch: await startListener("watch", watchProtocol),
    eview: await startListener("eview", eviewProtocol),
  };
  void runDeadlineLoop(context);
  void commandDispatcher.runPollLoop();
  logger.info({ host, ports }, "Gateway listening");

  async function closeGateway(): Promise<void> {
    commandDispatcher.stopPolling();
    for (const listener of listeners) listener.close();
    for (const connection of registry.connections) connection.stopReading();
    await drainQueues(context);
    closeController.abort();
    for (const connection of registry.connections) connection.close("shutdown");
    await context.serverClient.close();
  }

  let closePromise: Promise<void> | undefined;
  return { ports, close: () => (closePromise ??= closeGateway()) };
}
