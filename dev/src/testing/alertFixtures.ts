import type { AlertEvent, AlertPage, AuthResponse, Report } from "@hereabouts/contract";
import type { PushPayload } from "@hereabouts/server/push/pushSender";
import { ApiClient } from "../standIns/ApiClient";
import {
  createTestDevice,
  createTestUser,
  registerPushToken,
  shareDevice,
  type ApiEndpoint,
  type TestDevice,
  type TestUser,
} from "./fixtures";
import type { TestServer } from "./testServer";

export type PushRecipient = TestUser & { pushToken: string };

async function addPushToken(user: TestUser): Promise<PushRecipient> {
  return { ...user, pushToken: await registerPushToken(user) };
}

/** Creates a device with an owner and `viewerCount` viewers, each with a push token. */
export async function createSharedDevice(
  server: ApiEndpoint,
  viewerCount = 0,
): Promise<{ device: TestDevice; owner: PushRecipient; viewers: PushRecipient[] }> {
  const owner = await addPushToken(await createTestUser(server));
  const device = await createTestDevice(server, owner);
  const viewers = await Promise.all(
    Array.from({ length: viewerCount }, () => createTestUser(server).then(addPushToken)),
  );
  for (const viewer of viewers) await shareDevice(owner, device.id, viewer, "viewer");
  return { device, owner, viewers };
}

/** Signs `user` in on `server` and returns the user with that new session. */
export async function createTestSession({ url }: ApiEndpoint, { id, email, password }: TestUser): Promise<TestUser> {
  const { token } = await new ApiClient(url).fetchJson<AuthResponse>("POST", "/auth/login", { email, password });
  return { id, email, password, token, client: new ApiClient(url, token) };
}

/** Posts `report`, by default dated at the server's time, and waits for the pushes that it causes. */
export async function postReportAndWait(server: TestServer, { imei }: TestDevice, report: Report = {}): Promise<void> {
  await server.gateway.postReports([{ imei, ts: server.clock.getNow().toISOString(), ...report }]);
  await server.context.backgroundTasks.waitUntilIdle();
}

/** Returns the first page of the feed of `user`. */
export async function fetchAlerts({ url }: ApiEndpoint, user: TestUser): Promise<AlertEvent[]> {
  return (await new ApiClient(url, user.token).fetchJson<AlertPage>("GET", "/alerts")).alerts;
}

export function getPushes({ pushSender }: TestServer, { pushToken }: { pushToken: string }): PushPayload[] {
  return pushSender.recordedPushes.filter(({ token }) => token === pushToken).map(({ payload }) => payload);
}

export function getPushTypes(server: TestServer, recipient: { pushToken: string }): string[] {
  return getPushes(server, recipient).map(({ data }) => data.type);
}
