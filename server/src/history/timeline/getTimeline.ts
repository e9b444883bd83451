import type { Timeline } from "@hereabouts/contract";
import type { Database } from "../../database/connection";
import { readRawFixes } from "../../ingest/fixRollups";
import { getRetentionCutoff, type DateRange } from "../../retention/retentionPeriod";
import { loadGapRule } from "../gapRule";
import { buildTimeline } from "./buildTimeline";

/** Reaches past a night of approximate fixes at an update interval of 30 s. */
const CONTEXT_FIX_COUNT = 1500;

/** Extends `range` by CONTEXT_FIX_COUNT fixes on each side, so that a stop or gap across a bound is recognized. */
async function extendRange(db: Database, deviceId: string, range: DateRange, now: Date): Promise<DateRange> {
  const cutoff = getRetentionCutoff(now);
  const contextQuery = db
    .selectFrom("fixes")
    .select("ts")
    .where("deviceId", "=", deviceId)
    .where("ts", ">=", cutoff)
    .offset(CONTEXT_FIX_COUNT - 1)
    .limit(1);
  const [earlierFix, laterFix] = await Promise.all([
    contextQuery.where("ts", "<", range.from).orderBy("ts", "desc").executeTakeFirst(),
    contextQuery.where("ts", ">", range.to).orderBy("ts").executeTakeFirst(),
  ]);
  return { from: earlierFix?.ts ?? cutoff, to: laterFix?.ts ?? (range.to > now ? range.to : now) };
}

export async function getTimeline(db: Database, deviceId: string, range: DateRange, now: Date): Promise<Timeline> {
  const { from, to } = await extendRange(db, deviceId, range, now);
  const [fixes, isGap, fences, reportTimeouts, state] = await Promise.all([
    readRawFixes(db, deviceId, from, to),
    loadGapRule(db, deviceId),
    db.selectFrom("fences").selectAll().where("deviceId", "=", deviceId).orderBy("createdAt").execute(),
    db
      .selectFrom("alerts")
      .select("ts")
      .where("deviceId", "=", deviceId)
      .where("type", "=", "reportTimeout")
      .where("ts", ">=", from)
      .execute(),
    db.selectFrom("deviceStates").select("lastSeenAt").where("deviceId", "=", deviceId).executeTakeFirst(),
  ]);
  const segments = buildTimeline({
    fromMs: range.from.getTime(),
    toMs: range.to.getTime(),
    nowMs: now.getTime(),
    fixes,
    fences,
    reportTimeoutTimesMs: reportTimeouts.map(({ ts }) => ts.getTime()),
    lastSeenMs: state?.lastSeenAt?.getTime() ?? 0,
    isGap,
  });
  return { segments };
}
