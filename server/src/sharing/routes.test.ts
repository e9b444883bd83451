import { INVITE_LIFETIME_MS, MINUTE_MS } from "@hereabouts/contract";
import { createTestDevice, createTestUser, registerPushToken, shareDevice } from "@hereabouts/dev/testing/fixtures";
import { countOutcomes, getOutcome } from "@hereabouts/dev/testing/responses";
import { openStream } from "@hereabouts/dev/testing/streamClient";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

let server: TestServer;
let owner, invitee, device, path;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [owner, invitee] = [await createTestUser(server), await createTestUser(server)];
  device = await createTestDevice(server, owner);
  path = `/devices/${device.id}`;
});
afterAll(() => server.close());

const postInvite = (email, role = "viewer") => owner.client.sendRequest("POST", `${path}/invites`, { email, role });
const createInviteCode = async ({ email } = invitee) => (await postInvite(email)).body.code;
const joinDevice = (code, { client } = invitee) =>
  client.sendRequest("POST", `/invites/${encodeURIComponent(code)}/join`);
const revokeInvite = (code) => getOutcome(owner.client.sendRequest("DELETE", `/invites/${code}`));
const listInvites = async () => (await owner.client.fetchJson("GET", `${path}/invites`)).invites;
const listMembers = async () => (await owner.client.fetchJson("GET", `${path}/members`)).members;

describe("invites", () => {
  test("a code in lower case with separators adds the device, without its imei", async () => {
    const { code } = (await postInvite(` ${invitee.email.toUpperCase()} `, "manager")).body;
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    const { body } = await joinDevice(` ${code.slice(0, 4)} - ${code.slice(4)}\n`.toLowerCase());
    expect(body).toEqual({ ...device, imei: undefined, role: "manager" });
    expect(await listMembers()).toMatchObject([
      { email: owner.email, role: "owner" },
      { email: invitee.email, role: "manager" },
    ]);
    expect(await listInvites()).toEqual([]);
  });

  test.each(["AAAAAAAA", "ABC", "%", "\0"])("code %j is not found", async (code) => {
    await createInviteCode();
    expect(await getOutcome(joinDevice(code))).toBe("INVITE_NOT_FOUND");
  });

  test("join checks membership, then state, then email, and a refusal leaves the code open", async () => {
    const [code, otherUser] = [await createInviteCode(), await createTestUser(server)];
    const outcomes = [];
    for (const user of [owner, otherUser, invitee, invitee, otherUser])
      outcomes.push(await getOutcome(joinDevice(code, user)));
    expect(outcomes).toEqual(["ALREADY_SHARED", "INVITE_EMAIL_MISMATCH", "OK", "ALREADY_SHARED", "INVITE_USED"]);
  });

  test("concurrent uses of a code create one membership", async () => {
    const code = await createInviteCode();
    expect(await countOutcomes([1, 2, 3].map(() => joinDevice(code)))).toEqual({ OK: 1, ALREADY_SHARED: 2 });
    expect(await listMembers()).toHaveLength(2);
  });

  test.each([
    [INVITE_LIFETIME_MS - 1, "OK", 1],
    [INVITE_LIFETIME_MS, "INVITE_EXPIRED", 0],
  ])("a code that is %i ms old gives %s", async (ageMs, expected, expectedOpenCount) => {
    const code = await createInviteCode();
    await server.advanceClock(ageMs);
    expect(await listInvites()).toHaveLength(expectedOpenCount);
    expect(await getOutcome(joinDevice(code))).toBe(expected);
  });

  test("an open invite can be revoked repeatedly, and a used one cannot", async () => {
    const revokedCode = await createInviteCode();
    expect([await revokeInvite(revokedCode), await revokeInvite(revokedCode)]).toEqual(["OK", "OK"]);
    expect(await getOutcome(joinDevice(revokedCode))).toBe("INVITE_REVOKED");
    const usedCode = await createInviteCode();
    await joinDevice(usedCode);
    expect(await revokeInvite(usedCode)).toBe("INVITE_USED");
  });

  test("removing the device ends its invites, also during a join", async () => {
    const code = await createInviteCode();
    await Promise.all([owner.client.fetchJson("DELETE", path), joinDevice(code)]);
    expect((await invitee.client.fetchJson("GET", "/devices")).devices).toEqual([]);
    expect(await getOutcome(joinDevice(code))).toBe("INVITE_NOT_FOUND");
  });

  test("inviting an email again keeps one open code and takes the newest role", async () => {
    const codes = await Promise.all([1, 2, 3].map(() => createInviteCode()));
    await postInvite(invitee.email, "manager");
    for (const code of codes) expect(await listInvites()).toMatchObject([{ code, role: "manager", state: "open" }]);
  });

  test("a device has at most 50 open invites", async () => {
    const responses = Array.from({ length: 51 }, (_, index) => postInvite(`invitee-${index}@example.com`));
    expect(await countOutcomes(responses)).toEqual({ OK: 50, INVITE_LIMIT_REACHED: 1 });
    expect(await getOutcome(postInvite((await listInvites())[0].email))).toBe("OK");
    server.clock.advanceBy(INVITE_LIFETIME_MS);
    expect(await getOutcome(postInvite(invitee.email))).toBe("OK");
  });
});

describe("members", () => {
  test("a device has at most 50 members, the owner included", async () => {
    const users = await Promise.all(Array.from({ length: 50 }, () => createTestUser(server)));
    const codes = await Promise.all(users.map((user) => createInviteCode(user)));
    expect(await countOutcomes(users.map((user, index) => joinDevice(codes[index], user)))).toEqual({
      OK: 49,
      MEMBER_LIMIT_REACHED: 1,
    });
    expect(await listInvites()).toHaveLength(1);
  });

  test("a role change applies to the next request and reaches the member's stream", async () => {
    await shareDevice(owner, device.id, invitee, "manager");
    const stream = await openStream(server, invitee);
    const member = await owner.client.fetchJson("PATCH", `${path}/members/${invitee.id}`, { role: "viewer" });
    expect(member).toMatchObject({ userId: invitee.id, role: "viewer" });
    expect(await getOutcome(invitee.client.sendRequest("PATCH", path, { lowBatteryPct: 30 }))).toBe(
      "INSUFFICIENT_ROLE",
    );
    await stream.waitForEvent("device", (event) => event.device.role === "viewer");
    await stream.close();
  });

  test("the owner cannot be demoted or leave, and no member can become an owner", async () => {
    await shareDevice(owner, device.id, invitee, "viewer");
    const editMember = (method, { id }, body) =>
      getOutcome(owner.client.sendRequest(method, `${path}/members/${id}`, body));
    expect(await editMember("PATCH", owner, { role: "viewer" })).toBe("INSUFFICIENT_ROLE");
    expect(await editMember("DELETE", owner)).toBe("INSUFFICIENT_ROLE");
    expect(await editMember("PATCH", invitee, { role: "owner" })).toBe("VALIDATION_FAILED");
    expect(await editMember("PATCH", await createTestUser(server), { role: "viewer" })).toBe("NOT_FOUND");
    expect((await listMembers()).map(({ role }) => role)).toEqual(["owner", "viewer"]);
  });

  test("a viewer can leave", async () => {
    await shareDevice(owner, device.id, invitee, "viewer");
    expect((await invitee.client.sendRequest("DELETE", `${path}/members/${invitee.id}`)).status).toBe(204);
    expect(await listMembers()).toMatchObject([{ userId: owner.id }]);
  });

  test("a revoked member cannot return with a used or an unused code", async () => {
    const usedCode = await createInviteCode();
    await joinDevice(usedCode);
    const unusedCode = await createInviteCode();
    await owner.client.fetchJson("DELETE", `${path}/members/${invitee.id}`);
    expect(await getOutcome(joinDevice(usedCode))).toBe("INVITE_USED");
    expect(await getOutcome(joinDevice(unusedCode))).toBe("INVITE_REVOKED");
  });

  test("a revoked member's queued push is dropped", async () => {
    await shareDevice(owner, device.id, invitee, "viewer");
    const pushTokens = [await registerPushToken(owner), await registerPushToken(invitee)];
    for (const token of pushTokens)
      server.pushSender.resultsByToken.set(token, { status: "failed", reason: "timeout" });
    await server.gateway.postReports([{ imei: device.imei, alarms: ["sos"] }]);
    await server.context.backgroundTasks.waitUntilIdle();
    await owner.client.fetchJson("DELETE", `${path}/members/${invitee.id}`);
    server.pushSender.resultsByToken.clear();
    await server.advanceClock(MINUTE_MS);
    expect(new Set(server.pushSender.recordedPushes.map(({ token }) => token))).toEqual(new Set([pushTokens[0]]));
  });
});
