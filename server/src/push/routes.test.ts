import { MINUTE_MS } from "@hereabouts/contract";
import {
  createSharedDevice,
  createTestSession,
  getPushes,
  getPushTypes,
  postReportAndWait,
} from "@hereabouts/dev/testing/alertFixtures";
import { createTestDevice, createTestUser, registerPushToken } from "@hereabouts/dev/testing/fixtures";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";

const UNAVAILABLE_RESPONSE = { status: 409, body: { code: "PUSH_UNAVAILABLE" } };

let server, owner, device;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ owner, device } = await createSharedDevice(server));
});
afterAll(() => server.close());

const putPushToken = (user, token) => user.client.sendRequest("PUT", "/me/push-token", { token, platform: "android" });
const postTestPush = (user) => user.client.sendRequest("POST", "/me/test-push");

test.each([
  ["with", true],
  ["without", false],
])(
  "field case 11: a phone that changes account %s a logout request receives only the new account's pushes",
  async (_word, hasLogout) => {
    if (hasLogout) await owner.client.fetchJson("POST", "/auth/logout");
    const nextUser = await createTestUser(server);
    await putPushToken(nextUser, owner.pushToken);
    await postReportAndWait(server, device, { alarms: ["sos"] });
    await postReportAndWait(server, await createTestDevice(server, nextUser), { alarms: ["fall"] });
    expect(getPushTypes(server, owner)).toEqual(["fall"]);
  },
);

test("concurrent registrations leave a token with one session", async () => {
  const sessions = await Promise.all(Array.from({ length: 6 }, () => createTestSession(server, owner)));
  const responses = await Promise.all(sessions.map((session) => putPushToken(session, owner.pushToken)));
  expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(204));
  expect((await owner.client.fetchJson("GET", "/me")).pushTokens).toEqual([owner.pushToken]);
});

test.each([
  [0, 400],
  [1024, 204],
  [1025, 400],
])("a token of %i characters returns %i", async (length, expectedStatus) => {
  expect((await putPushToken(owner, "x".repeat(length))).status).toBe(expectedStatus);
});

test("a test push reaches the calling session alone", async () => {
  const pushToken = await registerPushToken(await createTestSession(server, owner));
  const { testId } = (await postTestPush(owner)).body;
  await server.context.backgroundTasks.waitUntilIdle();
  expect(getPushes(server, owner)).toMatchObject([{ priority: "high", data: { type: "test", testId } }]);
  expect(getPushes(server, { pushToken })).toEqual([]);
});

test("a failed test push is not sent after one minute", async () => {
  server.pushSender.resultsByToken.set(owner.pushToken, { status: "failed", reason: "outage" });
  await postTestPush(owner);
  await server.context.backgroundTasks.waitUntilIdle();
  server.pushSender.resultsByToken.clear();
  await server.advanceClock(MINUTE_MS);
  expect(getPushes(server, owner)).toEqual([]);
});

test("an account can send 10 test pushes in 15 minutes", async () => {
  const responses = await Promise.all(Array.from({ length: 11 }, () => postTestPush(owner)));
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, body: { retryAfterSec: 900 } },
  ]);
  await server.advanceClock(15 * MINUTE_MS);
  expect(getPushes(server, owner)).toHaveLength(10);
  expect((await postTestPush(owner)).status).toBe(200);
});

test("a test push is unavailable without a token", async () => {
  expect(await postTestPush(await createTestSession(server, owner))).toMatchObject(UNAVAILABLE_RESPONSE);
});

test("a test push is unavailable without a sender", async () => {
  const replica = await startTestServer({
    databaseUrl: server.databaseUrl,
    clock: server.clock,
    overrides: { pushSender: null },
  });
  onTestFinished(() => replica.close());
  expect(await postTestPush((await createSharedDevice(replica)).owner)).toMatchObject(UNAVAILABLE_RESPONSE);
});
