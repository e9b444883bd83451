import { LISTENER_APPLICATION_NAME } from "@hereabouts/server/stream/ChangeListener";
import { expect, test } from "vitest";
import { startDeployment } from "./support/deployment";
import { checkInvariants } from "./support/invariants";
import {
  FAULT_TEST_OPTIONS,
  waitForAcknowledgements,
  waitForAssertion,
  waitForBlockedQueries,
} from "./support/waiting";

function terminateBackends({ databaseClient }, applicationNamePattern) {
  return waitForAssertion(async () => {
    const { rowCount } = await databaseClient.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
        AND application_name LIKE $1`,
      [applicationNamePattern],
    );
    expect(rowCount).toBeGreaterThan(0);
  });
}

test("open apps catch up after the LISTEN backend is terminated", FAULT_TEST_OPTIONS, async () => {
  const deployment = await startDeployment();
  await waitForAssertion(() => expect(deployment.apps.every((app) => app.alertIds.size > 0)).toBe(true));
  await terminateBackends(deployment, LISTENER_APPLICATION_NAME);
  await checkInvariants(deployment);
});

test("terminated backends and closed sockets lose nothing", FAULT_TEST_OPTIONS, async () => {
  const deployment = await startDeployment();
  await waitForAcknowledgements(deployment);
  await terminateBackends(deployment, "%");
  // In the second case PostgreSQL commits, and the server receives an error.
  for (const statement of ["pg_notify", "commit"]) {
    await waitForAcknowledgements(deployment);
    await deployment.databaseProxy.stallConnectionsAfter(statement);
    deployment.databaseProxy.destroyConnections();
  }
  await checkInvariants(deployment);
});

test("an outage during a job gives 503, and the server and its job runner recover", FAULT_TEST_OPTIONS, async () => {
  const deployment = await startDeployment();
  const { databaseClient, databaseProxy, members } = deployment;
  const addJob = async () =>
    (await databaseClient.query("SELECT id FROM graphile_worker.add_job('runDueTasks')")).rows[0].id;
  const findJob = async (id) =>
    (await databaseClient.query("SELECT attempts FROM graphile_worker.jobs WHERE id = $1", [id])).rows[0];
  await waitForAcknowledgements(deployment);

  await databaseClient.query(`
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
    CREATE TRIGGER block_job BEFORE DELETE ON queued_mails EXECUTE FUNCTION wait_for_lock();
    SELECT pg_advisory_lock(1)`);
  const interruptedJobId = await addJob();
  await waitForAssertion(async () => expect(await findJob(interruptedJobId)).toEqual({ attempts: 1 }));
  await waitForBlockedQueries(deployment);

  databaseProxy.isRefusingConnections = true;
  databaseProxy.destroyConnections();
  for (const path of ["/readyz", "/devices"])
    expect((await members[0].client.sendRequest("GET", path)).status).toBe(503);
  await waitForAssertion(() => expect(databaseProxy.refusedConnectionCount).toBeGreaterThan(50));
  await databaseClient.query("SELECT pg_advisory_unlock(1)");
  databaseProxy.isRefusingConnections = false;

  await checkInvariants(deployment);
  const jobId = await addJob();
  await waitForAssertion(async () => expect(await findJob(jobId)).toBeUndefined());
});
