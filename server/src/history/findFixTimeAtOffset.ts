import type { Database } from "../database/connection";
import type { DateRange } from "../retention/retentionPeriod";

/** Returns the ts of the fix that has `offset` older fixes in `range`, or null if the range has too few. */
export async function findFixTimeAtOffset(
  db: Database,
  deviceId: string,
  range: DateRange,
  offset: number,
): Promise<Date | null> {
  const fix = await db
    .selectFrom("fixes")
    .select("ts")
    .where("deviceId", "=", deviceId)
    .where((expression) => expression.between("ts", range.from, range.to))
    .orderBy("ts")
    .offset(offset)
    .limit(1)
    .executeTakeFirst();
  return fix?.ts ?? null;
}
