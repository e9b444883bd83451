import { MAX_JSON_BODY_BYTES } from "@hereabouts/contract";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createTestDevice, createTestUser } from "../src/testing/fixtures";
import { StreamClient } from "../src/testing/streamClient";
import { startTestServer, TEST_GATEWAY_TOKEN } from "../src/testing/testServer";
import { closeAfterTest } from "./support/deployment";

let server, owner, device, jsonRoutes;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
  device = await createTestDevice(server, owner);
  const { paths } = await server.gateway.fetchJson("GET", "/openapi.json");
  jsonRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).flatMap(([method, { requestBody }]) => {
      const schema = requestBody?.content["application/json"]?.schema;
      const variants = schema ? (schema.oneOf ?? schema.anyOf ?? [schema]) : [];
      const fields = variants.flatMap(({ properties = {} }) => Object.keys(properties));
      return fields.length > 0 ? { method: method.toUpperCase(), path, fields } : [];
    }),
  );
  expect(jsonRoutes.length).toBeGreaterThan(10);
});
afterAll(() => server.close());

async function getStatus({ method, path }, payload) {
  const token = path.startsWith("/gateway/") ? TEST_GATEWAY_TOKEN : owner.token;
  const url = path.replace("{imei}", device.imei).replaceAll(/{\w+}/g, device.id);
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
  return (await server.app.inject({ method, url, headers, payload })).statusCode;
}

test("every route parses a JSON body of 1 MB, and refuses 1 byte more", async () => {
  const body = "[]".padEnd(MAX_JSON_BODY_BYTES);
  for (const route of jsonRoutes)
    expect([await getStatus(route, body), await getStatus(route, `${body} `)], route.path).toEqual([400, 413]);
});

test("every field of every route refuses a value that is nested deeper than the call stack", async () => {
  const nestedValue = '{"a":['.repeat(10_000) + "]}".repeat(10_000);
  for (const route of jsonRoutes) {
    for (const field of route.fields)
      expect(await getStatus(route, `{"${field}":${nestedValue}}`), `${field} of ${route.path}`).toBe(400);
  }
});

test("a stream accepts an auth message of 1,024 bytes", async () => {
  const stream = closeAfterTest(new StreamClient(server));
  stream.socket.once("open", () =>
    stream.socket.send(JSON.stringify({ type: "auth", token: owner.token }).padEnd(1024)),
  );
  expect(await stream.waitForEvent("ready")).toEqual({ type: "ready" });
});
