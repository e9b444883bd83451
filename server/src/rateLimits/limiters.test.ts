import { HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import { ApiClient } from "@hereabouts/dev/standIns/ApiClient";
import { findTablesContaining } from "@hereabouts/dev/testing/databaseSearch";
import { createTestUser, generateImei } from "@hereabouts/dev/testing/fixtures";
import { requestResetCode } from "@hereabouts/dev/testing/resetCodes";
import { countOutcomes, getOutcome } from "@hereabouts/dev/testing/responses";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const CLIENT_ADDRESS = "192.0.2.1";

const postFrom = (address, path, body, { url } = server) =>
  new ApiClient(url, undefined, { "x-forwarded-for": address }).sendRequest("POST", path, body);
const signIn = ({ email, password }, address = CLIENT_ADDRESS, replica = server) =>
  postFrom(address, "/auth/login", { email, password }, replica);
const failSignIn = ({ email }, address, replica) => signIn({ email, password: "wrong-password" }, address, replica);
const sendConcurrently = (length, sendRequest) =>
  countOutcomes(Array.from({ length }, (_, index) => sendRequest(index)));

describe("failed logins", () => {
  test("the tenth blocks the email at that address until the first leaves the window", async () => {
    const user = await createTestUser(server);
    await failSignIn(user);
    server.clock.advanceBy(5 * MINUTE_MS);
    await sendConcurrently(8, () => failSignIn(user));
    expect(await sendConcurrently(3, () => signIn(user))).toEqual({ OK: 3 });
    expect(await getOutcome(failSignIn(user))).toBe("INVALID_CREDENTIALS");

    const response = await signIn(user);
    expect(response).toMatchObject({ status: 429, body: { code: "RATE_LIMITED", retryAfterSec: 600 } });
    expect(response.headers.get("retry-after")).toBe("600");
    expect(await getOutcome(user.client.sendRequest("GET", "/me"))).toBe("OK");
    expect(await getOutcome(signIn(user, "192.0.2.2"))).toBe("OK");
    expect(await getOutcome(signIn(await createTestUser(server)))).toBe("OK");

    server.clock.advanceBy(10 * MINUTE_MS - 1);
    expect((await signIn(user)).body.retryAfterSec).toBe(1);
    server.clock.advanceBy(1);
    expect(await getOutcome(signIn(user))).toBe("OK");
  });

  test("concurrent attempts on two servers are counted exactly, and store neither email nor address", async () => {
    const replica = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
    const email = "unknown@example.com";
    const outcomes = await sendConcurrently(24, (index) =>
      failSignIn({ email }, CLIENT_ADDRESS, index % 2 ? server : replica),
    );
    await replica.close();
    expect(outcomes).toEqual({ INVALID_CREDENTIALS: 10, RATE_LIMITED: 14 });
    for (const text of [email, CLIENT_ADDRESS])
      expect(await findTablesContaining(server.context.pool, text)).toEqual([]);
  });

  test.each([
    ["2001:db8:0:1::1", "2001:db8:0:1:ffff::2", "RATE_LIMITED"],
    ["2001:db8:0:1::1", "2001:db8:0:2::1", "OK"],
    ["::ffff:192.0.2.7", "192.0.2.7", "RATE_LIMITED"],
    ["::ffff:192.0.2.7", "::ffff:192.0.2.8", "OK"],
  ])("after 10 from %s, a login from %s gives %s", async (failingAddress, address, expected) => {
    const user = await createTestUser(server);
    await sendConcurrently(10, () => failSignIn(user, failingAddress));
    expect(await getOutcome(signIn(user, address))).toBe(expected);
  });

  test("a password reset clears them", async () => {
    const { email } = await createTestUser(server);
    await sendConcurrently(10, () => failSignIn({ email }));
    const credentials = { email, password: "new-password" };
    await postFrom(CLIENT_ADDRESS, "/auth/reset", { ...credentials, code: await requestResetCode(server, email) });
    expect(await getOutcome(signIn(credentials))).toBe("OK");
  });
});

test("an account gets 10 failed claims and joins in 15 minutes", async () => {
  const { client } = await createTestUser(server);
  const claimTracker = (imei) =>
    client.sendRequest("POST", "/devices", { imei, name: "Rosa", simNumber: "+14155550123" });
  expect(await sendConcurrently(4, () => claimTracker(generateImei()))).toEqual({ TRACKER_NOT_FOUND: 4 });
  expect(await sendConcurrently(8, () => client.sendRequest("POST", "/invites/AAAAAAAA/join"))).toEqual({
    INVITE_NOT_FOUND: 6,
    RATE_LIMITED: 2,
  });
  const { imei } = await server.gateway.registerTracker(generateImei());
  expect((await claimTracker(imei)).body).toMatchObject({ code: "RATE_LIMITED", retryAfterSec: 900 });
  server.clock.advanceBy(15 * MINUTE_MS);
  expect(await getOutcome(claimTracker(imei))).toBe("OK");
});

test("an address gets 60 registrations an hour", async () => {
  const registerUser = (index, address = CLIENT_ADDRESS) =>
    postFrom(address, "/auth/register", { email: `new-${index}@example.com`, password: "long enough" });
  expect(await sendConcurrently(61, registerUser)).toEqual({ OK: 60, RATE_LIMITED: 1 });
  expect(await getOutcome(registerUser(61, "192.0.2.2"))).toBe("OK");
  server.clock.advanceBy(HOUR_MS);
  expect(await getOutcome(registerUser(62))).toBe("OK");
});

test("an email gets 5 reset mails an hour, with the same responses whether or not it has an account", async () => {
  const user = await createTestUser(server);
  for (const email of [user.email, "unknown@example.com"]) {
    const outcomes = await sendConcurrently(6, (index) => postFrom(`192.0.2.${index}`, "/auth/forgot", { email }));
    expect(outcomes).toEqual({ OK: 5, RATE_LIMITED: 1 });
  }
  await server.context.backgroundTasks.waitUntilIdle();
  expect(server.inbox.messages.filter(({ to }) => to === user.email)).toHaveLength(5);
});
