import { createTestDevice, createTestUser, registerPushToken } from "@hereabouts/dev/testing/fixtures";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { endSessions } from "../accounts/sessions";
import { recordAttempts } from "./deliveryAttempts";

test("recordAttempts does not wait for the rows that a sign-out is deleting", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { db, backgroundTasks } = server.context;
  const user = await createTestUser(server);
  const { imei } = await createTestDevice(server, user);
  const token = await registerPushToken(user);
  server.pushSender.resultsByToken.set(token, { status: "failed", reason: "timeout" });
  await server.gateway.postReports([{ imei, alarms: ["sos"] }]);
  await backgroundTasks.waitUntilIdle();
  const delivery = { ...(await db.selectFrom("pushDeliveries").selectAll().executeTakeFirst()), recipient: { token } };

  await db.transaction().execute(async (signOutTransaction) => {
    await endSessions(signOutTransaction, user.id);
    for (const status of ["sent", "failed", "invalidToken"]) {
      const recording = db.transaction().execute(async (transaction) => {
        await sql`SET LOCAL lock_timeout = '5s'`.execute(transaction);
        await recordAttempts(transaction, [{ delivery, result: { status } }], server.clock.getNow());
      });
      await expect(recording).resolves.toBeUndefined();
    }
  });
});
