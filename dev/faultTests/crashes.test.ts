import { expect, test } from "vitest";
import { startGatewayProcess, startServerProcess } from "../src/testing/productionProcess";
import { killAfterTest, startDeployment } from "./support/deployment";
import { checkInvariants } from "./support/invariants";
import {
  FAULT_TEST_OPTIONS,
  waitForAcknowledgements,
  waitForAssertion,
  waitForBlockedQueries,
} from "./support/waiting";

test.for([
  ["server", startServerProcess],
  ["gateway", startGatewayProcess],
])("SIGKILL of the %s with uncommitted reports loses nothing", FAULT_TEST_OPTIONS, async ([name, startProcess]) => {
  const deployment = await startDeployment();
  const { databaseClient, sources } = deployment;
  await waitForAcknowledgements(deployment);

  await databaseClient.query("BEGIN; LOCK fixes IN SHARE MODE");
  const sentCount = sources[0].sentTimesMs.length;
  await waitForBlockedQueries(deployment);
  await waitForAssertion(() => expect(sources[0].sentTimesMs.length).toBeGreaterThan(sentCount + 10));
  await deployment[name].kill("SIGKILL");
  await databaseClient.query("ROLLBACK");

  killAfterTest(await startProcess(deployment[name].settings));
  await checkInvariants(deployment);
});
