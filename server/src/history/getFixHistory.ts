import { createFix, MAX_TIMELINE_RANGE_MS, type FixHistory } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { readRawFixes, readRollupFixes, ROLLUP_BUCKET_MS } from "../ingest/fixRollups";
import type { DateRange } from "../retention/retentionPeriod";
import { findFixTimeAtOffset } from "./findFixTimeAtOffset";
import { loadGapRule, type GapRule } from "./gapRule";
import { selectFixes } from "./selectFixes";

/** A range of any length is read raw if it has no more fixes than 25 hours at 10 s. */
const MAX_RAW_FIX_COUNT = 9000;

async function shouldReadRollup(db: Database, deviceId: string, range: DateRange): Promise<boolean> {
  if (range.to.getTime() - range.from.getTime() <= MAX_TIMELINE_RANGE_MS) return false;
  return (await findFixTimeAtOffset(db, deviceId, range, MAX_RAW_FIX_COUNT)) !== null;
}

export async function getFixHistory(
  db: Database,
  deviceId: string,
  range: DateRange,
  maxFixCount: number,
): Promise<FixHistory> {
  const [isRollup, isRawGap] = await Promise.all([shouldReadRollup(db, deviceId, range), loadGapRule(db, deviceId)]);
  const candidates = await (isRollup ? readRollupFixes : readRawFixes)(db, deviceId, range.from, range.to);
  // Two rollup fixes are known to be consecutive only if they are more than one bucket apart.
  const isRollupGap: GapRule = (start, end) => end.tsMs - start.tsMs > ROLLUP_BUCKET_MS && isRawGap(start, end);
  const { fixes, gaps } = selectFixes(candidates, maxFixCount, isRollup ? isRollupGap : isRawGap);
  return {
    fixes: fixes.map((fix) => createFix(deviceId, new Date(fix.tsMs), fix)),
    isSimplified: isRollup || fixes.length < candidates.length,
    gaps: gaps.map(({ start, end }) => ({
      from: new Date(start.tsMs).toISOString(),
      to: new Date(end.tsMs).toISOString(),
    })),
  };
}
