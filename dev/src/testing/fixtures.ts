import {
  getDestination,
  type AssignableRole,
  type AuthResponse,
  type Coordinates,
  type Device,
  type DeviceClaim,
  type Fence,
  type FenceCreation,
  type Invite,
  type Report,
} from "@hereabouts/contract";
import { randomBytes, randomInt, randomUUID } from "node:crypto";
import { ApiClient } from "../standIns/ApiClient";
import type { GatewayClient } from "../standIns/GatewayClient";

/** A running server, in this process or another. */
export interface ApiEndpoint {
  url: string;
  gateway: GatewayClient;
}

export interface TestUser {
  id: string;
  email: string;
  password: string;
  token: string;
  client: ApiClient;
}

export type TestDevice = Device & { imei: string };

/** A position near the centre of the offline map tiles. */
export const HOME_POSITION: Coordinates = { lat: 37.7665, lng: -122.4485 };

export function generateImei(): string {
  return `35${String(randomInt(1e13)).padStart(13, "0")}`;
}

/** Returns a client without a token and with its own forwarded address, so that it shares no per-address rate limit. */
export function createAnonymousClient({ url }: Pick<ApiEndpoint, "url">): ApiClient {
  return new ApiClient(url, undefined, { "x-forwarded-for": `10.${randomBytes(3).join(".")}` });
}

export async function createTestUser(
  { url }: ApiEndpoint,
  email = `user-${randomUUID().slice(0, 8)}@example.com`,
): Promise<TestUser> {
  const password = "test-password";
  const { token, user } = await createAnonymousClient({ url }).fetchJson<AuthResponse>("POST", "/auth/register", {
    email,
    password,
  });
  return { id: user.id, email, password, token, client: new ApiClient(url, token) };
}

/** Registers a tracker and claims it for `owner`. */
export async function createTestDevice(
  { gateway }: ApiEndpoint,
  owner: TestUser,
  overrides: Partial<DeviceClaim> = {},
): Promise<TestDevice> {
  const claim: DeviceClaim = { imei: generateImei(), name: "Rosa", simNumber: "+14155550123", ...overrides };
  await gateway.registerTracker(claim.imei);
  return owner.client.fetchJson("POST", "/devices", claim);
}

/** Makes `member` a member of `deviceId` through an invite from `owner`. */
export async function shareDevice(
  owner: TestUser,
  deviceId: string,
  member: TestUser,
  role: AssignableRole,
): Promise<void> {
  const invite = await owner.client.fetchJson<Invite>("POST", `/devices/${deviceId}/invites`, {
    email: member.email,
    role,
  });
  await member.client.fetchJson("POST", `/invites/${invite.code}/join`);
}

/** Creates a fence; by default "Home", with radius 200 m around HOME_POSITION. */
export function createTestFence(
  user: TestUser,
  deviceId: string,
  overrides: Partial<FenceCreation> = {},
): Promise<Fence> {
  const defaults = {
    name: "Home",
    centerLat: HOME_POSITION.lat,
    centerLng: HOME_POSITION.lng,
    radiusM: 200,
    alertsOn: true,
  };
  return user.client.fetchJson("POST", `/devices/${deviceId}/fences`, { ...defaults, ...overrides });
}

/** Registers a unique push token for the session of `user` and returns it. */
export async function registerPushToken(user: TestUser): Promise<string> {
  const token = `push-${randomUUID()}`;
  await user.client.fetchJson("PUT", "/me/push-token", { token, platform: "ios" });
  return token;
}

/** Returns a GPS fix `distanceM` east of HOME_POSITION. */
export function createFixAtDistance(distanceM: number, accuracyM = 10): NonNullable<Report["fix"]> {
  return { ...getDestination(HOME_POSITION, distanceM, 90), accuracyM, source: "gps" };
}
