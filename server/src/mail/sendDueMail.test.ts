import { DAY_MS, MINUTE_MS } from "@hereabouts/contract";
import { findTablesContaining } from "@hereabouts/dev/testing/databaseSearch";
import { createAnonymousClient, createTestDevice, createTestUser, shareDevice } from "@hereabouts/dev/testing/fixtures";
import { parseResetCode } from "@hereabouts/dev/testing/resetCodes";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { queueMails } from "./queueMails";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  vi.restoreAllMocks();
  server.inbox.messages.length = 0;
});
afterAll(() => server.close());

const spyOnTransport = () => vi.spyOn(server.context.mailTransport, "sendMail");
const rejectMessages = () =>
  spyOnTransport().mockImplementation(({ text }) =>
    Promise.reject(Object.assign(new Error(`451 Rejected: ${text}`), { responseCode: 451 })),
  );
const listQueuedMails = () => server.context.db.selectFrom("queuedMails").selectAll().execute();

/** Removes a shared device and returns the member who lost access. */
async function removeSharedDevice(name = "Rosa") {
  const [owner, member] = [await createTestUser(server), await createTestUser(server)];
  const device = await createTestDevice(server, owner, { name });
  await shareDevice(owner, device.id, member, "viewer");
  await owner.client.fetchJson("DELETE", `/devices/${device.id}`);
  await server.context.backgroundTasks.waitUntilIdle();
  return member;
}

test("POST /auth/forgot answers while the SMTP server has not", async () => {
  const { email } = await createTestUser(server);
  let completeDelivery;
  const sendMail = spyOnTransport().mockReturnValue(new Promise((resolve) => (completeDelivery = resolve)));
  expect((await createAnonymousClient(server).sendRequest("POST", "/auth/forgot", { email })).status).toBe(204);
  completeDelivery();
  await server.context.backgroundTasks.waitUntilIdle();
  expect(sendMail).toHaveBeenCalledOnce();
});

test("a rejected reset mail leaves its code in no table or log, and the retry carries a valid code", async () => {
  const { email } = await createTestUser(server);
  const client = createAnonymousClient(server);
  const sendMail = rejectMessages();
  await client.fetchJson("POST", "/auth/forgot", { email });
  await server.context.backgroundTasks.waitUntilIdle();
  const rejectedCode = parseResetCode(sendMail.mock.calls[0][0].text);
  expect(await findTablesContaining(server.context.pool, rejectedCode)).toEqual([]);
  expect(server.logLines.join()).toContain("Mail delivery failed");
  expect(server.logLines.join()).not.toContain(rejectedCode);

  sendMail.mockRestore();
  await server.advanceClock(45 * MINUTE_MS);
  const code = parseResetCode(server.inbox.messages[0].text);
  expect((await client.sendRequest("POST", "/auth/reset", { email, code, password: "new-password" })).status).toBe(204);
});

test("the retry delay doubles, and an undelivered mail is discarded after 5 days", async () => {
  const sendMail = rejectMessages();
  await removeSharedDevice();
  const attemptCounts = [];
  for (let minute = 1; minute <= 7; minute++) {
    await server.advanceClock(MINUTE_MS);
    attemptCounts.push(sendMail.mock.calls.length);
  }
  expect(attemptCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
  await server.advanceClock(5 * DAY_MS);
  expect(await listQueuedMails()).toEqual([]);
  expect(server.logLines.join()).toContain("Mail expired without delivery");
});

test("deleting an account discards the mail that is queued for it", async () => {
  rejectMessages();
  const member = await removeSharedDevice();
  expect(await listQueuedMails()).toMatchObject([{ recipient: member.email, deviceName: "Rosa" }]);
  await member.client.fetchJson("DELETE", "/me");
  expect(await listQueuedMails()).toEqual([]);
});

test("a device name stays text in the subject", async () => {
  const member = await removeSharedDevice("Бабушка 👵\r\nBcc: other@example.com");
  expect(server.inbox.messages).toMatchObject([
    { to: member.email, subject: "Alerts for Бабушка 👵 Bcc: other@example.com have ended" },
  ]);
});

test("concurrent runs send each of several batches of mail once", async () => {
  const recipients = Array.from({ length: 23 }, (_, index) => `member-${index}@example.com`);
  const mails = recipients.map((recipient) => ({ kind: "accessEnded", recipient, deviceName: "Rosa" }));
  await queueMails(server.context.db, mails, server.clock.getNow());
  await Promise.all([server.runDueTasks(), server.runDueTasks()]);
  await expect.poll(listQueuedMails).toEqual([]);
  expect(server.inbox.messages.map(({ to }) => to).sort()).toEqual(recipients.sort());
});
