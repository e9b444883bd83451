import { MAX_REPORTS_PER_REQUEST } from "@hereabouts/contract";
import { QUEUE_CAPACITY } from "@hereabouts/server/ingest/IngestQueue";
import { expect, test } from "vitest";
import { createTestDevice, HOME_POSITION } from "../src/testing/fixtures";
import { startDeployment } from "./support/deployment";
import { checkInvariants } from "./support/invariants";
import { FAULT_TEST_OPTIONS, waitForAcknowledgements, waitForAssertion } from "./support/waiting";
import { FixSource, SosSource } from "./support/reportSources";

const EXCESS_REQUEST_COUNT = 5;

test("a full queue refuses reports without waiting, and every SOS gets through", FAULT_TEST_OPTIONS, async () => {
  const deployment = await startDeployment();
  const { server, databaseClient, members, sources } = deployment;
  const { id, imei } = await createTestDevice(server, members[0]);
  await waitForAcknowledgements(deployment);

  // The lock keeps the admitted requests in the queue, so the overload does not depend on the machine's speed.
  await databaseClient.query("BEGIN");
  await databaseClient.query("SELECT FROM device_states WHERE device_id = $1 FOR UPDATE", [id]);
  let timeMs = Date.now();
  const createReport = () => ({ imei, ts: new Date(timeMs--), fix: HOME_POSITION });
  const responses = [];
  const requests = Promise.allSettled(
    Array.from({ length: QUEUE_CAPACITY / MAX_REPORTS_PER_REQUEST + EXCESS_REQUEST_COUNT }, async () => {
      const reports = Array.from({ length: MAX_REPORTS_PER_REQUEST }, createReport);
      responses.push(await server.gateway.sendRequest("POST", "/gateway/reports", { reports }));
    }),
  );
  await waitForAssertion(() => expect(responses.length).toBeGreaterThanOrEqual(EXCESS_REQUEST_COUNT));
  for (const { status, headers } of responses) expect([status, headers.get("retry-after")]).toEqual([503, "1"]);
  await checkInvariants({ ...deployment, sources: sources.filter((source) => source instanceof SosSource) });

  await databaseClient.query("ROLLBACK");
  expect((await requests).filter(({ status }) => status === "rejected")).toEqual([]);
  const { rowCount } = await databaseClient.query("SELECT FROM fixes WHERE device_id = $1", [id]);
  expect(rowCount).toBe(responses.filter(({ status }) => status === 200).length * MAX_REPORTS_PER_REQUEST);
  await checkInvariants({ ...deployment, sources: sources.filter((source) => source instanceof FixSource) });
});
