import { getReportTimeoutMs } from "@hereabouts/contract";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import { startPushDelivery } from "../push/sendDuePushes";
import { createAlerts, type NewAlert } from "./createAlerts";
import { listUptimePeriods, recordUptime, subtractUptime } from "./uptime";

const BATCH_SIZE = 500;

/** Raises one reportTimeout for each armed device whose report timeout has elapsed. Only server uptime counts. */
export async function raiseReportTimeouts(context: ServerContext, now: Date): Promise<void> {
  await recordUptime(context, now);
  const uptimePeriods = await listUptimePeriods(context.db);
  const intervals = await context.db.selectFrom("devices").select("updateIntervalSec").distinct().execute();
  for (const { updateIntervalSec } of intervals) {
    const maxLastSeenAt = subtractUptime(uptimePeriods, now, getReportTimeoutMs(updateIntervalSec));
    if (maxLastSeenAt) await raiseIntervalTimeouts(context, { updateIntervalSec, maxLastSeenAt }, now);
  }
}

async function raiseIntervalTimeouts(
  context: ServerContext,
  filter: { updateIntervalSec: number; maxLastSeenAt: Date },
  now: Date,
): Promise<void> {
  const alerts = await context.db.transaction().execute(async (transaction) => {
    // A locked device is receiving a report or being handled by another server; the next run checks it again.
    const { rows } = await sql<Omit<NewAlert, "type" | "ts" | "receivedAt">>`
      WITH disarmed AS (
        UPDATE device_states SET is_report_timeout_armed = false
        WHERE device_id = ANY(ARRAY(
          SELECT device_id FROM device_states JOIN devices ON devices.id = device_id
          WHERE is_report_timeout_armed AND last_seen_at <= ${filter.maxLastSeenAt}
            AND update_interval_sec = ${filter.updateIntervalSec} AND removed_at IS NULL
            -- The time before a confirmed change of interval does not count towards the new timeout.
            AND NOT EXISTS (
              SELECT FROM commands WHERE commands.device_id = devices.id
                AND kind = 'setInterval' AND state = 'applied' AND commands.created_at > ${filter.maxLastSeenAt}
            )
          LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE OF device_states SKIP LOCKED
        ))
        RETURNING device_id, last_seen_at, battery_pct,
          fix_lat AS lat, fix_lng AS lng, fix_accuracy_m AS accuracy_m, fix_ts AS position_ts
      )
      SELECT * FROM disarmed LEFT JOIN LATERAL (
        SELECT id AS fence_id, name AS fence_name FROM fences WHERE device_id = disarmed.device_id AND last_inside
        ORDER BY radius_m, id LIMIT 1
      ) AS smallest_fence ON true
    `.execute(transaction);
    const newAlerts = rows.map((row): NewAlert => ({ ...row, type: "reportTimeout", ts: now, receivedAt: now }));
    return createAlerts(transaction, newAlerts, now);
  });
  if (alerts.length > 0) startPushDelivery(context);
  if (alerts.length === BATCH_SIZE) await raiseIntervalTimeouts(context, filter, now);
}
