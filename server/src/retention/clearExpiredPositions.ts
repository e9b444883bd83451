import { sql } from "kysely";
import type { Database } from "../database/connection";

/** Clears the copies of fixes older than `cutoff`: a device's last fix, and the last known position in an alert. */
export async function clearExpiredPositions(db: Database, cutoff: Date): Promise<void> {
  // usable_fix_ts <= fix_ts. One device is locked at a time, so that no deadlock with an ingest batch is possible.
  const { rows } = await sql<{ deviceId: string }>`
    SELECT device_id FROM device_states WHERE coalesce(usable_fix_ts, fix_ts) < ${cutoff}`.execute(db);
  for (const { deviceId } of rows) {
    const update = db.updateTable("deviceStates").where("deviceId", "=", deviceId);
    await update
      .set({ usableFixTs: null, usableFixLat: null, usableFixLng: null, usableFixAccuracyM: null })
      .where("usableFixTs", "<", cutoff)
      .execute();
    await update
      .set({ fixTs: null, fixLat: null, fixLng: null, fixAccuracyM: null, fixSpeedKmh: null, fixSource: null })
      .where("fixTs", "<", cutoff)
      .execute();
  }
  await db
    .updateTable("alerts")
    .set({ positionTs: null, lat: null, lng: null, accuracyM: null })
    .where("positionTs", "<", cutoff)
    .execute();
}
