import { MINUTE_MS, STREAM_UNAUTHENTICATED_CLOSE_CODE } from "@hereabouts/contract";
import { findTablesContaining } from "@hereabouts/dev/testing/databaseSearch";
import { createAnonymousClient, createTestUser } from "@hereabouts/dev/testing/fixtures";
import { requestResetCode } from "@hereabouts/dev/testing/resetCodes";
import { countOutcomes, getOutcome } from "@hereabouts/dev/testing/responses";
import { openStream } from "@hereabouts/dev/testing/streamClient";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, expect, test } from "vitest";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const postAnonymously = (path, body) => createAnonymousClient(server).sendRequest("POST", path, body);
const resetPassword = ({ email }, code) => postAnonymously("/auth/reset", { email, code, password: "new-password" });

async function createUserWithCode() {
  const user = await createTestUser(server);
  return { user, code: await requestResetCode(server, user.email) };
}

test("a code in lower case with separators sets the password and ends every session", async () => {
  const { user, code } = await createUserWithCode();
  const stream = await openStream(server, user);
  expect((await resetPassword(user, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase())).status).toBe(204);
  expect(await getOutcome(user.client.sendRequest("GET", "/me"))).toBe("UNAUTHENTICATED");
  expect(await stream.closeCode).toBe(STREAM_UNAUTHENTICATED_CLOSE_CODE);
  const signIn = (password) => getOutcome(postAnonymously("/auth/login", { email: user.email, password }));
  expect([await signIn(user.password), await signIn("new-password")]).toEqual(["INVALID_CREDENTIALS", "OK"]);
});

test.each(["tom&sue@example.com", "ana@bücher.example", "josé@example.com"])("a code reaches %s", async (email) => {
  const user = await createTestUser(server, email);
  expect((await resetPassword(user, await requestResetCode(server, email))).status).toBe(204);
});

test("an unknown email gets 204 and no mail, and is not kept", async () => {
  const email = "unknown@example.com";
  expect((await postAnonymously("/auth/forgot", { email })).status).toBe(204);
  await server.context.backgroundTasks.waitUntilIdle();
  expect(server.inbox.messages.map(({ to }) => to)).not.toContain(email);
  expect(await findTablesContaining(server.context.pool, email)).toEqual([]);
  expect(await getOutcome(resetPassword({ email }, "AAAAAAAA"))).toBe("RESET_CODE_INVALID");
});

test("no table contains the code", async () => {
  const { code } = await createUserWithCode();
  expect(await findTablesContaining(server.context.pool, code)).toEqual([]);
});

test("a code works once under concurrent use", async () => {
  const { user, code } = await createUserWithCode();
  expect(await countOutcomes([1, 2, 3].map(() => resetPassword(user, code)))).toEqual({ OK: 1, RESET_CODE_INVALID: 2 });
});

test("a code does not work for another account, or after a newer code", async () => {
  const [first, second] = [await createUserWithCode(), await createUserWithCode()];
  expect(await getOutcome(resetPassword(second.user, first.code))).toBe("RESET_CODE_INVALID");
  const newerCode = await requestResetCode(server, first.user.email);
  expect(await getOutcome(resetPassword(first.user, first.code))).toBe("RESET_CODE_INVALID");
  expect(await getOutcome(resetPassword(first.user, newerCode))).toBe("OK");
});

test.each([
  [4, "OK"],
  [5, "RESET_CODE_INVALID"],
])("after %i concurrent wrong attempts the correct code gives %s", async (length, expected) => {
  const { user, code } = await createUserWithCode();
  await Promise.all(Array.from({ length }, () => resetPassword(user, "00000000")));
  expect(await getOutcome(resetPassword(user, code))).toBe(expected);
});

test.each([
  [30 * MINUTE_MS - 1, "OK"],
  [30 * MINUTE_MS, "RESET_CODE_INVALID"],
])("a code that is %i ms old gives %s", async (ageMs, expected) => {
  const { user, code } = await createUserWithCode();
  server.clock.advanceBy(ageMs);
  expect(await getOutcome(resetPassword(user, code))).toBe(expected);
});
