import { ALERT_TYPES, DAY_MS } from "@hereabouts/contract";
import { ApiClient } from "@hereabouts/dev/standIns/ApiClient";
import { findTablesContaining } from "@hereabouts/dev/testing/databaseSearch";
import { createAnonymousClient, createTestUser, registerPushToken } from "@hereabouts/dev/testing/fixtures";
import { countOutcomes, getOutcome } from "@hereabouts/dev/testing/responses";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const registerUser = (email, password) =>
  createAnonymousClient(server).sendRequest("POST", "/auth/register", { email, password });
const signIn = (email, password) =>
  createAnonymousClient(server).sendRequest("POST", "/auth/login", { email, password });

describe("registration and sign-in", () => {
  test("email ignores letter case and surrounding spaces", async () => {
    const { status, body } = await registerUser("  Ana@Example.COM ", "long enough");
    expect([status, body.user.email]).toEqual([201, "ana@example.com"]);
    expect((await signIn("ANA@example.com\n", "long enough")).body.user.id).toBe(body.user.id);
  });

  test("concurrent registrations of one email create one account", async () => {
    const responses = Array.from({ length: 4 }, () => registerUser("concurrent@example.com", "long enough"));
    expect(await countOutcomes(responses)).toEqual({ OK: 1, EMAIL_ALREADY_REGISTERED: 3 });
  });

  test.each([
    [7, "VALIDATION_FAILED"],
    [8, "OK"],
    [256, "OK"],
    [257, "VALIDATION_FAILED"],
  ])("a password of %i characters gives %s", async (length, expected) => {
    expect(await getOutcome(registerUser(`length-${length}@example.com`, "p".repeat(length)))).toBe(expected);
  });

  test("a password matches in composed and decomposed form", async () => {
    await registerUser("accent@example.com", "crème brûlée".normalize("NFD"));
    expect(await getOutcome(signIn("accent@example.com", "crème brûlée".normalize("NFC")))).toBe("OK");
  });

  test("a wrong password and an unknown email get the same response", async () => {
    const user = await createTestUser(server);
    const { status, body } = await signIn(user.email, "wrong-password");
    expect([status, body.code]).toEqual([401, "INVALID_CREDENTIALS"]);
    expect(await signIn("unknown@example.com", user.password)).toMatchObject({ status, body });
  });

  test("the password is stored as Argon2id, and the token as a hash", async () => {
    const user = await createTestUser(server);
    const { pool } = server.context;
    expect(await findTablesContaining(pool, "$argon2id$")).toEqual(["users"]);
    expect(await findTablesContaining(pool, user.password)).toEqual([]);
    expect(await findTablesContaining(pool, user.token)).toEqual([]);
  });
});

describe("sessions", () => {
  test("signing out ends that session and its push token only", async () => {
    const user = await createTestUser(server);
    const secondClient = new ApiClient(server.url, (await signIn(user.email, user.password)).body.token);
    await registerPushToken(user);
    const remainingToken = await registerPushToken({ ...user, client: secondClient });
    expect((await user.client.sendRequest("POST", "/auth/logout")).status).toBe(204);
    expect(await getOutcome(user.client.sendRequest("GET", "/me"))).toBe("UNAUTHENTICATED");
    expect((await secondClient.fetchJson("GET", "/me")).pushTokens).toEqual([remainingToken]);
  });

  test("a session lasts for a year after its last use", async () => {
    const { client } = await createTestUser(server);
    const outcomes = [];
    for (const dayCount of [364, 364, 365]) {
      server.clock.advanceBy(dayCount * DAY_MS);
      outcomes.push(await getOutcome(client.sendRequest("GET", "/me")));
    }
    expect(outcomes).toEqual(["OK", "OK", "UNAUTHENTICATED"]);
  });
});

test("alertPrefs start on, and concurrent updates each change only the types that they name", async () => {
  const { client } = await createTestUser(server);
  const defaultPrefs = Object.fromEntries(ALERT_TYPES.map((type) => [type, true]));
  expect(await client.fetchJson("GET", "/me")).toMatchObject({ alertPrefs: defaultPrefs, isPushAvailable: true });
  await Promise.all(
    ["sos", "fall", "lowBattery"].map((type) => client.fetchJson("PATCH", "/me", { alertPrefs: { [type]: false } })),
  );
  const { alertPrefs } = await client.fetchJson("PATCH", "/me", { alertPrefs: { sos: true } });
  expect(alertPrefs).toEqual({ ...defaultPrefs, fall: false, lowBattery: false });
});
