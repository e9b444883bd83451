import { ApiClient } from "@hereabouts/dev/standIns/ApiClient";
import { createTestDevice, createTestUser } from "@hereabouts/dev/testing/fixtures";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, expect, test } from "vitest";

let server: TestServer;
let anonymousClient: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
  anonymousClient = new ApiClient(server.url);
});
afterAll(() => server.close());

test.each(["/healthz", "/readyz"])("%s answers without a token", async (path) => {
  expect(await anonymousClient.fetchJson("GET", path)).toEqual({ status: "ok" });
});

test("the OpenAPI document describes request bodies and the required token", async () => {
  const { paths } = await anonymousClient.fetchJson("GET", "/openapi.json");
  expect(paths["/devices"].post.requestBody.content["application/json"].schema.required).toEqual([
    "imei",
    "name",
    "simNumber",
  ]);
  expect(paths["/devices"].post.security).toEqual([{ session: [] }]);
  expect(paths["/gateway/trackers/{imei}"].put.security).toEqual([{ gateway: [] }]);
});

test("a validation error names each failing field", async () => {
  const { client } = await createTestUser(server);
  const response = await client.sendRequest("POST", "/devices", {
    imei: "123",
    name: " ",
    simNumber: "+14155550123",
    ownerId: "x",
  });
  expect(response.status).toBe(400);
  expect(response.body.code).toBe("VALIDATION_FAILED");
  expect(response.body.fields.map(({ field }) => field)).toEqual(["imei", "name", "ownerId"]);
});

test.each([
  ["/unknown", 404, "NOT_FOUND"],
  ["/devices/%zz", 400, "VALIDATION_FAILED"],
])("GET %s returns %i in the error format", async (path, status, code) => {
  expect(await anonymousClient.sendRequest("GET", path)).toMatchObject({ status, body: { code } });
});

test("a malformed id is not found", async () => {
  const { client } = await createTestUser(server);
  expect(await client.sendRequest("GET", "/devices/unknown")).toMatchObject({
    status: 404,
    body: { code: "NOT_FOUND" },
  });
});

test.each([
  ["POST", "/auth/logout"],
  ["DELETE", "/me"],
])("%s %s accepts a JSON content type without a body", async (method, path) => {
  const { token } = await createTestUser(server);
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
  expect((await fetch(server.url + path, { method, headers })).status).toBe(204);
});

test("the access log contains the route pattern instead of the path", async () => {
  const owner = await createTestUser(server);
  const device = await createTestDevice(server, owner);
  await owner.client.fetchJson("GET", `/devices/${device.id}`);
  await expect.poll(() => server.logLines.join()).toContain('"route":"/devices/:id"');
  expect(server.logLines.join()).not.toContain(`/devices/${device.id}`);
});

test.each(["/healthz", "/devices", "/unknown"])("GET %s has the security headers", async (path) => {
  const { headers } = await anonymousClient.sendRequest("GET", path);
  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
    "content-security-policy": expect.stringContaining("default-src 'self'"),
  });
});

test("a gateway token that differs only in its last character is refused", async () => {
  const client = new ApiClient(server.url, `${server.gateway.token.slice(0, -1)}!`);
  expect((await client.sendRequest("GET", "/gateway/commands")).status).toBe(401);
});
