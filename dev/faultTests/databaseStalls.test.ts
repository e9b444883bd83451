import { expect, test } from "vitest";
import { startDeployment } from "./support/deployment";
import { checkInvariants } from "./support/invariants";
import { FAULT_TEST_OPTIONS, waitForAcknowledgements, waitForAssertion } from "./support/waiting";

test("connections that stall while holding device locks are replaced", FAULT_TEST_OPTIONS, async () => {
  const deployment = await startDeployment();
  const { databaseProxy, server } = deployment;
  await waitForAcknowledgements(deployment);
  await databaseProxy.stallConnectionsAfter("pg_notify");
  await waitForAcknowledgements(deployment);

  // PostgreSQL has no timeout for an incomplete statement, and the first probe cannot connect to terminate its backend.
  await databaseProxy.stallConnectionsAfter("pg_notify", 1);
  databaseProxy.isRefusingConnections = true;
  const logOffset = server.getLog().length;
  await waitForAssertion(() => expect(server.getLog().slice(logOffset)).toContain("has stopped responding"));
  databaseProxy.isRefusingConnections = false;
  await checkInvariants(deployment);
});
