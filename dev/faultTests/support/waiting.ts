import { MINUTE_MS } from "@hereabouts/contract";
import { expect, vi } from "vitest";
import type { Deployment } from "./deployment";

/** Exceeds the longest recovery, which is the 30 s lease of a push that was in flight during the fault. */
const RECOVERY_TIMEOUT_MS = MINUTE_MS;
export const FAULT_TEST_OPTIONS = { timeout: 4 * RECOVERY_TIMEOUT_MS };

export async function waitForAssertion(runAssertion: () => unknown): Promise<void> {
  await vi.waitFor(runAssertion, { timeout: RECOVERY_TIMEOUT_MS });
}

/** Waits until each of `sources` has an acknowledgement for a report that it sent after this call. */
export async function waitForAcknowledgements({ sources }: Pick<Deployment, "sources">): Promise<void> {
  await Promise.all(
    sources.map(({ sentTimesMs, acknowledgedTimesMs }) => {
      const lastSentTimeMs = sentTimesMs.at(-1) ?? 0;
      return waitForAssertion(() =>
        expect(acknowledgedTimesMs.at(-1) ?? 0, "newest acknowledged report").toBeGreaterThan(lastSentTimeMs),
      );
    }),
  );
}

/** Waits until `minCount` queries wait for a lock that `databaseClient` holds. */
export function waitForBlockedQueries(
  { databaseClient }: Pick<Deployment, "databaseClient">,
  minCount = 1,
): Promise<void> {
  const query = "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))";
  return waitForAssertion(async () =>
    expect((await databaseClient.query(query)).rowCount).toBeGreaterThanOrEqual(minCount),
  );
}
