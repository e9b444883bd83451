import type { ServerDependencies } from "@hereabouts/server/context";
import { createServer, type Server } from "@hereabouts/server/createServer";
import type { HttpApp } from "@hereabouts/server/http/createHttpApp";
import { createLogger } from "@hereabouts/server/logger";
import { createSmtpTransport } from "@hereabouts/server/mail/mailTransport";
import { createTemporaryDatabase } from "../database/databases";
import { AdjustableClock } from "../standIns/AdjustableClock";
import { FakePushSender } from "../standIns/FakePushSender";
import { GatewayClient } from "../standIns/GatewayClient";
import { startLocalInbox, type LocalInbox } from "../standIns/localInbox";

export const TEST_GATEWAY_TOKEN = "test-gateway-token-0123456789abcdef";

export interface TestServerOptions {
  /** An existing database, for a replica or a restart. By default a temporary one is created and dropped on close. */
  databaseUrl?: string;
  /** Defaults to a clock that is frozen at the current time. */
  clock?: AdjustableClock;
  pushSender?: FakePushSender;
  overrides?: Partial<ServerDependencies>;
  registerPlugins?: (app: HttpApp) => unknown;
}

export interface TestServer extends Server {
  url: string;
  databaseUrl: string;
  clock: AdjustableClock;
  pushSender: FakePushSender;
  inbox: LocalInbox;
  gateway: GatewayClient;
  logLines: string[];
  /** Advances the clock, runs the due tasks and waits for background tasks. */
  advanceClock(durationMs: number): Promise<void>;
}

/** Starts the real server on a free loopback port, with real PostgreSQL and SMTP. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { clock = new AdjustableClock(new Date()), pushSender = new FakePushSender() } = options;
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: undefined }
    : await createTemporaryDatabase();
  const inbox = await startLocalInbox();
  const releaseResources = async (): Promise<void> => {
    await inbox.close();
    await database.drop?.();
  };
  const logLines: string[] = [];
  const dependencies: ServerDependencies = {
    databaseUrl: database.url,
    gatewayToken: TEST_GATEWAY_TOKEN,
    trustProxy: "loopback",
    clock,
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    mailTransport: createSmtpTransport(inbox.smtpUrl, "Hereabouts <no-reply@example.com>"),
    pushSender,
    ...options.overrides,
  };
  const server = await createServer(dependencies, options.registerPlugins).catch(async (error: unknown) => {
    await releaseResources();
    throw error;
  });
  const url = await server.app.listen({ host: "127.0.0.1", port: 0 });
  const { backgroundTasks } = server.context;
  await backgroundTasks.waitUntilIdle();
  return {
    ...server,
    url,
    databaseUrl: database.url,
    clock,
    pushSender,
    inbox,
    gateway: new GatewayClient(url, TEST_GATEWAY_TOKEN),
    logLines,
    advanceClock: async (durationMs) => {
      await backgroundTasks.waitUntilIdle();
      clock.advanceBy(durationMs);
      await server.runDueTasks();
      await backgroundTasks.waitUntilIdle();
    },
    close: async () => {
      await server.close();
      await releaseResources();
    },
  };
}
