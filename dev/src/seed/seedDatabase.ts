import {
  DAY_MS,
  isPinnedAlert,
  MAX_REPORTS_PER_REQUEST,
  MINUTE_MS,
  RETENTION_MS,
  type AlertPage,
  type AuthResponse,
  type GatewayCommandList,
  type Role,
} from "@hereabouts/contract";
import { createPartitions, PARTITIONED_TABLES } from "@hereabouts/server/database/partitions";
import { startBackend, type Backend } from "../environment/startBackend";
import { ApiClient } from "../standIns/ApiClient";
import type { StreetNetwork } from "../streets/StreetNetwork";
import { createTestDevice, createTestFence, shareDevice, type TestUser } from "../testing/fixtures";
import { SEED_DEVICES, SPARE_IMEIS, type SeedDevice } from "./devices";
import { generateReports, type DatedReport } from "./generateReports";
import { DEV_EMAILS, DEV_PASSWORD } from "./logins";

/** Fences exist for this last part of the history, so that the feed has a few exits instead of hundreds. */
const FENCE_AGE_MS = DAY_MS;
const ACKNOWLEDGEMENT_DELAY_MS = 2 * MINUTE_MS;

async function registerUser({ url }: Backend, role: Role): Promise<TestUser> {
  const credentials = { email: DEV_EMAILS[role], password: DEV_PASSWORD };
  const { token, user } = await new ApiClient(url).fetchJson<AuthResponse>("POST", "/auth/register", credentials);
  return { ...credentials, id: user.id, token, client: new ApiClient(url, token) };
}

/** Claims, configures and shares `device`, and returns its id. */
async function createDevice(backend: Backend, users: Record<Role, TestUser>, device: SeedDevice): Promise<string> {
  const { imei, name, simNumber, voicePlan, sosContacts, updateIntervalSec } = device;
  const { client } = users.owner;
  const { id } = await createTestDevice(backend, users.owner, { imei, name, simNumber, voicePlan });
  await client.fetchJson("POST", `/devices/${id}/commands`, { kind: "setInterval", value: updateIntervalSec });
  if (sosContacts.length > 0) await client.fetchJson("PATCH", `/devices/${id}`, { sosContacts });
  for (const role of device.memberRoles) await shareDevice(users.owner, id, users[role], role);
  return id;
}

async function confirmCommands({ gateway }: Backend): Promise<void> {
  const { commands } = await gateway.fetchJson<GatewayCommandList>("GET", "/gateway/commands");
  for (const { id } of commands)
    await gateway.fetchJson("POST", `/gateway/commands/${id}/result`, { state: "applied" });
}

async function postHistory({ gateway, server }: Backend, reports: DatedReport[], signal?: AbortSignal): Promise<void> {
  // Ingest creates a past day's partitions on demand, but repeats the batch for each table.
  const timesMs = reports.map(({ ts }) => Date.parse(ts));
  await Promise.all(PARTITIONED_TABLES.map((table) => createPartitions(server.context.db, timesMs, [table])));
  for (let index = 0; index < reports.length; index += MAX_REPORTS_PER_REQUEST) {
    signal?.throwIfAborted();
    const { rejectedReports } = await gateway.postReports(reports.slice(index, index + MAX_REPORTS_PER_REQUEST));
    if (rejectedReports[0]) throw new Error(`The server rejected a seed report with ${rejectedReports[0].code}`);
  }
}

/** Sets the clock back for each acknowledgement, so that its ackAt is shortly after the alert. */
async function acknowledgePinnedAlerts({ clock }: Backend, { client }: TestUser): Promise<void> {
  const { alerts } = await client.fetchJson<AlertPage>("GET", "/alerts");
  for (const alert of alerts.filter(isPinnedAlert)) {
    clock.offsetMs = Date.parse(alert.ts) + ACKNOWLEDGEMENT_DELAY_MS - Date.now();
    await client.fetchJson("POST", `/alerts/${alert.id}/ack`);
  }
  clock.offsetMs = 0;
}

/** Fills an empty database through the real API with the sample accounts, their devices and 90 days of reports. */
export async function seedDatabase(databaseUrl: string, streets: StreetNetwork, signal?: AbortSignal): Promise<void> {
  const endMs = Date.now();
  const range = { startMs: endMs - RETENTION_MS + 10 * MINUTE_MS, endMs };
  const reports = SEED_DEVICES.flatMap((device) => generateReports(device, streets, range));
  reports.sort((first, second) => Date.parse(first.ts) - Date.parse(second.ts));
  const fenceIndex = reports.findIndex(({ ts }) => Date.parse(ts) >= endMs - FENCE_AGE_MS);

  const backend = await startBackend({ databaseUrl });
  try {
    const users = {
      owner: await registerUser(backend, "owner"),
      manager: await registerUser(backend, "manager"),
      viewer: await registerUser(backend, "viewer"),
    };
    for (const imei of SPARE_IMEIS) await backend.gateway.registerTracker(imei);
    const devicesById = new Map<string, SeedDevice>();
    for (const device of SEED_DEVICES) devicesById.set(await createDevice(backend, users, device), device);
    await confirmCommands(backend);

    await postHistory(backend, reports.slice(0, fenceIndex), signal);
    for (const [id, { home }] of devicesById) {
      await createTestFence(users.owner, id, { centerLat: home.lat, centerLng: home.lng, enterAlertsOn: true });
    }
    await postHistory(backend, reports.slice(fenceIndex), signal);
    await acknowledgePinnedAlerts(backend, users.manager);
  } finally {
    await backend.close();
  }
}
