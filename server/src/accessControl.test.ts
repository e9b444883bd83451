import { HOUR_MS, STREAM_UNAUTHENTICATED_CLOSE_CODE } from "@hereabouts/contract";
import {
  createAnonymousClient,
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  generateImei,
  HOME_POSITION,
  registerPushToken,
  shareDevice,
} from "@hereabouts/dev/testing/fixtures";
import { createPhotoForm, createSolidImage } from "@hereabouts/dev/testing/photos";
import { requestResetCode } from "@hereabouts/dev/testing/resetCodes";
import { getOutcome } from "@hereabouts/dev/testing/responses";
import { openStream, StreamClient } from "@hereabouts/dev/testing/streamClient";
import { startTestServer, TEST_GATEWAY_TOKEN, type TestServer } from "@hereabouts/dev/testing/testServer";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";

const MEMBERS = ["owner", "manager", "viewer"];
const USERS = [...MEMBERS, "nonMember", "revokedMember"];
const CALLERS = [...USERS, "anonymous", "gateway"];

const assignOutcome = (callers, outcome) => Object.fromEntries(callers.map((caller) => [caller, outcome]));

// The expected outcome for each caller.
const ANYONE = assignOutcome(CALLERS, "OK");
const GATEWAY = { ...assignOutcome(CALLERS, "UNAUTHENTICATED"), gateway: "OK" };
const ANY_USER = { ...ANYONE, anonymous: "UNAUTHENTICATED", gateway: "UNAUTHENTICATED" };
const VIEWER = { ...ANY_USER, nonMember: "NOT_FOUND", revokedMember: "NOT_FOUND" };
const MANAGER = { ...VIEWER, viewer: "INSUFFICIENT_ROLE" };
const OWNER = { ...MANAGER, manager: "INSUFFICIENT_ROLE" };
const INVITEE = {
  ...ANY_USER,
  ...assignOutcome(USERS, "INVITE_EMAIL_MISMATCH"),
  ...assignOutcome(MEMBERS, "ALREADY_SHARED"),
};
const LINK_HOLDER = { ...VIEWER, anonymous: "NOT_FOUND", gateway: "NOT_FOUND" };

const NOW = new Date();
const TIME_RANGE = {
  from: new Date(NOW.getTime() - HOUR_MS).toISOString(),
  to: new Date(NOW.getTime() + HOUR_MS).toISOString(),
};
const SOS_CONTACT = "+14155550188";
const NEW_PASSWORD = "another-password";

/** Each entry is [route, expected outcomes, a function of the scenario that returns the body, query or path parameters]. */
const ROUTE_TABLE = [
  ["GET /healthz", ANYONE],
  ["GET /readyz", ANYONE],
  ["GET /openapi.json", ANYONE],
  ["POST /auth/register", ANYONE, () => ({ body: { email: `${randomUUID()}@example.com`, password: NEW_PASSWORD } })],
  ["POST /auth/login", ANYONE, ({ users: { owner } }) => ({ body: { email: owner.email, password: owner.password } })],
  ["POST /auth/forgot", ANYONE, () => ({ body: { email: `${randomUUID()}@example.com` } })],
  ["POST /auth/reset", ANYONE, async () => ({ body: await createResetBody() })],
  ["POST /auth/logout", ANY_USER],
  ["GET /me", ANY_USER],
  ["PATCH /me", ANY_USER, () => ({ body: { alertPrefs: { lowBattery: false } } })],
  ["DELETE /me", ANY_USER],
  ["GET /me/deletion-summary", ANY_USER],
  ["PUT /me/push-token", ANY_USER, () => ({ body: { token: recordSecret(randomUUID()), platform: "ios" } })],
  ["DELETE /me/push-permission", ANY_USER],
  ["POST /me/test-push", ANY_USER],
  ["GET /devices", ANY_USER],
  [
    "POST /devices",
    ANY_USER,
    async () => ({ body: { imei: await registerImei(), name: "Sam", simNumber: SOS_CONTACT } }),
  ],
  ["GET /devices/:id", VIEWER],
  ["PATCH /devices/:id", MANAGER, () => ({ body: { lowBatteryPct: 30, sosContacts: [SOS_CONTACT] } })],
  ["PATCH /devices/:id", OWNER, () => ({ body: { name: "Nana" } })],
  ["DELETE /devices/:id", OWNER],
  ["GET /devices/:id/photo", VIEWER],
  ["PUT /devices/:id/photo", OWNER, () => ({ body: photoForm })],
  ["DELETE /devices/:id/photo", OWNER],
  ["GET /devices/:id/fixes", VIEWER, () => ({ query: TIME_RANGE })],
  ["GET /devices/:id/timeline", VIEWER, () => ({ query: TIME_RANGE })],
  ["GET /devices/:id/health", VIEWER, () => ({ query: { ...TIME_RANGE, timeZone: "UTC" } })],
  ["GET /devices/:id/safety-check", VIEWER],
  ["POST /devices/:id/exports", VIEWER, () => ({ body: { ...TIME_RANGE, format: "gpx" } })],
  ["GET /exports/:token", LINK_HOLDER, ({ exportTokens }, caller) => ({ token: exportTokens[caller] ?? "unknown" })],
  ["GET /fences", ANY_USER],
  ["GET /devices/:id/fences", VIEWER],
  [
    "POST /devices/:id/fences",
    MANAGER,
    () => ({ body: { name: "Park", centerLat: 1, centerLng: 1, radiusM: 50, alertsOn: true } }),
  ],
  ["PATCH /fences/:id", MANAGER, ({ fence }) => ({ id: fence.id, body: { alertsOn: false } })],
  ["DELETE /fences/:id", MANAGER, ({ fence }) => ({ id: fence.id })],
  ["GET /devices/:id/commands", VIEWER],
  ["POST /devices/:id/commands", MANAGER, () => ({ body: { kind: "setInterval", value: 30 } })],
  // The scenario has an open SOS.
  ["POST /devices/:id/commands", VIEWER, () => ({ body: { kind: "requestFix" } })],
  ["GET /devices/:id/members", VIEWER],
  [
    "PATCH /devices/:id/members/:userId",
    OWNER,
    ({ users }) => ({ userId: users.viewer.id, body: { role: "manager" } }),
  ],
  [
    "DELETE /devices/:id/members/:userId",
    OWNER,
    ({ users }, caller) => ({ userId: (caller === "viewer" ? users.manager : users.viewer).id }),
  ],
  ["GET /devices/:id/invites", OWNER],
  ["POST /devices/:id/invites", OWNER, () => ({ body: { email: "carer@example.com", role: "manager" } })],
  ["DELETE /invites/:code", OWNER, ({ invite }) => ({ code: invite.code })],
  ["POST /invites/:code/join", INVITEE, ({ invite }) => ({ code: invite.code })],
  ["GET /alerts", ANY_USER],
  ["GET /alerts", VIEWER, ({ device }) => ({ query: { deviceId: device.id } })],
  ["GET /alerts/:id", VIEWER, ({ alert }) => ({ id: alert.id })],
  ["POST /alerts/:id/ack", VIEWER, ({ alert }) => ({ id: alert.id })],
  ["GET /gateway/trackers", GATEWAY],
  ["PUT /gateway/trackers/:imei", GATEWAY, () => ({ imei: generateImei() })],
  ["DELETE /gateway/trackers/:imei", GATEWAY, async () => ({ imei: await registerImei() })],
  ["POST /gateway/reports", GATEWAY, ({ device }) => ({ body: { reports: [{ imei: device.imei, batteryPct: 5 }] } })],
  ["GET /gateway/commands", GATEWAY],
  ["POST /gateway/commands/:id/result", GATEWAY, ({ command }) => ({ id: command.id, body: { state: "applied" } })],
];
/** Authenticates with a message instead of a header, and has its own test. */
const STREAM_ROUTE = "GET /stream";

let server: TestServer;
let photoForm;
const registeredRoutes = new Set();
const secrets = new Set([
  TEST_GATEWAY_TOKEN,
  NEW_PASSWORD,
  SOS_CONTACT.slice(1),
  "@example.com",
  ...Object.values(HOME_POSITION).map((degrees) => String(degrees).slice(0, -1)),
]);

beforeAll(async () => {
  server = await startTestServer({
    registerPlugins: (app) => {
      // Fastify adds a HEAD route with the same hooks and handler to each GET route.
      app.addHook("onRoute", ({ method, url }) => {
        for (const name of [method].flat()) registeredRoutes.add(`${name === "HEAD" ? "GET" : name} ${url}`);
      });
    },
  });
  photoForm = createPhotoForm(await createSolidImage(8, 8).jpeg().toBuffer());
});
afterAll(() => server.close());

function recordSecret(secret) {
  secrets.add(secret);
  return secret;
}

function findLoggedSecrets() {
  const log = server.logLines.splice(0).join("");
  expect(log).toContain("Request completed");
  return [...secrets].filter((secret) => log.includes(secret));
}

async function registerImei() {
  return (await server.gateway.registerTracker(generateImei())).imei;
}

async function createResetBody() {
  const { email } = await createTestUser(server);
  return { email, code: recordSecret(await requestResetCode(server, email)), password: NEW_PASSWORD };
}

/** Creates a device with one object of each kind. Every user also owns another device. */
async function createScenario() {
  const users = Object.fromEntries(await Promise.all(USERS.map(async (name) => [name, await createTestUser(server)])));
  const clients = { anonymous: createAnonymousClient(server), gateway: server.gateway };
  const ownDevices = {};
  await Promise.all(
    Object.entries(users).map(async ([name, user]) => {
      clients[name] = user.client;
      ownDevices[name] = await createTestDevice(server, user);
      [user.token, user.password, await registerPushToken(user)].forEach(recordSecret);
    }),
  );
  const device = await createTestDevice(server, users.owner, { name: "Grandpa Joe", simNumber: "+14155550199" });
  const callDeviceRoute = (method, suffix, body, client = clients.owner) =>
    client.fetchJson(method, `/devices/${device.id}${suffix}`, body);
  const exportTokens = {};
  for (const name of [...MEMBERS, "revokedMember"]) {
    if (name !== "owner") await shareDevice(users.owner, device.id, users[name], name === "viewer" ? name : "manager");
    const { downloadPath } = await callDeviceRoute("POST", "/exports", { ...TIME_RANGE, format: "csv" }, clients[name]);
    exportTokens[name] = recordSecret(downloadPath.split("/").at(-1));
  }
  const fence = await createTestFence(users.owner, device.id);
  await server.gateway.postReports([
    { imei: device.imei, fix: createFixAtDistance(0), heartRate: 70, alarms: ["sos"] },
  ]);
  await callDeviceRoute("DELETE", `/members/${users.revokedMember.id}`);
  await callDeviceRoute("PUT", "/photo", photoForm);
  const command = await callDeviceRoute("POST", "/commands", { kind: "setInterval", value: 10 });
  const invite = await callDeviceRoute("POST", "/invites", { email: "invitee@example.com", role: "viewer" });
  const { alerts } = await clients.owner.fetchJson("GET", "/alerts");
  [invite.code, device.imei, device.simNumber.slice(1)].forEach(recordSecret);
  return { users, clients, ownDevices, device, fence, command, invite, exportTokens, alert: alerts[0] };
}

/** Returns the rows that a request could change for the scenario's device. */
async function getDeviceRows({ device }) {
  const { pool } = server.context;
  const tables = ["device_states", "device_photos", "memberships", "invites", "fences", "commands", "alerts"];
  const queries = ["devices WHERE id", ...tables.map((table) => `${table} WHERE device_id`)];
  return Promise.all(
    queries.map(async (query) => new Set((await pool.query(`SELECT * FROM ${query} = $1`, [device.id])).rows)),
  );
}

/** Returns the values of the scenario's device that `caller` must never receive. */
function getHiddenValues({ device, invite }, caller) {
  if (caller === "owner") return [];
  if (MEMBERS.includes(caller)) return [device.imei, invite.code];
  return [device.id, device.name, device.simNumber, invite.code, ...(caller === "gateway" ? [] : [device.imei])];
}

test("the table contains exactly the registered routes", () => {
  expect(new Set([...ROUTE_TABLE.map(([route]) => route), STREAM_ROUTE])).toEqual(registeredRoutes);
});

test.for(ROUTE_TABLE)(
  "%s admits only its callers, reveals nothing to others and logs no secret",
  async ([route, expectedOutcomes, getRequest]) => {
    const [method, pathPattern] = route.split(" ");
    const checkCaller = async (scenario, caller) => {
      const { body, query, ...params } = { id: scenario.device.id, ...(await getRequest?.(scenario, caller)) };
      const path = `${pathPattern.replace(/:(\w+)/g, (_match, name) => params[name])}?${new URLSearchParams(query)}`;
      const response = await scenario.clients[caller].sendRequest(method, path, body);
      expect(await getOutcome(response), caller).toBe(expectedOutcomes[caller]);
      for (const value of getHiddenValues(scenario, caller))
        expect(JSON.stringify(response.body), caller).not.toContain(value);
    };

    const scenario = await createScenario();
    const initialRows = await getDeviceRows(scenario);
    for (const caller of CALLERS.filter((name) => expectedOutcomes[name] !== "OK")) await checkCaller(scenario, caller);
    expect(await getDeviceRows(scenario)).toEqual(initialRows);

    for (const [index, caller] of CALLERS.filter((name) => expectedOutcomes[name] === "OK").entries()) {
      await checkCaller(method === "DELETE" && index > 0 ? await createScenario() : scenario, caller);
    }
    expect(findLoggedSecrets()).toEqual([]);
  },
);

test(`${STREAM_ROUTE} requires a session and sends a device's events to its members only`, async () => {
  for (const token of ["unknown", TEST_GATEWAY_TOKEN]) {
    const stream = new StreamClient(server);
    await stream.sendAuth(token);
    expect([await stream.closeCode, stream.events]).toEqual([STREAM_UNAUTHENTICATED_CLOSE_CODE, []]);
  }
  const scenario = await createScenario();
  const { users, clients, ownDevices, device } = scenario;
  const streams = await Promise.all(USERS.map((name) => openStream(server, users[name])));
  await server.gateway.postReports([{ imei: device.imei, alarms: ["fall"] }]);
  await clients.owner.fetchJson("PATCH", `/devices/${device.id}`, { sosContacts: [SOS_CONTACT] });
  for (const [index, caller] of USERS.entries()) {
    const stream = streams[index];
    // Changes are relayed in commit order, so this event follows any event of the scenario's device.
    await clients[caller].fetchJson("PATCH", `/devices/${ownDevices[caller].id}`, { name: "Renamed" });
    await stream.waitForEvent("device", (event) => event.device.name === "Renamed");
    expect(
      stream.getEvents("alert").some(({ alert }) => alert.type === "fall"),
      caller,
    ).toBe(MEMBERS.includes(caller));
    for (const value of getHiddenValues(scenario, caller))
      expect(JSON.stringify(stream.events), caller).not.toContain(value);
    await stream.close();
  }
  expect(findLoggedSecrets()).toEqual([]);
});
