import { DEFAULT_UPDATE_INTERVAL_SEC, MINUTE_MS, SECOND_MS } from "@hereabouts/contract";
import type { Database } from "../database/connection";

/** Tells whether the period between two consecutive fixes is a gap in the data. */
export type GapRule = (start: { tsMs: number }, end: { tsMs: number }) => boolean;

export interface IntervalChange {
  tsMs: number;
  intervalSec: number;
}

const MIN_GAP_MS = 5 * MINUTE_MS;
const MIN_GAP_INTERVAL_COUNT = 3;

/** A gap is longer than MIN_GAP_MS and than 3 of the update intervals of its time. `changes` is oldest first. */
export function createGapRule(changes: IntervalChange[]): GapRule {
  const getIntervalMs = (tsMs: number): number =>
    (changes.findLast((change) => change.tsMs <= tsMs)?.intervalSec ?? DEFAULT_UPDATE_INTERVAL_SEC) * SECOND_MS;
  return (start, end) => {
    const durationMs = end.tsMs - start.tsMs;
    return (
      durationMs > MIN_GAP_MS &&
      durationMs > MIN_GAP_INTERVAL_COUNT * Math.max(getIntervalMs(start.tsMs), getIntervalMs(end.tsMs))
    );
  };
}

export async function loadGapRule(db: Database, deviceId: string): Promise<GapRule> {
  const commands = await db
    .selectFrom("commands")
    .select(["createdAt", "value"])
    .where("deviceId", "=", deviceId)
    .where("kind", "=", "setInterval")
    .where("state", "=", "applied")
    .orderBy("sequenceNumber")
    .execute();
  return createGapRule(
    commands.map(({ createdAt, value }) => ({ tsMs: createdAt.getTime(), intervalSec: Number(value) })),
  );
}
