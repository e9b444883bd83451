import { sql } from "kysely";
import { IS_PINNED_SQL, publishAlerts, serializeAlert, type AlertRow } from "../alerts/alertEvents";
import type { Database } from "../database/connection";
import type { BatchChanges } from "./batchChanges";
import { buildInputTable } from "./bulkSql";
import { FIX_COLUMNS } from "./writeReportData";

/** Gives each open SOS or fall the newest of `delayedFixes` that precedes it, if that is newer than its position. */
export async function correctAlertPositions(transaction: Database, delayedFixes: BatchChanges["fixes"]): Promise<void> {
  if (delayedFixes.length === 0) return;
  const { rows } = await sql<AlertRow>`
    UPDATE alerts SET lat = fix.lat, lng = fix.lng, accuracy_m = fix.accuracy_m, position_ts = fix.ts
    FROM (
      SELECT DISTINCT ON (alerts.id) alerts.id, input.*
      FROM ${buildInputTable(delayedFixes, FIX_COLUMNS)} JOIN alerts USING (device_id)
      WHERE ${IS_PINNED_SQL} AND input.ts <= alerts.ts AND input.ts > coalesce(position_ts, '-infinity')
      ORDER BY alerts.id, input.ts DESC
    ) AS fix
    WHERE alerts.id = fix.id
    RETURNING alerts.*, (SELECT name FROM devices WHERE devices.id = fix.device_id) AS device_name, NULL AS ack_by_email
  `.execute(transaction);
  await publishAlerts(transaction, rows.map(serializeAlert));
}
