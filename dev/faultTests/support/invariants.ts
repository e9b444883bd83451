import { expect } from "vitest";
import type { Deployment } from "./deployment";
import type { ReportSource } from "./reportSources";
import { waitForAcknowledgements, waitForAssertion } from "./waiting";

function listMissing<Value>(expectedValues: Value[], actualValues: Iterable<Value>): Value[] {
  const actualSet = new Set(actualValues);
  return expectedValues.filter((value) => !actualSet.has(value));
}

async function checkSource({ databaseClient, relay, members, apps }: Deployment, source: ReportSource): Promise<void> {
  const { device, sentTimesMs, sosTimesMs, acknowledgedTimesMs } = source;
  const lastTimeMs = sentTimesMs.at(-1);
  await waitForAssertion(() => expect(acknowledgedTimesMs, "acknowledged reports").toContain(lastTimeMs));

  await waitForAssertion(async () => {
    const fixes = await databaseClient.query<{ ts: Date }>("SELECT ts FROM fixes WHERE device_id = $1", [device.id]);
    const storedTimesMs = fixes.rows.map(({ ts }) => ts.getTime());
    expect(listMissing(acknowledgedTimesMs, storedTimesMs), "acknowledged reports that are not stored").toEqual([]);
    expect(listMissing(storedTimesMs, sentTimesMs), "stored reports that were not sent").toEqual([]);
    expect(new Set(storedTimesMs).size, "distinct stored reports").toBe(storedTimesMs.length);
  });

  const { rows: alerts } = await databaseClient.query<{ id: string; ts: Date }>(
    "SELECT id, ts FROM alerts WHERE device_id = $1 AND type = 'sos' ORDER BY ts",
    [device.id],
  );
  const alertTimesMs = alerts.map(({ ts }) => ts.getTime());
  expect(alertTimesMs, "one alert per SOS").toEqual(sosTimesMs);

  const alertIds = alerts.map(({ id }) => id);
  await waitForAssertion(() => {
    for (const { pushToken } of members) {
      const pushedAlertIds = relay.recordedPushes.flatMap(({ token, notification: { data } }) =>
        token === pushToken && data.body.type === "sos" ? data.body.alertId : [],
      );
      expect(listMissing(alertIds, pushedAlertIds), "alerts without a push").toEqual([]);
    }
    for (const app of apps) {
      expect(listMissing(alertIds, app.alertIds), "alerts that an app lacks").toEqual([]);
      expect(app.lastFixTimesMsByDeviceId.get(device.id), "last fix of an app").toBe(lastTimeMs);
    }
  });
}

/**
 * Stops the traffic and asserts that `deployment` has recovered, every acknowledged report is stored once, every SOS
 * has one alert and a push per token, and every app has the alerts and the last fix.
 */
export async function checkInvariants(deployment: Deployment): Promise<void> {
  const { server, apps, sources } = deployment;
  await waitForAcknowledgements(deployment);
  await waitForAssertion(async () => {
    expect((await server.gateway.sendRequest("GET", "/readyz")).status, "status of /readyz").toBe(200);
    for (const app of apps) expect(app.isReady, "stream is ready").toBe(true);
  });
  for (const source of sources) source.sendLastReport();
  for (const source of sources) await checkSource(deployment, source);
}
