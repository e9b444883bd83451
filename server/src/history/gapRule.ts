import { DEFAULT_UPDATE_INTERVAL_SEC, isGapDuration } from "@hereabouts/contract";
import type { Database } from "../database/connection";

/** Tells whether the period between two consecutive fixes is a gap in the data. */
export type GapRule = (start: { tsMs: number }, end: { tsMs: number }) => boolean;

interface IntervalChange {
  tsMs: number;
  intervalSec: number;
}

/** Judges a period by the longer of the update intervals at its ends. `changes` is oldest first. */
export function createGapRule(changes: IntervalChange[]): GapRule {
  const getIntervalSec = (tsMs: number): number =>
    changes.findLast((change) => change.tsMs <= tsMs)?.intervalSec ?? DEFAULT_UPDATE_INTERVAL_SEC;
  return (start, end) =>
    isGapDuration(end.tsMs - start.tsMs, Math.max(getIntervalSec(start.tsMs), getIntervalSec(end.tsMs)));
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
