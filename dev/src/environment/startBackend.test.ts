import { HOUR_MS } from "@hereabouts/contract";
import { VectorTile } from "@mapbox/vector-tile";
import { randomUUID } from "node:crypto";
import Pbf from "pbf";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createTemporaryDatabase, type TemporaryDatabase } from "../database/databases";
import { createTestUser } from "../testing/fixtures";
import { openStream } from "../testing/streamClient";
import { assertPortsFree } from "./assertPortsFree";
import { openClockStore } from "./clockStore";
import { startBackend, type Backend } from "./startBackend";

let database: TemporaryDatabase;
let backend: Backend;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  backend = await startBackend({ databaseUrl: database.url, clockStore: await openClockStore(database.url) });
});
afterAll(async () => {
  await backend.close();
  await database.drop();
});

test.each([
  ["http://localhost:8081", "http://localhost:8081"],
  ["http://localhost.example.com", null],
])("a preflight request from %s is allowed for %s", async (origin, expectedOrigin) => {
  for (const url of [`${backend.url}/me`, `${backend.controlUrl}/state`]) {
    const response = await fetch(url, {
      method: "OPTIONS",
      headers: { origin, "access-control-request-method": "PATCH" },
    });
    expect(response.headers.get("access-control-allow-origin")).toBe(expectedOrigin);
  }
});

test("the control server serves the offline tiles, and 204 outside them", async () => {
  const response = await fetch(`${backend.controlUrl}/tiles/15/5238/12666.mvt`);
  expect(new VectorTile(new Pbf(await response.arrayBuffer())).layers.road.length).toBeGreaterThan(0);
  expect((await fetch(`${backend.controlUrl}/tiles/15/5240/12666.mvt`)).status).toBe(204);
});

test("the push stream carries only the pushes to its token", async () => {
  const response = await fetch(`${backend.controlUrl}/pushes/stream?token=first`);
  const data = { type: "test", testId: randomUUID() } as const;
  const payload = { title: "Line 1\nLine 2", message: "Test", priority: "high", collapseId: "test", data } as const;
  await backend.pushSender.send([{ token: "second", platform: "ios" }], { ...payload, title: "Other" });
  await backend.pushSender.send([{ token: "first", platform: "ios" }], payload);
  let text = "";
  for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
    if ((text += chunk).endsWith("}\n\n")) break;
  }
  expect(text.match(/^data: .*/gm)).toEqual([`data: ${JSON.stringify(payload)}`]);
});

test("an advanced clock reaches open streams and survives a restart", async () => {
  const stream = await openStream(backend, await createTestUser(backend));
  const expectedTimeMs = Date.now() + HOUR_MS;
  await backend.advanceClock(HOUR_MS);
  await stream.waitForEvent("heartbeat", ({ serverTime }) => Date.parse(serverTime) >= expectedTimeMs);
  await backend.close();
  backend = await startBackend({ databaseUrl: database.url, clockStore: await openClockStore(database.url) });
  expect(backend.clock.offsetMs).toBe(HOUR_MS);
});

test("a port in use is named with its remedy", async () => {
  const api = Number(new URL(backend.url).port);
  await expect(assertPortsFree({ api })).rejects.toThrow(new RegExp(`^The api port ${api} .*PORT_OFFSET.*$`));
});
