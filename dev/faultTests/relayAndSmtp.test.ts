import { expect, test } from "vitest";
import { startDeployment } from "./support/deployment";
import { checkInvariants } from "./support/invariants";
import { FAULT_TEST_OPTIONS, waitForAcknowledgements, waitForAssertion } from "./support/waiting";

test("a relay and an SMTP server that hang and then fail lose no push or mail", FAULT_TEST_OPTIONS, async () => {
  const deployment = await startDeployment();
  const { relay, inbox, members, server, databaseClient } = deployment;
  await waitForAcknowledgements(deployment);

  for (const [index, mode] of ["hang", "fail"].entries()) {
    relay.mode = inbox.mode = mode;
    const { requestCount } = relay;
    const { client, email } = members[index];
    await client.fetchJson("POST", "/auth/forgot", { email });
    await waitForAssertion(() => {
      expect(inbox.attemptCount).toBeGreaterThan(index);
      expect(relay.requestCount).toBeGreaterThan(requestCount);
    });
    await waitForAcknowledgements(deployment);
  }
  relay.mode = inbox.mode = "deliver";
  await checkInvariants(deployment);

  await waitForAssertion(() => expect(server.getLog()).toMatch(/ETIMEDOUT.*Mail delivery failed/));
  // Skips the retry delay and the wait for the next cron run, which take up to 2 minutes.
  await databaseClient.query("UPDATE queued_mails SET next_attempt_at = next_attempt_at - interval '1 hour'");
  await databaseClient.query("SELECT graphile_worker.add_job('runDueTasks')");
  const expectedRecipients = new Set(members.map(({ email }) => email));
  await waitForAssertion(() => expect(new Set(inbox.messages.map(({ to }) => to))).toEqual(expectedRecipients));
});
