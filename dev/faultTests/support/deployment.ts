import pg from "pg";
import { onTestFinished } from "vitest";
import { createTemporaryDatabase } from "../../src/database/databases";
import { startLocalInbox, type LocalInbox } from "../../src/standIns/localInbox";
import { startLocalPushRelay, type LocalPushRelay } from "../../src/standIns/localPushRelay";
import { createSharedDevice, type PushRecipient } from "../../src/testing/alertFixtures";
import { createTestDevice, shareDevice, type TestDevice } from "../../src/testing/fixtures";
import {
  startGatewayProcess,
  startServerProcess,
  type GatewayProcess,
  type ProductionProcess,
  type ServerProcess,
} from "../../src/testing/productionProcess";
import { AppClient } from "./AppClient";
import { FixSource, SosSource, type ReportSource } from "./reportSources";
import { TcpProxy } from "./TcpProxy";

export interface Deployment {
  server: ServerProcess;
  gateway: GatewayProcess;
  /** A direct connection, which bypasses `databaseProxy`. */
  databaseClient: pg.Client;
  databaseProxy: TcpProxy;
  relay: LocalPushRelay;
  inbox: LocalInbox;
  /** The members of every device, the owner first. */
  members: PushRecipient[];
  apps: AppClient[];
  sources: ReportSource[];
}

/** Vitest runs the onTestFinished callbacks in reverse order, also after a failure. */
export function closeAfterTest<Resource extends { close(): unknown }>(resource: Resource): Resource {
  onTestFinished(async () => void (await resource.close()));
  return resource;
}

export function killAfterTest<Process extends ProductionProcess>(productionProcess: Process): Process {
  closeAfterTest({ close: () => productionProcess.kill("SIGKILL") });
  return productionProcess;
}

/** Returns the URL of an empty database that is dropped after the test. */
export async function createTestDatabase(): Promise<string> {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

export async function connectTestClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString });
  onTestFinished(() => client.end());
  await client.connect();
  return client;
}

/** Starts the production server and gateway, with reports and SOS presses flowing to two members' open apps. */
export async function startDeployment(): Promise<Deployment> {
  const databaseUrl = new URL(await createTestDatabase());
  const databaseClient = await connectTestClient(databaseUrl.href);
  const { host, port } = databaseClient;
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const databaseProxy = closeAfterTest(await new TcpProxy(target).listen());
  databaseUrl.searchParams.set("host", "127.0.0.1");
  databaseUrl.searchParams.set("port", String(databaseProxy.port));
  const relay = closeAfterTest(await startLocalPushRelay());
  const inbox = closeAfterTest(await startLocalInbox());
  const server = killAfterTest(
    await startServerProcess({
      DATABASE_URL: databaseUrl.href,
      SMTP_URL: inbox.smtpUrl,
      PUSH_RELAY_URL: relay.url,
      IOS_BUNDLE_ID: "com.example.app",
    }),
  );
  const gateway = killAfterTest(await startGatewayProcess({ API_URL: server.url }));

  const { device: watchDevice, owner, viewers } = await createSharedDevice(server, 1);
  async function addSharedDevice(): Promise<TestDevice> {
    const device = await createTestDevice(server, owner);
    for (const viewer of viewers) await shareDevice(owner, device.id, viewer, "viewer");
    return device;
  }
  const [eviewDevice, fixDevice] = [await addSharedDevice(), await addSharedDevice()];
  const members = [owner, ...viewers];
  const apps = members.map((member) => closeAfterTest(new AppClient(member)));
  const sources = [
    new SosSource(watchDevice, "watch", gateway.watchPort),
    new SosSource(eviewDevice, "eview", gateway.eviewPort),
    new FixSource(fixDevice, gateway.eviewPort),
  ].map(closeAfterTest);
  return { server, gateway, databaseClient, databaseProxy, relay, inbox, members, apps, sources };
}
