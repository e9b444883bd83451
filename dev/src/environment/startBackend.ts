import cors from "@fastify/cors";
import { createGateway, type GatewayPorts } from "@hereabouts/gateway/createGateway";
import { createServer, type Server } from "@hereabouts/server/createServer";
import { createLogger } from "@hereabouts/server/logger";
import { createSmtpTransport } from "@hereabouts/server/mail/mailTransport";
import type { Logger } from "pino";
import { createControlServer } from "../control/createControlServer";
import { Fleet } from "../fleet/Fleet";
import { AdjustableClock } from "../standIns/AdjustableClock";
import { FakePushSender } from "../standIns/FakePushSender";
import { GatewayClient } from "../standIns/GatewayClient";
import { startLocalInbox, type LocalInbox } from "../standIns/localInbox";
import { CleanupStack } from "./CleanupStack";
import { LOOPBACK_CORS_OPTIONS } from "./loopbackCors";

export interface BackendPorts extends GatewayPorts {
  api: number;
  control: number;
}

export interface BackendOptions {
  databaseUrl: string;
  /** An omitted port is a free one. */
  ports?: Partial<BackendPorts>;
  /** Defaults to errors on standard output. */
  logger?: Logger;
  /** Keeps the clock's offset across restarts. */
  clockStore?: { initialOffsetMs: number; addOffset(durationMs: number): Promise<void> };
}

export interface Backend {
  url: string;
  controlUrl: string;
  gatewayPorts: GatewayPorts;
  gateway: GatewayClient;
  server: Server;
  clock: AdjustableClock;
  pushSender: FakePushSender;
  inbox: LocalInbox;
  /** The simulated trackers of the control page; empty until startTrackers is called. */
  fleet: Fleet;
  /** Advances the clock, sends the new server time to the open streams and runs the due tasks. */
  advanceClock(durationMs: number): Promise<void>;
  close(): Promise<void>;
}

export const LOOPBACK_HOST = "127.0.0.1";
const GATEWAY_TOKEN = "development-gateway-token-0123456789";

async function startServices(options: BackendOptions, cleanup: CleanupStack): Promise<Backend> {
  const { databaseUrl, logger = createLogger("error"), clockStore } = options;
  const ports = { api: 0, control: 0, watch: 0, eview: 0, ...options.ports };
  const clock = new AdjustableClock();
  clock.advanceBy(clockStore?.initialOffsetMs ?? 0);
  const commonDependencies = { gatewayToken: GATEWAY_TOKEN, clock, logger };

  const pushSender = new FakePushSender();
  const inbox = cleanup.addResource(await startLocalInbox());
  const mailTransport = createSmtpTransport(inbox.smtpUrl, "Hereabouts <no-reply@example.com>");
  const server = cleanup.addResource(
    await createServer(
      { ...commonDependencies, databaseUrl, trustProxy: "loopback", mailTransport, pushSender },
      (app) => app.register(cors, LOOPBACK_CORS_OPTIONS),
    ),
  );
  const url = await server.app.listen({ host: LOOPBACK_HOST, port: ports.api });
  // A browser keeps connections that never sent a request, and they would delay the server's close.
  cleanup.addCallback(() => server.app.server.closeAllConnections());
  const { ports: gatewayPorts } = cleanup.addResource(
    await createGateway({ ...commonDependencies, apiUrl: url, host: LOOPBACK_HOST, ports }),
  );
  const gateway = new GatewayClient(url, GATEWAY_TOKEN);
  const fleet = cleanup.addResource(new Fleet({ db: server.context.db, clock, gatewayPorts }));

  async function advanceClock(durationMs: number): Promise<void> {
    await clockStore?.addOffset(durationMs);
    clock.advanceBy(durationMs);
    server.app.streamHub.sendHeartbeats();
    // A connected tracker would have reported during the skipped time, so it must not raise a reportTimeout.
    const heartbeats = fleet.listConnectedImeis().map((imei) => ({ imei }));
    if (heartbeats.length > 0) await gateway.postReports(heartbeats);
    await server.runDueTasks();
  }

  const services = { server, clock, pushSender, inbox, fleet, advanceClock };
  const controlServer = cleanup.addResource(await createControlServer(services));
  const controlUrl = await controlServer.listen({ host: LOOPBACK_HOST, port: ports.control });
  return { ...services, url, controlUrl, gatewayPorts, gateway, close: () => cleanup.close() };
}

/** Starts the real server and gateway with their stand-ins, and the control server, all on loopback. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const cleanup = new CleanupStack();
  try {
    return await startServices(options, cleanup);
  } catch (error) {
    await cleanup.close();
    throw error;
  }
}
