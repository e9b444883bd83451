import type { TimedFix } from "../ingest/fixRollups";
import type { GapRule } from "./gapRule";
import { simplifyTrack } from "./simplifyTrack";

interface Gap {
  start: TimedFix;
  end: TimedFix;
  indices: number[];
}

/** The share of maxFixCount that is reserved for the ends of the longest gaps. */
const GAP_END_SHARE = 0.25;

function findGaps(fixes: TimedFix[], isGap: GapRule): Gap[] {
  const gaps: Gap[] = [];
  fixes.forEach((start, index) => {
    const end = fixes[index + 1];
    if (end && isGap(start, end)) gaps.push({ start, end, indices: [index, index + 1] });
  });
  return gaps;
}

/** Returns at most `maxFixCount` of `fixes`, and the gaps that have both ends among them. */
export function selectFixes(
  fixes: TimedFix[],
  maxFixCount: number,
  isGap: GapRule,
): { fixes: TimedFix[]; gaps: Gap[] } {
  const gaps = findGaps(fixes, isGap);
  if (fixes.length <= maxFixCount) return { fixes, gaps };
  const getDurationMs = ({ start, end }: Gap): number => end.tsMs - start.tsMs;
  const requiredIndices = gaps
    .toSorted((left, right) => getDurationMs(right) - getDurationMs(left))
    .slice(0, Math.floor((maxFixCount * GAP_END_SHARE) / 2))
    .flatMap((gap) => gap.indices);
  const selectedIndices = simplifyTrack(fixes, maxFixCount, requiredIndices);
  return {
    fixes: fixes.filter((_fix, index) => selectedIndices.has(index)),
    gaps: gaps.filter((gap) => gap.indices.every((index) => selectedIndices.has(index))),
  };
}
