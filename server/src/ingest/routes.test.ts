import { DAY_MS, MAX_JSON_BODY_BYTES, MAX_REPORTS_PER_REQUEST, reportSchema } from "@hereabouts/contract";
import { createFixAtDistance, createTestUser, type TestUser } from "@hereabouts/dev/testing/fixtures";
import { ReportScenario } from "@hereabouts/dev/testing/ReportScenario";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { lockDevices } from "../devices/deviceLock";
import { QUEUE_CAPACITY } from "./IngestQueue";

let server: TestServer;
let owner: TestUser;
let scenario: ReportScenario;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
});
beforeEach(async () => {
  scenario = await ReportScenario.create(server, owner);
});
afterAll(() => server.close());

function postBody(body: string, token = server.gateway.token) {
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
  return server.app.inject({ method: "POST", url: "/gateway/reports", headers, body });
}

function createBody(reportCount: number) {
  return JSON.stringify({ reports: Array(reportCount).fill({ imei: scenario.device.imei }) });
}

test("a session token is refused", async () => {
  expect((await postBody(createBody(1), owner.token)).statusCode).toBe(401);
});

test.each(["{", "[]", "{}", '{"reports":{}}'])("the body %s is refused", async (body) => {
  expect((await postBody(body)).json()).toMatchObject({ code: "VALIDATION_FAILED" });
});

test("a request holds 0 to 1,000 reports", async () => {
  expect((await postBody(createBody(0))).json()).toEqual({ acceptedCount: 0, rejectedReports: [] });
  expect((await postBody(createBody(1000))).json()).toEqual({ acceptedCount: 1000, rejectedReports: [] });
  expect((await postBody(createBody(1001))).json()).toEqual({
    code: "PAYLOAD_TOO_LARGE",
    message: "reports must have at most 1000 items, received 1001",
  });
});

test("a body holds at most 1 MB", async () => {
  expect((await postBody(createBody(1).padEnd(MAX_JSON_BODY_BYTES))).statusCode).toBe(200);
  expect((await postBody(createBody(1).padEnd(MAX_JSON_BODY_BYTES + 1))).statusCode).toBe(413);
});

test("a deeply nested value is dropped alone", async () => {
  const nested = '{"a":['.repeat(40_000) + "]}".repeat(40_000);
  const response = await postBody(
    `{"reports":[${nested},{"imei":"${scenario.device.imei}","fix":${nested},"alarms":[${nested},"sos"]}]}`,
  );
  expect(response.json()).toEqual({ acceptedCount: 1, rejectedReports: [{ index: 0, code: "VALIDATION_FAILED" }] });
  expect(await scenario.listAlertTypes()).toEqual(["sos"]);
});

test("no value fails its batch", async () => {
  const number = fc.oneof(fc.double(), fc.double({ min: -90, max: 90 }), fc.nat(120));
  const nowMs = server.clock.getNow().getTime();
  const date = fc.oneof(
    fc.date(),
    fc.date({ min: new Date("0000-01-01"), max: new Date("9999-12-31") }),
    fc.date({ min: new Date(nowMs - 3 * DAY_MS), max: new Date(nowMs + DAY_MS) }),
  );
  const fields = {
    ts: date,
    receivedAt: date,
    fix: fc.record({ lat: number, lng: number, accuracyM: number, speedKmh: number }),
    batteryPct: number,
    cumulativeStepCount: number,
    stepDelta: number,
    heartRate: number,
    alarms: fc.subarray(["sos", "sosEnded", "fall"]),
    firmware: fc.string({ unit: fc.constantFrom(...'a"\\{},/\0\n\u2028😀', "\ud800") }),
  };
  const report = fc.record(
    Object.fromEntries(
      Object.entries(fields).map(([name, arbitrary]) => [
        name,
        fc.oneof({ arbitrary, weight: 4 }, fc.jsonValue({ maxDepth: 0 })),
      ]),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(report, { minLength: 40, maxLength: 40 }), async (reports) => {
      expect(await scenario.postBatch(...reports)).toEqual({ acceptedCount: 40, rejectedReports: [] });
      await Promise.all([scenario.getDevice(), scenario.listAlerts()]);
    }),
    { numRuns: 20, endOnFailure: true },
  );
});

test("a full queue answers 503 at once, still stores an SOS, and recovers", async () => {
  const otherScenario = await ReportScenario.create(server, owner);
  const requestCount = QUEUE_CAPACITY / MAX_REPORTS_PER_REQUEST + 1;
  const requests = await server.context.db.transaction().execute(async (transaction) => {
    await lockDevices(transaction, [scenario.device.id]);
    const blockedRequests = Array.from({ length: requestCount }, async () =>
      postBody(createBody(MAX_REPORTS_PER_REQUEST)),
    );
    expect(await Promise.race(blockedRequests)).toMatchObject({ statusCode: 503, headers: { "retry-after": "1" } });
    await otherScenario.postBatch({ fix: createFixAtDistance(50) }, { alarms: ["sos"] });
    expect(await otherScenario.listAlertTypes()).toEqual(["sos"]);
    return blockedRequests;
  });
  expect((await Promise.all(requests)).filter((response) => response.statusCode === 200)).toHaveLength(
    requestCount - 1,
  );
  expect((await postBody(createBody(1))).statusCode).toBe(200);
});

test("the OpenAPI document describes each field of a report", async () => {
  const { paths } = await server.gateway.fetchJson("GET", "/openapi.json");
  const { reports } = paths["/gateway/reports"].post.requestBody.content["application/json"].schema.properties;
  expect(reports.maxItems).toBe(1000);
  expect(Object.keys(reports.items.properties)).toEqual(Object.keys(reportSchema.shape));
});
